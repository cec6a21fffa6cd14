import type { Report } from '@gym/contract/reports';
import type { ReactNode } from 'react';
import { formatCount, formatHour } from '../../format';
import { BarChart } from '../../ui/BarChart';
import { Section } from '../../ui/Section';
import { ChartCard } from './ChartCard';

export function VisitReport({ visits }: { visits: Report['visits'] }): ReactNode {
  const totalCount = visits.reduce((sum, { visitCount }) => sum + visitCount, 0);
  const [busiest] = visits.filter(({ visitCount }) => visitCount > 0).sort((a, b) => b.visitCount - a.visitCount);

  return (
    <Section title="Visits by hour">
      <ChartCard
        figure={String(totalCount)}
        caption="Entries and desk check-ins"
        detail={
          busiest
            ? `Busiest from ${formatHour(busiest.hour)} to ${formatHour(busiest.hour + 1)}`
            : 'Nobody came in during this period'
        }
      >
        <BarChart
          label="Visits by hour"
          bars={visits.map(({ hour, visitCount }) => ({
            label: `${formatHour(hour)}, ${formatCount(visitCount, 'visit')}`,
            value: visitCount,
          }))}
          axisLabels={[0, 12, 24].map(formatHour)}
        />
      </ChartCard>
    </Section>
  );
}
