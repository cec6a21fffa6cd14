import { formatPrice } from '@gym/contract/money';
import type { Report, ReportPeriod } from '@gym/contract/reports';
import type { ReactNode } from 'react';
import { formatCount, formatDate } from '../../format';
import { BarChart } from '../../ui/BarChart';
import { Row, RowList } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ChartCard } from './ChartCard';

export function SalesReport({ sales, period }: { sales: Report['sales']; period: ReportPeriod }): ReactNode {
  const { orderCount, paidCents, refundedCents, days, bestSellers } = sales;

  return (
    <>
      <ChartCard
        figure={formatPrice(paidCents - refundedCents)}
        caption="Sales net of refunds"
        detail={`${formatPrice(paidCents)} from ${formatCount(orderCount, 'order')} · ${formatPrice(refundedCents)} refunded`}
      >
        <BarChart
          label="Net sales by day"
          height={96}
          bars={days.map(({ date, netCents }) => ({
            label: `${formatDate(date, 'd MMMM')}, ${formatPrice(netCents)}`,
            value: netCents,
          }))}
          axisLabels={[period.startsOn, period.endsOn].map((date) => formatDate(date, 'd MMM'))}
        />
      </ChartCard>
      {bestSellers.length > 0 && (
        <Section title="Best sellers">
          <RowList>
            {bestSellers.map(({ name, quantity, totalCents }) => (
              <Row
                key={name}
                title={name}
                subtitle={`${quantity} sold`}
                trailing={<Text variant="figure">{formatPrice(totalCents)}</Text>}
              />
            ))}
          </RowList>
        </Section>
      )}
    </>
  );
}
