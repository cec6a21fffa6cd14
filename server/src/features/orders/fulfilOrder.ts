import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate } from '../../gymTime.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { grantCredits } from '../credits/creditLedger.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { renewMembership } from '../memberships/renewMembership.ts';
import { changeStock, getOrderItems, type OrderItemRow, type OrderRow } from './orderQueries.ts';
import { sendOrderConfirmationJob } from './sendOrderConfirmationJob.ts';

async function grantUnit(
  transaction: Transaction,
  userId: string,
  item: OrderItemRow,
  { now, today }: GymContext,
): Promise<void> {
  const { id: orderItemId, kind, planId, durationDays, creditCount, hasUnlimitedClasses } = item;

  if (kind === 'membership' && durationDays) {
    await renewMembership(transaction, { userId, planId, orderItemId, durationDays, hasUnlimitedClasses }, today);
  } else if (kind === 'classPack' && creditCount) {
    const expiresOn = durationDays ? addDaysToDate(today, durationDays) : null;
    await grantCredits(
      transaction,
      { creditCount, expiresOn, orderItemId },
      { userId, reason: 'purchase', description: item.name, createdAt: now },
    );
  } else if (kind === 'massage' || kind === 'nutrition') {
    await transaction.insertInto('appointments').values({ orderItemId, userId, kind }).execute();
  }
}

/** Takes stock and grants every item of a paid order. The caller holds the locks of the order, its plans and its member. */
export async function fulfilOrder(
  dependencies: Dependencies,
  transaction: Transaction,
  order: OrderRow,
): Promise<void> {
  const gym = await getGymContext(transaction, dependencies.clock);

  for (const item of await getOrderItems(transaction, order.id)) {
    await changeStock(transaction, item.planId, -item.quantity);
    for (let unitIndex = 0; unitIndex < item.quantity; unitIndex += 1) {
      await grantUnit(transaction, order.userId, item, gym);
    }
    await transaction
      .updateTable('orderItems')
      .set({ fulfilmentStatus: item.kind === 'product' ? 'readyForPickup' : 'granted' })
      .where('id', '=', item.id)
      .execute();
  }
  await enqueueJobs(dependencies, transaction, sendOrderConfirmationJob, [{ orderId: order.id }]);
}
