import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getOrderItems, lockOrder, publishOrderChange, type OrderItemRow } from './orderQueries.ts';

/** Resolves to the items that were waiting, among `items`. */
export function markItemsCollected(
  transaction: Transaction,
  items: OrderItemRow[],
  collectedAt: Date,
): Promise<OrderItemRow[]> {
  const itemIds = items.map((item) => item.id);
  return transaction
    .updateTable('orderItems')
    .set({ fulfilmentStatus: 'collected', collectedAt })
    .where('id', 'in', itemIds)
    .where('fulfilmentStatus', '=', 'readyForPickup')
    .returningAll()
    .execute();
}

export function collectItems(
  { database, clock }: Dependencies,
  actorId: string,
  orderId: string,
  itemIds: string[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.status !== 'paid') {
      throw new ConflictError('order_not_paid', `order ${orderId} has status ${order.status}`);
    }
    const orderItems = await getOrderItems(transaction, orderId);
    const items = itemIds.map((itemId) => {
      const item = orderItems.find(({ id, kind }) => id === itemId && kind === 'product');
      if (!item) {
        throw new NotFoundError('product item', itemId);
      }
      return item;
    });

    const collectedItems = await markItemsCollected(transaction, items, clock.now());
    if (collectedItems.length > 0) {
      await recordAuditEntry(transaction, {
        actorId,
        subjectUserId: order.userId,
        category: 'money',
        summary: `Handed over ${collectedItems.map((item) => `${item.quantity} × ${item.name}`).join(', ')} of order #${order.orderNumber}`,
        createdAt: clock.now(),
      });
      await publishOrderChange(transaction, order.userId);
    }
  });
}
