import type { BookSessionRequest } from '@gym/contract/bookings';
import type { ErrorCode } from '@gym/contract/errors';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { getUnsuspendedMember } from '../members/memberQueries.ts';
import { lockActor, lockUsers } from '../users/lockUsers.ts';
import { countTakenSpots, getBooker, lockSession } from './bookingQueries.ts';
import { findBookingObstacle, type BookingObstacle } from './bookingRules.ts';
import { chargeBooking, describeSession, getBookingPrice } from './chargeBooking.ts';

export const OBSTACLE_ERROR_CODES: Record<BookingObstacle, ErrorCode> = {
  cancelled: 'session_cancelled',
  started: 'session_started',
  ownClass: 'own_session',
  notOpen: 'booking_not_open',
  closed: 'booking_closed',
  overlap: 'booking_overlap',
  frozen: 'membership_frozen',
  noPlan: 'no_entitlement',
};

/** Books a spot, or joins the waitlist of a full session. Repeating the request changes nothing. */
export async function bookSession(
  { database, clock }: Dependencies,
  userId: string,
  request: BookSessionRequest & { staffId?: string },
): Promise<void> {
  const { id, sessionId } = request;
  // Read before the session is locked, since every statement after the lock delays the next member.
  const gym = await getGymContext(database, clock);

  return database.transaction().execute(async (transaction) => {
    const session = await lockSession(transaction, sessionId);
    if (request.staffId) {
      await lockUsers(transaction, [userId]);
      await getUnsuspendedMember(transaction, userId);
    } else {
      await lockActor(transaction, userId);
    }
    const existingBooking = await transaction
      .selectFrom('bookings')
      .select('id')
      .where('sessionId', '=', sessionId)
      .where('userId', '=', userId)
      .where((eb) => eb('id', '=', id).or('status', 'not in', ['cancelled', 'expired']))
      .executeTakeFirst();
    if (existingBooking) {
      return;
    }

    const booker = await getBooker(transaction, userId);
    const obstacle = findBookingObstacle(session, booker, gym);
    if (obstacle) {
      throw new ConflictError(
        OBSTACLE_ERROR_CODES[obstacle],
        `user ${userId} cannot book session ${sessionId}: ${obstacle}`,
      );
    }

    const booking = { id, sessionId, userId, createdAt: gym.now };
    if ((await countTakenSpots(transaction, sessionId)) < session.capacity) {
      const price = getBookingPrice(session, booker, gym.settings);
      await transaction
        .insertInto('bookings')
        .values({ ...booking, ...price, status: 'booked' })
        .execute();
      await chargeBooking(transaction, { id, ...price }, session, booker, gym);
    } else if (request.isWaitlistAccepted) {
      await transaction
        .insertInto('bookings')
        .values({ ...booking, status: 'waitlisted' })
        .execute();
    } else {
      throw new ConflictError('session_full', `session ${sessionId} has reached capacity ${session.capacity}`);
    }
    if (request.staffId) {
      await recordAuditEntry(transaction, {
        actorId: request.staffId,
        subjectUserId: userId,
        category: 'credits',
        summary: `Booked ${describeSession(session, gym.settings)} at the desk`,
        createdAt: gym.now,
      });
    }
    await publishLiveEvent(transaction, { type: 'sessionChanged', sessionId });
  });
}
