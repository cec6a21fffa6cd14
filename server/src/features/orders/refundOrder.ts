import { formatPrice } from '@gym/contract/money';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { lockOrder, type OrderRow } from './orderQueries.ts';
import { markOrderRefunding, recordRefund } from './recordRefund.ts';
import { refundChargeJob } from './refundChargeJob.ts';

interface Refund {
  reason: NonNullable<OrderRow['refundReason']>;
  amountCents: number;
  /** Absent for an automatic refund. */
  actorId?: string;
}

const AUDIT_NOTES: Record<Refund['reason'], string> = {
  staff: '',
  gateway: '',
  soldOut: ': an item sold out before the payment was confirmed',
  wrongAmount: ': the payment did not match the total',
  accountDeleted: ': the account was deleted before the payment was confirmed',
};

/** Revokes a locked, paid order at once. A job returns a card payment; staff hand back a desk payment themselves. */
export async function startRefund(
  dependencies: Dependencies,
  transaction: Transaction,
  paidOrder: OrderRow,
  { reason, amountCents, actorId }: Refund,
): Promise<OrderRow> {
  const refundTargetCents = paidOrder.refundedCents + amountCents;
  const order = await markOrderRefunding(dependencies, transaction, paidOrder, {
    refundReason: reason,
    refundTargetCents,
  });
  await recordAuditEntry(transaction, {
    actorId: actorId ?? null,
    subjectUserId: order.userId,
    category: 'money',
    summary: `Refunded ${formatPrice(amountCents)} of order #${order.orderNumber}${AUDIT_NOTES[reason]}`,
    createdAt: dependencies.clock.now(),
  });

  if (amountCents === 0) {
    return transaction
      .updateTable('orders')
      .set({ status: 'refunded' })
      .where('id', '=', order.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }
  if (order.paymentMethod === 'card') {
    await enqueueJobs(dependencies, transaction, refundChargeJob, [{ orderId: order.id }]);
  } else {
    await recordRefund(dependencies, transaction, order, refundTargetCents);
  }
  return order;
}

/** `amountCents` defaults to all that is unrefunded. Repeating the request changes nothing. */
export function refundOrder(
  dependencies: Dependencies,
  actorId: string,
  orderId: string,
  amountCents?: number,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.status === 'refunding' || order.status === 'refunded') {
      return;
    }
    if (order.status !== 'paid') {
      throw new ConflictError('order_not_paid', `order ${orderId} has status ${order.status}`);
    }

    const refundableCents = order.paidCents - order.refundedCents;
    if (amountCents !== undefined && amountCents > refundableCents) {
      throw new ConflictError(
        'refund_too_large',
        `amountCents ${amountCents} exceeds refundableCents ${refundableCents} of order ${orderId}`,
        {
          field: 'amountCents',
          refundableCents,
        },
      );
    }
    await startRefund(dependencies, transaction, order, {
      reason: 'staff',
      amountCents: amountCents ?? refundableCents,
      actorId,
    });
  });
}
