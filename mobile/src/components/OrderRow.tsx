import { formatPrice } from '@gym/contract/money';
import type { Order } from '@gym/contract/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../format';
import { useGymNow } from '../hooks/useGymNow';
import type { TagTone } from '../ui/Tag';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useIsLargeText } from '../ui/useIsLargeText';
import { Thumbnail } from './Artwork';
import { getOrderStatusTag, summarizeOrderItems } from './orderText';

const STATUS_COLORS: Record<TagTone, ColorName> = {
  neutral: 'textSecondary',
  ink: 'text',
  accent: 'success',
  warning: 'warning',
  danger: 'danger',
};

interface OrderRowProps {
  order: Order;
  /** The row opens `basePath/ORDER_ID`. */
  basePath: '/orders' | '/desk/orders';
  /** Shown where the list mixes members. */
  buyerName?: string;
}

export function OrderRow({ order, basePath, buyerName }: OrderRowProps): ReactNode {
  const { today } = useGymNow();
  const isLargeText = useIsLargeText();
  const [firstItem] = order.items;
  const status = getOrderStatusTag(order);
  const summary = summarizeOrderItems(order);
  const price = formatPrice(order.totalCents);

  return (
    <Touchable
      label={[`Order ${order.orderNumber}`, buyerName, summary, price, status.title].filter(Boolean).join(', ')}
      onPress={() => router.push(`${basePath}/${order.id}`)}
      style={styles.row}
    >
      {firstItem && <Thumbnail subject={firstItem} size={56} />}
      <View style={styles.text}>
        <View style={!isLargeText && styles.heading}>
          <Text variant="bodyStrong" numberOfLines={2} style={!isLargeText && styles.text}>
            {buyerName ?? summary}
          </Text>
          <Text variant="figure">{price}</Text>
        </View>
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {[`#${order.orderNumber}`, formatDay(order.createdAt, today), buyerName && summary]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text variant="detailStrong" color={STATUS_COLORS[status.tone]}>
          {status.title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
