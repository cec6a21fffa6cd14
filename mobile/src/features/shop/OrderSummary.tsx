import { formatPrice } from '@gym/contract/money';
import type { Order, OrderItem } from '@gym/contract/orders';
import type { Totals } from '@gym/contract/shop';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/Artwork';
import { describeOrderItem, formatItemName } from '../../components/orderText';
import { Row, RowGroup } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsCompact } from '../../ui/useIsCompact';

type SummaryLine = Pick<OrderItem, 'planId' | 'name' | 'artworkName' | 'imageId' | 'quantity' | 'unitCents'> & {
  description: string;
};

export function TotalRow({ totalCents, vatCents }: Totals): ReactNode {
  return (
    <View style={styles.total}>
      <View style={styles.totalText}>
        <Text variant="bodyStrong">Total</Text>
        <Text variant="detail" color="textSecondary">
          Includes {formatPrice(vatCents)} VAT
        </Text>
      </View>
      <Text variant="headline">{formatPrice(totalCents)}</Text>
    </View>
  );
}

export function SummaryCard({ lines, totals }: { lines: SummaryLine[]; totals: Totals }): ReactNode {
  const isCompact = useIsCompact();

  return (
    <RowGroup>
      {lines.map((line) => (
        <View key={line.planId} style={styles.line}>
          <Row
            leading={<Thumbnail subject={line} size={isCompact ? 36 : 56} />}
            title={formatItemName(line)}
            subtitle={line.description}
            trailing={<Text variant="bodyStrong">{formatPrice(line.quantity * line.unitCents)}</Text>}
          />
        </View>
      ))}
      <TotalRow totalCents={totals.totalCents} vatCents={totals.vatCents} />
    </RowGroup>
  );
}

export function OrderSummary({ order }: { order: Order }): ReactNode {
  return (
    <SummaryCard
      lines={order.items.map((item) => ({ ...item, description: describeOrderItem(item) }))}
      totals={order}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.xs },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  totalText: { flex: 1 },
});
