import type { OrderLine } from '@gym/contract/orders';
import { calculateTotals } from '@gym/contract/shop';
import type { Transaction } from '../../database/database.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { findOrder, publishOrderChange, type OrderRow, type PlanRow } from './orderQueries.ts';

// The gateway's limits for a charge in EUR.
const MINIMUM_CARD_CENTS = 50;
const MAXIMUM_TOTAL_CENTS = 99_999_999;

export function hasStock({ stockCount }: PlanRow, quantity: number): boolean {
  return stockCount === null || stockCount >= quantity;
}

function getPurchasablePlan(plans: PlanRow[], { planId, quantity, unitCents }: OrderLine): PlanRow {
  const plan = plans.find(({ id }) => id === planId);
  if (!plan) {
    throw new NotFoundError('plan', planId);
  }
  const { name, priceCents, stockCount } = plan;
  if (plan.archivedAt) {
    throw new ConflictError('plan_unavailable', `plan ${planId} is archived`);
  }
  if (priceCents !== unitCents) {
    throw new ConflictError(
      'price_changed',
      `unitCents ${unitCents} differs from priceCents ${priceCents} of plan ${planId}`,
      { name, priceCents },
    );
  }
  if (!hasStock(plan, quantity)) {
    throw new ConflictError('out_of_stock', `quantity ${quantity} exceeds stockCount ${stockCount} of plan ${planId}`, {
      name,
      stockCount: stockCount ?? 0,
    });
  }
  return plan;
}

type NewOrder = Pick<OrderRow, 'id' | 'userId' | 'paymentMethod' | 'paymentMethodToken' | 'createdAt'>;

/** The order that an earlier attempt of the same request created. The caller holds the user's lock. */
export async function findRepeatedOrder(
  transaction: Transaction,
  { id, userId, paymentMethod }: NewOrder,
): Promise<OrderRow | undefined> {
  const order = await findOrder(transaction, id);
  if (order && (order.userId !== userId || order.paymentMethod !== paymentMethod)) {
    throw new ConflictError('id_conflict', `id ${id} is already used in orders`);
  }
  return order;
}

/** Creates a pending order at the plans' current terms. It checks stock but takes none. */
export async function createOrder(
  transaction: Transaction,
  newOrder: NewOrder,
  lines: OrderLine[],
  plans: PlanRow[],
): Promise<OrderRow> {
  const items = lines.map((line, index) => {
    const { kind, name, vatBasisPoints, durationDays, creditCount, hasUnlimitedClasses } = getPurchasablePlan(
      plans,
      line,
    );
    return {
      ...line,
      orderId: newOrder.id,
      lineNumber: index + 1,
      kind,
      name,
      vatBasisPoints,
      durationDays,
      creditCount,
      hasUnlimitedClasses,
    };
  });

  const { totalCents } = calculateTotals(items);
  const minimumCents = newOrder.paymentMethod === 'card' ? MINIMUM_CARD_CENTS : 0;
  if (totalCents < minimumCents || totalCents > MAXIMUM_TOTAL_CENTS) {
    throw new ConflictError(
      'total_out_of_range',
      `totalCents ${totalCents} is outside ${minimumCents} to ${MAXIMUM_TOTAL_CENTS}`,
      {
        minimumCents,
        maximumCents: MAXIMUM_TOTAL_CENTS,
      },
    );
  }

  const order = await transaction
    .insertInto('orders')
    .values({ ...newOrder, totalCents, status: 'pending' })
    .returningAll()
    .executeTakeFirstOrThrow();
  await transaction.insertInto('orderItems').values(items).execute();
  await publishOrderChange(transaction, order.userId);
  return order;
}
