import { formatPrice } from '@gym/contract/money';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { notifyBuyer } from './notifyBuyer.ts';
import { updateOrder, type OrderRow } from './orderQueries.ts';
import { revokeOrder } from './revokeOrder.ts';

/** Revokes a paid order and marks it as owing the member `refundTargetCents` in total. */
export async function markOrderRefunding(
  dependencies: Dependencies,
  transaction: Transaction,
  order: OrderRow,
  refund: Pick<OrderRow, 'refundReason' | 'refundTargetCents'>,
): Promise<OrderRow> {
  await revokeOrder(dependencies, transaction, order);
  const withdrawalStatus = order.withdrawalStatus === 'requested' ? 'accepted' : order.withdrawalStatus;
  return updateOrder(transaction, order.id, { ...refund, status: 'refunding', withdrawalStatus });
}

/**
 * Records that `totalRefundedCents` of a locked order have gone back to the member in all. A refund that staff made in
 * the gateway's dashboard revokes the order if it is complete; a partial one takes nothing back.
 */
export async function recordRefund(
  dependencies: Dependencies,
  transaction: Transaction,
  lockedOrder: OrderRow,
  totalRefundedCents: number,
): Promise<void> {
  let order = lockedOrder;
  const refundedCents = Math.min(totalRefundedCents, order.paidCents);
  const amountCents = refundedCents - order.refundedCents;
  if (amountCents <= 0) {
    return;
  }

  const now = dependencies.clock.now();
  if (order.status === 'paid' && refundedCents === order.paidCents) {
    order = await markOrderRefunding(dependencies, transaction, order, {
      refundReason: 'gateway',
      refundTargetCents: refundedCents,
    });
  }
  if (lockedOrder.status !== 'refunding') {
    await recordAuditEntry(transaction, {
      actorId: null,
      subjectUserId: order.userId,
      category: 'money',
      summary: `Refunded ${formatPrice(amountCents)} of order #${order.orderNumber} in the gateway's dashboard`,
      createdAt: now,
    });
  }

  const isComplete = order.status === 'refunding' && refundedCents >= order.refundTargetCents;
  await updateOrder(transaction, order.id, { refundedCents, status: isComplete ? 'refunded' : order.status });
  await transaction.insertInto('refunds').values({ orderId: order.id, amountCents, refundedAt: now }).execute();
  await notifyBuyer(dependencies, transaction, order, {
    title: `${formatPrice(amountCents)} refunded for order #${order.orderNumber}`,
    body:
      order.paymentMethod === 'card'
        ? 'It can take up to 10 days to reach your card.'
        : 'The refund was made at reception.',
  });
}
