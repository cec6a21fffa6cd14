import type { Job } from '../../jobs/job.ts';
import { findOrder, lockOrder } from './orderQueries.ts';
import { recordRefund } from './recordRefund.ts';

export const refundChargeJob: Job<{ orderId: string }> = {
  name: 'refund-charge',
  async run(dependencies, { orderId }) {
    const { database, paymentGateway } = dependencies;
    const order = await findOrder(database, orderId);
    if (order?.status !== 'refunding' || !order.chargeId) {
      return;
    }

    // An earlier run may have refunded without recording it, and the gateway keeps idempotency keys for only a day.
    const charge = await paymentGateway.getChargeStatus(orderId, order.chargeId);
    const refundedCents = charge?.status === 'succeeded' ? charge.refundedCents : order.refundedCents;
    if (refundedCents < order.refundTargetCents) {
      await paymentGateway.refundCharge(order.chargeId, order.refundTargetCents - refundedCents);
    }

    await database.transaction().execute(async (transaction) => {
      await recordRefund(dependencies, transaction, await lockOrder(transaction, orderId), order.refundTargetCents);
    });
  },
};
