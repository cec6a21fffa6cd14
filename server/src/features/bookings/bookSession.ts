import type { BookSessionRequest } from '@gym/contract/bookings';
import type { ErrorCode } from '@gym/contract/errors';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { getUnsuspendedMember } from '../members/memberQueries.ts';
import { lockActor, lockUsers } from '../users/lockUsers.ts';
import { getBooker, lockSession, SPOT_STATUSES } from './bookingQueries.ts';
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

/** `isRepeated`: the user already has this booking, or another live one of the session. */
async function getOccupancy(
  transaction: Transaction,
  userId: string,
  { id, sessionId }: BookSessionRequest,
): Promise<{ takenSpotCount: number; isRepeated: boolean }> {
  const { takenSpotCount, ownBookingCount } = await transaction
    .selectFrom('bookings')
    .select((eb) => [
      eb.fn.countAll<number>().filterWhere('status', 'in', SPOT_STATUSES).as('takenSpotCount'),
      eb.fn
        .countAll<number>()
        .filterWhere('userId', '=', userId)
        .filterWhere(eb('id', '=', id).or('status', 'not in', ['cancelled', 'expired']))
        .as('ownBookingCount'),
    ])
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow();
  return { takenSpotCount, isRepeated: ownBookingCount > 0 };
}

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
    const { takenSpotCount, isRepeated } = await getOccupancy(transaction, userId, request);
    if (isRepeated) {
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
    if (takenSpotCount < session.capacity) {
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
