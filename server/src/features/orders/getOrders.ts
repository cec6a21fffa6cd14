import type { Page } from '@gym/contract/common';
import type { DeskOrdersQuery, Order, OrderItem } from '@gym/contract/orders';
import { calculateTotals } from '@gym/contract/shop';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import type { DB } from '../../database/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import { selectAppointments, toAppointment } from '../appointments/appointmentQueries.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import type { OrderRow } from './orderQueries.ts';
import { getWithdrawalDeadline } from './withdrawals.ts';

interface OrderSelection extends Partial<DeskOrdersQuery> {
  orderId?: string;
  userId?: string;
}

type DetailedOrderRow = OrderRow & Omit<Order['member'], 'id'> & { items: (OrderItem & { vatBasisPoints: number })[] };

function selectOrders(database: Database): SelectQueryBuilder<DB, 'orders' | 'users', DetailedOrderRow> {
  return database
    .selectFrom('orders')
    .innerJoin('users', 'users.id', 'orders.userId')
    .selectAll('orders')
    .select(['firstName', 'lastName', 'avatarImageId', 'memberNumber'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('orderItems')
          .innerJoin('plans', 'plans.id', 'orderItems.planId')
          .selectAll('orderItems')
          .select([
            'artworkName',
            'imageId',
            sql<number>`(select coalesce(sum(remaining_count), 0) from credit_grants where order_item_id = order_items.id)`.as(
              'remainingCreditCount',
            ),
            sql<string | null>`coalesce(
              (select max(ends_on) from memberships where order_item_id = order_items.id),
              (select min(expires_on) from credit_grants where order_item_id = order_items.id)
            )`.as('validUntil'),
          ])
          .whereRef('orderId', '=', 'orders.id')
          .orderBy('lineNumber'),
      ).as('items'),
    )
    .orderBy('orderNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT);
}

function getOrderRows(
  database: Database,
  { orderId, userId, filter, orderNumber, cursor }: OrderSelection,
): Promise<DetailedOrderRow[]> {
  let query = selectOrders(database);
  if (orderId) {
    query = query.where('orders.id', '=', orderId);
  }
  if (userId) {
    query = query.where('userId', '=', userId);
  }
  if (orderNumber) {
    query = query.where('orderNumber', '=', Number(orderNumber));
  }
  if (filter === 'pickups') {
    query = query.where(
      'orders.id',
      'in',
      database.selectFrom('orderItems').select('orderId').where('fulfilmentStatus', '=', 'readyForPickup'),
    );
  }
  if (filter === 'withdrawals') {
    query = query.where('withdrawalStatus', '=', 'requested');
  }
  if (cursor) {
    query = query.where(
      'orderNumber',
      '<',
      database.selectFrom('orders').select('orderNumber').where('id', '=', cursor),
    );
  }
  return query.execute();
}

/** Latest order first. */
export async function getOrdersPage(
  { database, clock }: Dependencies,
  selection: OrderSelection,
): Promise<Page<Order>> {
  const gym = await getGymContext(database, clock);
  const { timeZone } = gym.settings;
  const rows = await getOrderRows(database, selection);
  const orderIds = rows.map((row) => row.id);
  const appointments = await selectAppointments(database)
    .where((eb) => eb('orderId', '=', eb.fn.any(eb.val(orderIds))))
    .orderBy('appointments.sequenceNumber')
    .execute();

  return createPage(
    rows.map(({ firstName, lastName, avatarImageId, memberNumber, ...order }) => ({
      ...order,
      member: { id: order.userId, firstName, lastName, avatarImageId, memberNumber },
      vatCents: calculateTotals(order.items).vatCents,
      refundedCents: Math.max(order.refundedCents, order.refundTargetCents),
      createdAt: toGymTime(order.createdAt, timeZone),
      appointments: appointments.filter(({ orderId }) => orderId === order.id).map((row) => toAppointment(row, gym)),
      withdrawableUntil: getWithdrawalDeadline(order, gym),
      withdrawal:
        order.withdrawalStatus && order.withdrawalRequestedAt
          ? {
              status: order.withdrawalStatus,
              requestedAt: toGymTime(order.withdrawalRequestedAt, timeZone),
              reason: order.withdrawalReason,
              reply: order.withdrawalReply,
            }
          : null,
    })),
  );
}

/** With `userId`, another member's order is not found. */
export async function getOrder(dependencies: Dependencies, orderId: string, userId?: string): Promise<Order> {
  const [order] = (await getOrdersPage(dependencies, { orderId, userId })).items;
  if (!order) {
    throw new NotFoundError('order', orderId);
  }
  return order;
}
