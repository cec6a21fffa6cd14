import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { getOpenBookings, lockSession } from './bookingQueries.ts';
import { describeSession } from './chargeBooking.ts';
import { markBookingsCancelled } from './markBookingCancelled.ts';

/** Cancels a session for the gym: refunds and notifies each member once. Repeating the call changes nothing. */
export async function cancelSession(
  dependencies: Dependencies,
  transaction: Transaction,
  sessionId: string,
): Promise<void> {
  const session = await lockSession(transaction, sessionId);
  if (session.status === 'cancelled') {
    return;
  }
  if (session.status === 'done') {
    throw new ConflictError('session_started', `session ${sessionId} has status done`);
  }

  const gym = await getGymContext(transaction, dependencies.clock);
  const bookings = await getOpenBookings(transaction, sessionId);
  await lockUsers(
    transaction,
    bookings.map((booking) => booking.userId),
  );
  await transaction.updateTable('sessions').set({ status: 'cancelled' }).where('id', '=', sessionId).execute();
  await markBookingsCancelled(transaction, { bookings, session, reason: 'gym', isRefunded: true }, gym);

  await createNotifications(
    dependencies,
    transaction,
    bookings.map(({ userId, creditCount }) => ({
      userId,
      workflow: 'schedule-change',
      title: 'Class cancelled',
      body: `${describeSession(session, gym.settings)} is cancelled.${creditCount > 0 ? ' You have been refunded.' : ''}`,
      path: `/sessions/${sessionId}`,
    })),
  );
  await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['sessions'], audience: 'everyone' });
}
