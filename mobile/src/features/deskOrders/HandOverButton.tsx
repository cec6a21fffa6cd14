import type { Order, OrderItem } from '@gym/contract/orders';
import type { ReactNode } from 'react';
import { useCollectOrderItemsMutation } from '../../api/deskOrderApi';
import { formatItemName } from '../../components/orderText';
import { formatFullName } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';

/** Marks `items` of `order` as collected. */
export function HandOverButton({ order, items }: { order: Order; items: OrderItem[] }): ReactNode {
  const [collectOrderItems, { isLoading }] = useCollectOrderItemsMutation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const itemNames = items.map(formatItemName).join(', ');

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Hand over to ${formatFullName(order.member)}?`,
      message: `${itemNames}. Order #${order.orderNumber}.`,
      confirmTitle: 'Mark as collected',
      cancelTitle: 'Not yet',
    });
    if (isConfirmed) {
      await runAction(async () => {
        await collectOrderItems({ orderId: order.id, itemIds: items.map((item) => item.id) }).unwrap();
        return `Handed over to ${order.member.firstName}`;
      });
    }
  }

  return (
    <Button
      title="Hand over"
      label={`Hand over ${itemNames} of order ${order.orderNumber}`}
      size="small"
      isPending={isLoading}
      onPress={handlePress}
    />
  );
}
