import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { lockBookingForCancellation } from './bookingQueries.ts';
import { getFreeCancellationDeadline } from './bookingRules.ts';
import { describeSession } from './chargeBooking.ts';
import { markBookingCancelled } from './markBookingCancelled.ts';
import { promoteWaitlist } from './promoteWaitlist.ts';

interface CancelBookingRequest {
  bookingId: string;
  userId: string;
  isCreditLossAccepted: boolean;
  /** Set when staff cancel for the member. */
  staffId?: string;
}

/** Cancels a booking or leaves a waitlist, and resolves to the sessionId. Repeating the request changes nothing. */
export function cancelBooking(dependencies: Dependencies, request: CancelBookingRequest): Promise<string> {
  const { database, clock } = dependencies;

  return database.transaction().execute(async (transaction) => {
    const { booking, session } = await lockBookingForCancellation(transaction, request.bookingId);
    if (booking.userId !== request.userId) {
      throw new NotFoundError('booking', `${booking.id} of user ${request.userId}`);
    }
    if (booking.status === 'cancelled' || booking.status === 'expired') {
      return session.id;
    }

    const gym = await getGymContext(transaction, clock);
    if (gym.now >= session.startsAt || booking.status === 'attended') {
      throw new ConflictError('session_started', `session ${session.id} has started for booking ${booking.id}`);
    }
    const isRefunded = gym.now <= getFreeCancellationDeadline(session.startsAt, booking, gym.settings);
    if (!isRefunded && booking.creditCount > 0 && !request.isCreditLossAccepted) {
      throw new ConflictError('late_cancellation', `booking ${booking.id} requires isCreditLossAccepted`, {
        creditCount: booking.creditCount,
      });
    }

    await markBookingCancelled(transaction, { booking, session, reason: 'member', isRefunded }, gym);
    if (request.staffId) {
      await recordAuditEntry(transaction, {
        actorId: request.staffId,
        subjectUserId: booking.userId,
        category: 'credits',
        summary: `Cancelled ${describeSession(session, gym.settings)} at the desk`,
        createdAt: gym.now,
      });
    }
    await promoteWaitlist(dependencies, transaction, session, gym);
    return session.id;
  });
}
