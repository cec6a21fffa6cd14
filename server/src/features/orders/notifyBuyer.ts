import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { isActiveBuyer, type OrderRow } from './orderQueries.ts';

export async function notifyBuyer(
  dependencies: Dependencies,
  transaction: Transaction,
  order: Pick<OrderRow, 'id' | 'userId'>,
  message: { title: string; body: string },
): Promise<void> {
  if (await isActiveBuyer(transaction, order.userId)) {
    await createNotifications(dependencies, transaction, [
      { ...message, userId: order.userId, workflow: 'order-update', path: `/orders/${order.id}` },
    ]);
  }
}
