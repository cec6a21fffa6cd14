import type { Dependencies } from '../../dependencies.ts';
import { HttpError, NotFoundError } from '../../http/errors.ts';
import { recordCharge } from './applyCharge.ts';
import { findOrder } from './orderQueries.ts';

/** Abandons 3-D Secure. The gateway decides the outcome: a payment that has just succeeded is fulfilled. */
export async function cancelPayment(dependencies: Dependencies, userId: string, orderId: string): Promise<void> {
  const order = await findOrder(dependencies.database, orderId);
  if (order?.userId !== userId) {
    throw new NotFoundError('order', orderId);
  }
  if (order.status !== 'pending' || !order.chargeId) {
    return;
  }

  const charge = await dependencies.paymentGateway.cancelCharge(orderId, order.chargeId).catch((error: unknown) => {
    dependencies.logger.warn({ err: error, orderId }, 'Charge cancellation failed');
    throw new HttpError(503, 'service_unavailable', `The gateway did not cancel the charge of order ${orderId}`);
  });
  await recordCharge(dependencies, charge);
}
