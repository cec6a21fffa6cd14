import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, toGymDate } from '../../gymTime.ts';
import { ConflictError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { lockActor } from '../users/lockUsers.ts';
import { notifyBuyer } from './notifyBuyer.ts';
import { lockOrder, updateOrder, type OrderRow } from './orderQueries.ts';

/** The inclusive last day for a withdrawal request, or null if none can be made now. */
export function getWithdrawalDeadline(
  { status, paidAt, withdrawalStatus }: OrderRow,
  { settings, today }: GymContext,
): string | null {
  if (status !== 'paid' || !paidAt || withdrawalStatus) {
    return null;
  }
  const deadline = addDaysToDate(toGymDate(paidAt, settings.timeZone), settings.withdrawalDays);
  return today <= deadline ? deadline : null;
}

export function requestWithdrawal(
  { database, clock }: Dependencies,
  userId: string,
  orderId: string,
  reason: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, orderId, userId);
    await lockActor(transaction, userId);
    if (order.withdrawalStatus) {
      return;
    }
    if (order.status !== 'paid') {
      throw new ConflictError('order_not_paid', `order ${orderId} has status ${order.status}`);
    }
    const gym = await getGymContext(transaction, clock);
    if (!getWithdrawalDeadline(order, gym)) {
      throw new ConflictError(
        'withdrawal_closed',
        `order ${orderId} was paid more than ${gym.settings.withdrawalDays} days ago`,
      );
    }
    await updateOrder(transaction, orderId, {
      withdrawalStatus: 'requested',
      withdrawalRequestedAt: gym.now,
      withdrawalReason: reason,
    });
  });
}

export function declineWithdrawal(
  dependencies: Dependencies,
  actorId: string,
  orderId: string,
  reply: string,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.withdrawalStatus === 'declined') {
      return;
    }
    if (order.withdrawalStatus !== 'requested') {
      throw new ConflictError(
        'withdrawal_not_requested',
        `order ${orderId} has withdrawalStatus ${order.withdrawalStatus}`,
      );
    }

    await updateOrder(transaction, orderId, { withdrawalStatus: 'declined', withdrawalReply: reply });
    await notifyBuyer(dependencies, transaction, order, {
      title: `Withdrawal from order #${order.orderNumber} was declined`,
      body: reply,
    });
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: order.userId,
      category: 'money',
      summary: `Declined the withdrawal from order #${order.orderNumber}`,
      createdAt: dependencies.clock.now(),
    });
  });
}
