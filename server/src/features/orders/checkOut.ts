import type { CheckoutRequest } from '@gym/contract/orders';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import type { Charge } from '../../ports/PaymentGateway.ts';
import { lockActor } from '../users/lockUsers.ts';
import { recordCharge } from './applyCharge.ts';
import { createOrder, findRepeatedOrder } from './createOrder.ts';
import { findPendingOrderId, lockPlans, type OrderRow } from './orderQueries.ts';

function createCardOrder(
  { database, clock }: Dependencies,
  userId: string,
  { id, lines, paymentMethodToken }: CheckoutRequest,
): Promise<OrderRow> {
  return database.transaction().execute(async (transaction) => {
    const plans = await lockPlans(transaction, lines);
    await lockActor(transaction, userId);
    const newOrder = { id, userId, paymentMethod: 'card', paymentMethodToken, createdAt: clock.now() } as const;
    const repeatedOrder = await findRepeatedOrder(transaction, newOrder);
    if (repeatedOrder) {
      return repeatedOrder;
    }

    const orderId = await findPendingOrderId(transaction, userId);
    if (orderId) {
      throw new ConflictError('payment_pending', `order ${orderId} of user ${userId} is pending`, { orderId });
    }
    return createOrder(transaction, newOrder, lines, plans);
  });
}

/**
 * Commits the order and then charges the card, so that every charge has an order. Resolves to the 3-D Secure secret
 * if the bank asks for authentication. Repeating the request charges nothing more.
 */
export async function checkOut(
  dependencies: Dependencies,
  userId: string,
  request: CheckoutRequest,
): Promise<string | null> {
  const order = await createCardOrder(dependencies, userId, request);
  if (order.status !== 'pending' || !order.paymentMethodToken) {
    return null;
  }

  let charge: Charge;
  try {
    charge = await dependencies.paymentGateway.createCharge(order.totalCents, order.id, order.paymentMethodToken);
  } catch (error) {
    // The card may have been charged. The webhook or the reconciliation job settles the order.
    dependencies.logger.warn({ err: error, orderId: order.id }, 'Charge outcome is unknown');
    return null;
  }
  await recordCharge(dependencies, charge);
  return charge.status === 'requiresAuthentication' ? charge.authenticationSecret : null;
}
