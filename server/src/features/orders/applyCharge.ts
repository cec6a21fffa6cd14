import { formatPrice } from '@gym/contract/money';
import { PAYMENT_POLLING_SECONDS } from '@gym/contract/orders';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Charge } from '../../ports/PaymentGateway.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { hasStock } from './createOrder.ts';
import { fulfilOrder } from './fulfilOrder.ts';
import { notifyBuyer } from './notifyBuyer.ts';
import { getOrderItems, isActiveBuyer, lockOrder, lockPlans, updateOrder, type OrderRow } from './orderQueries.ts';
import { recordRefund } from './recordRefund.ts';
import { startRefund } from './refundOrder.ts';

type SucceededCharge = Extract<Charge, { status: 'succeeded' }>;

const SETTLED_PAYMENT = { paymentMethodToken: null, isAuthenticationRequired: false };

/** Locks the order's plans and its member, and resolves to the reason why it cannot be fulfilled. */
async function findFulfilmentObstacle(
  transaction: Transaction,
  order: OrderRow,
  charge: SucceededCharge,
): Promise<OrderRow['refundReason']> {
  const items = await getOrderItems(transaction, order.id);
  const plans = await lockPlans(transaction, items);
  await lockUsers(transaction, [order.userId]);

  if (charge.amountCents !== order.totalCents || charge.currency !== 'eur') {
    return 'wrongAmount';
  }
  if (!(await isActiveBuyer(transaction, order.userId))) {
    return 'accountDeleted';
  }
  const isInStock = items.every((item) =>
    plans.some((plan) => plan.id === item.planId && hasStock(plan, item.quantity)),
  );
  return isInStock ? null : 'soldOut';
}

async function confirmPayment(
  dependencies: Dependencies,
  transaction: Transaction,
  order: OrderRow,
  charge: SucceededCharge,
): Promise<OrderRow> {
  const paidOrder = await updateOrder(transaction, order.id, {
    ...SETTLED_PAYMENT,
    status: 'paid',
    chargeId: charge.id,
    failureReason: null,
    paidCents: charge.amountCents,
    paidAt: dependencies.clock.now(),
  });

  const obstacle = await findFulfilmentObstacle(transaction, paidOrder, charge);
  if (obstacle) {
    await notifyBuyer(dependencies, transaction, order, {
      title: `Order #${order.orderNumber} is being refunded`,
      body:
        obstacle === 'soldOut'
          ? 'An item sold out before your payment was confirmed. You get the full amount back.'
          : 'The payment did not match the order. You get the full amount back.',
    });
    return startRefund(dependencies, transaction, paidOrder, { reason: obstacle, amountCents: paidOrder.paidCents });
  }

  await fulfilOrder(dependencies, transaction, paidOrder);
  await notifyBuyer(dependencies, transaction, order, {
    title: `Order #${order.orderNumber} is confirmed`,
    body: `We received your payment of ${formatPrice(order.totalCents)}.`,
  });
  return paidOrder;
}

/**
 * Brings an order in line with what the gateway reports. Reports can repeat and arrive in any order: a success is
 * honoured even after a failure, and any other report changes only a pending order.
 */
export async function applyCharge(dependencies: Dependencies, transaction: Transaction, charge: Charge): Promise<void> {
  const order = await lockOrder(transaction, charge.orderId);

  if (charge.status === 'succeeded') {
    const paidOrder = order.paidAt ? order : await confirmPayment(dependencies, transaction, order, charge);
    await recordRefund(dependencies, transaction, paidOrder, charge.refundedCents);
    return;
  }
  if (order.status !== 'pending') {
    return;
  }

  if (charge.status === 'failed') {
    await updateOrder(transaction, order.id, {
      ...SETTLED_PAYMENT,
      status: 'failed',
      chargeId: charge.id ?? order.chargeId,
      failureReason: charge.failureReason,
    });
    if (differenceInSeconds(dependencies.clock.now(), order.createdAt) >= PAYMENT_POLLING_SECONDS) {
      await notifyBuyer(dependencies, transaction, order, {
        title: `Payment for order #${order.orderNumber} failed`,
        body: 'You have not been charged and your cart is saved.',
      });
    }
  } else {
    await updateOrder(transaction, order.id, {
      chargeId: charge.id,
      isAuthenticationRequired: charge.status === 'requiresAuthentication',
    });
  }
}

export function recordCharge(dependencies: Dependencies, charge: Charge): Promise<void> {
  return dependencies.database.transaction().execute((transaction) => applyCharge(dependencies, transaction, charge));
}
