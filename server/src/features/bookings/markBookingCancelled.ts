import type { Transaction } from '../../database/database.ts';
import type { CancellationReason } from '../../database/schema.ts';
import { addDaysToDate } from '../../gymTime.ts';
import { refundBookingCredits } from '../credits/refundBookingCredits.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';
import type { BookingRow } from './bookingQueries.ts';
import type { ScheduledSession } from './bookingRules.ts';
import { describeSession } from './chargeBooking.ts';

interface Cancellation {
  session: ScheduledSession;
  reason: CancellationReason;
  isRefunded: boolean;
}

/** The caller holds the locks of the session and the users, and promotes the waitlist afterwards. */
export async function markBookingsCancelled(
  transaction: Transaction,
  { bookings, session, reason, isRefunded }: Cancellation & { bookings: BookingRow[] },
  { settings, now, today }: GymContext,
): Promise<void> {
  if (bookings.length === 0) {
    return;
  }
  await transaction
    .updateTable('bookings')
    .set({ status: 'cancelled', cancellationReason: reason, cancelledAt: now })
    .$if(isRefunded, (query) => query.set({ creditCount: 0 }))
    .where(
      'id',
      'in',
      bookings.map(({ id }) => id),
    )
    .execute();

  for (const booking of bookings.filter(({ creditCount }) => isRefunded && creditCount > 0)) {
    const isCausedByGym = reason === 'gym' || booking.isSessionMoved;
    await refundBookingCredits(transaction, {
      bookingId: booking.id,
      userId: booking.userId,
      description: describeSession(session, settings),
      minimumExpiresOn: isCausedByGym ? addDaysToDate(today, settings.refundedCreditDays) : today,
      createdAt: now,
    });
  }
  await publishLiveEvent(transaction, { type: 'sessionChanged', sessionId: session.id });
  await publishUserDataChange(
    transaction,
    bookings.map(({ userId }) => userId),
    ['me', 'sessions', 'bookings', 'credits'],
  );
}

export function markBookingCancelled(
  transaction: Transaction,
  { booking, ...cancellation }: Cancellation & { booking: BookingRow },
  gym: GymContext,
): Promise<void> {
  return markBookingsCancelled(transaction, { ...cancellation, bookings: [booking] }, gym);
}
