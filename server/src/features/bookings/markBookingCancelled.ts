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
  booking: BookingRow;
  session: ScheduledSession;
  reason: CancellationReason;
  isRefunded: boolean;
}

/** The caller holds the locks of the session and the user, and promotes the waitlist afterwards. */
export async function markBookingCancelled(
  transaction: Transaction,
  { booking, session, reason, isRefunded }: Cancellation,
  { settings, now, today }: GymContext,
): Promise<void> {
  await transaction
    .updateTable('bookings')
    .set({
      status: 'cancelled',
      cancellationReason: reason,
      cancelledAt: now,
      creditCount: isRefunded ? 0 : booking.creditCount,
    })
    .where('id', '=', booking.id)
    .execute();

  if (isRefunded && booking.creditCount > 0) {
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
  await publishUserDataChange(transaction, [booking.userId], ['me', 'sessions', 'bookings', 'credits']);
}
