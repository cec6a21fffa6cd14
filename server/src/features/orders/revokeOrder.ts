import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishAppointmentChange } from '../appointments/appointmentQueries.ts';
import { enqueueEntitlementChecks } from '../bookings/cancelIneligibleBooking.ts';
import { changeGrantBalance } from '../credits/creditLedger.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { changeStock, getOrderItems, lockPlans, type OrderRow } from './orderQueries.ts';
import { revokeMemberships } from './revokeMemberships.ts';

/** Takes back whatever is unused of a locked order: credits, days, appointments and uncollected products. */
export async function revokeOrder(
  dependencies: Dependencies,
  transaction: Transaction,
  order: OrderRow,
): Promise<void> {
  const { userId } = order;
  const items = await getOrderItems(transaction, order.id);
  const itemIds = items.map((item) => item.id);
  await lockPlans(transaction, items);
  await lockUsers(transaction, [userId]);
  const { now, today } = await getGymContext(transaction, dependencies.clock);

  const grants = await transaction
    .updateTable('creditGrants')
    .set({ revokedAt: now })
    .where('orderItemId', 'in', itemIds)
    .returning(['id', 'remainingCount'])
    .execute();
  for (const grant of grants.filter(({ remainingCount }) => remainingCount > 0)) {
    await changeGrantBalance(transaction, grant.id, -grant.remainingCount, {
      userId,
      reason: 'orderRefund',
      description: `Refund of order #${order.orderNumber}`,
      createdAt: now,
    });
  }
  await revokeMemberships(transaction, userId, itemIds, today);
  await enqueueEntitlementChecks(dependencies, transaction, userId);

  await transaction
    .updateTable('appointments')
    .set({ status: 'cancelled' })
    .where('orderItemId', 'in', itemIds)
    .where('status', 'in', ['unscheduled', 'scheduled'])
    .execute();
  await publishAppointmentChange(transaction, userId);

  for (const item of items.filter(
    ({ fulfilmentStatus }) => fulfilmentStatus === 'granted' || fulfilmentStatus === 'readyForPickup',
  )) {
    await changeStock(transaction, item.planId, item.quantity);
  }
  await transaction
    .updateTable('orderItems')
    .set({ fulfilmentStatus: 'cancelled' })
    .where('orderId', '=', order.id)
    .where('fulfilmentStatus', '<>', 'collected')
    .execute();
}
