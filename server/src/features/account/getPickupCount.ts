import type { Database } from '../../database/database.ts';

/** Counts the user's orders that have an item waiting at reception. */
export function getPickupCount(database: Database, userId: string): Promise<{ pickupCount: number }> {
  return database
    .selectFrom('orders')
    .innerJoin('orderItems', 'orderItems.orderId', 'orders.id')
    .select((eb) => eb.fn.count<number>('orders.id').distinct().as('pickupCount'))
    .where('userId', '=', userId)
    .where('fulfilmentStatus', '=', 'readyForPickup')
    .executeTakeFirstOrThrow();
}
