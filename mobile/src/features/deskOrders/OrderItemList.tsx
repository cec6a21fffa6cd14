import { formatPrice } from '@gym/contract/money';
import type { Order, OrderItem } from '@gym/contract/orders';
import type { ReactNode } from 'react';
import { Thumbnail } from '../../components/Artwork';
import { describeOrderItem, formatItemName } from '../../components/orderText';
import { Row, RowList } from '../../ui/Row';
import { HandOverButton } from './HandOverButton';

/** How much of the item the member has used, which decides a fair refund. */
function describeUsage(item: OrderItem, order: Order): string {
  const appointments = order.appointments.filter(({ orderItemId }) => orderItemId === item.id);
  if (item.fulfilmentStatus !== 'granted' || appointments.length === 0) {
    return describeOrderItem(item);
  }
  const openCount = appointments.filter(({ status }) => status === 'scheduled' || status === 'unscheduled').length;
  return `${item.quantity - openCount} of ${item.quantity} used`;
}

export function OrderItemList({ order, canHandOver = false }: { order: Order; canHandOver?: boolean }): ReactNode {
  return (
    <RowList>
      {order.items.map((item) => (
        <Row
          key={item.id}
          leading={<Thumbnail subject={item} size={56} />}
          title={formatItemName(item)}
          subtitle={`${formatPrice(item.quantity * item.unitCents)} · ${describeUsage(item, order)}`}
          trailing={
            canHandOver && item.fulfilmentStatus === 'readyForPickup' && <HandOverButton order={order} items={[item]} />
          }
        />
      ))}
    </RowList>
  );
}
