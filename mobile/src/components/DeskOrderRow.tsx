import { formatPrice } from '@gym/contract/money';
import type { Order } from '@gym/contract/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDate } from '../format';
import { Row } from '../ui/Row';
import { Thumbnail } from './Artwork';
import { getOrderStatusTag, summarizeOrderItems } from './orderText';

/** An order in a staff list. `buyerName` is shown where the list mixes members. */
export function DeskOrderRow({ order, buyerName }: { order: Order; buyerName?: string }): ReactNode {
  const [firstItem] = order.items;
  const itemNames = summarizeOrderItems(order);
  const subtitleLines = [
    buyerName && itemNames,
    `#${order.orderNumber} · ${formatDate(order.createdAt, 'd MMM')} · ${formatPrice(order.totalCents)}`,
    getOrderStatusTag(order).title,
  ];

  return (
    <Row
      leading={firstItem && <Thumbnail subject={firstItem} size={56} />}
      title={buyerName ?? itemNames}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      onPress={() => router.push(`/desk/orders/${order.id}`)}
    />
  );
}
