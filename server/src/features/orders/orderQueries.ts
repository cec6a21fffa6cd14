import type { Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { DB } from '../../database/schema.ts';
import { NotFoundError } from '../../http/errors.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';

export type OrderRow = Selectable<DB['orders']>;
export type OrderItemRow = Selectable<DB['orderItems']>;
export type PlanRow = Selectable<DB['plans']>;

export function findOrder(database: Database, orderId: string): Promise<OrderRow | undefined> {
  return database.selectFrom('orders').selectAll().where('id', '=', orderId).executeTakeFirst();
}

/** Lock order: the order, then its plans, then the member. With `userId`, another member's order is not found. */
export async function lockOrder(transaction: Transaction, orderId: string, userId?: string): Promise<OrderRow> {
  const order = await transaction
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!order || (userId && order.userId !== userId)) {
    throw new NotFoundError('order', orderId);
  }
  return order;
}

/** For a transaction that changes the user's orders and locks the user afterwards. */
export async function lockOrdersOfUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function lockPlans(transaction: Transaction, lines: { planId: string }[]): Promise<PlanRow[]> {
  const planIds = lines.map((line) => line.planId);
  return transaction
    .selectFrom('plans')
    .selectAll()
    .where('id', 'in', planIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function getOrderItems(database: Database, orderId: string): Promise<OrderItemRow[]> {
  return database.selectFrom('orderItems').selectAll().where('orderId', '=', orderId).orderBy('lineNumber').execute();
}

/** Tells the member's devices and the front desk to refetch whatever an order can change. */
export async function publishOrderChange(transaction: Transaction, userId: string): Promise<void> {
  await publishUserDataChange(transaction, [userId], ['orders', 'plans', 'me', 'credits', 'sessions', 'appointments']);
  await publishLiveEvent(transaction, {
    type: 'dataChanged',
    topics: ['orders', 'desk', 'members'],
    audience: 'staff',
  });
}

export async function updateOrder(
  transaction: Transaction,
  orderId: string,
  columns: Updateable<DB['orders']>,
): Promise<OrderRow> {
  const order = await transaction
    .updateTable('orders')
    .set(columns)
    .where('id', '=', orderId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishOrderChange(transaction, order.userId);
  return order;
}

/** Does nothing to a plan whose stock is not tracked. The caller holds the plan's lock. */
export async function changeStock(transaction: Transaction, planId: string, stockChange: number): Promise<void> {
  await transaction
    .updateTable('plans')
    .set((eb) => ({ stockCount: eb('stockCount', '+', stockChange) }))
    .where('id', '=', planId)
    .where('stockCount', 'is not', null)
    .execute();
}

export async function findPendingOrderId(database: Database, userId: string): Promise<string | null> {
  const order = await database
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return order?.id ?? null;
}

export async function isActiveBuyer(database: Database, userId: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return user !== undefined;
}

export async function assertBuyerExists(database: Database, userId: string): Promise<void> {
  if (!(await isActiveBuyer(database, userId))) {
    throw new NotFoundError('user', userId);
  }
}
