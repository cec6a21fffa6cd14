import { formatPrice } from '@gym/contract/money';
import type { Order } from '@gym/contract/orders';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOrderStatusTag } from '../../components/orderText';
import { formatClockTime, formatDate } from '../../format';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const PAYMENT_METHOD_TITLES: Record<Order['paymentMethod'], string> = {
  card: 'Card in the app',
  cash: 'Cash at the desk',
  terminal: 'Card terminal',
};

export function OrderHeader({ order }: { order: Order }): ReactNode {
  return (
    <View>
      <View style={styles.line}>
        <Text variant="label" color="textSecondary" role="heading">
          Order #{order.orderNumber}
        </Text>
        <Tag {...getOrderStatusTag(order)} />
      </View>
      <Text variant="hero">{formatPrice(order.totalCents)}</Text>
      <Text variant="detail" color="textSecondary">
        {PAYMENT_METHOD_TITLES[order.paymentMethod]} · {formatDate(order.createdAt)} {formatClockTime(order.createdAt)}
        {order.refundedCents > 0 && ` · ${formatPrice(order.refundedCents)} refunded`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
