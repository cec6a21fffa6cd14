import type { AddWalkInRequest, WalkInCandidates } from '@gym/contract/attendance';
import type { Database, Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { countTakenSpots, findLiveBooking, getBooker } from '../bookings/bookingQueries.ts';
import { findMemberObstacle } from '../bookings/bookingRules.ts';
import { OBSTACLE_ERROR_CODES } from '../bookings/bookSession.ts';
import { chargeBooking, getBookingPrice } from '../bookings/chargeBooking.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';
import { matchesMemberSearch } from '../members/memberSearchConditions.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { lockSessionForMarking } from './attendanceRules.ts';

const MAX_CANDIDATE_COUNT = 20;

export async function searchWalkInCandidates(database: Database, searchText: string): Promise<WalkInCandidates> {
  const members = await database
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName', 'avatarImageId', 'memberNumber'])
    .where(matchesMemberSearch(searchText))
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .orderBy('searchName')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
  return { members };
}

async function lockActiveUser(transaction: Transaction, userId: string): Promise<void> {
  await lockUsers(transaction, [userId]);
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('user', userId));
}

/** Gives a free spot to a member who is present, at the price of a booking. A member with a spot is only marked. */
export function addWalkIn(
  { database, clock }: Dependencies,
  actor: Actor,
  sessionId: string,
  { id, userId }: AddWalkInRequest,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const gym = await getGymContext(transaction, clock);
    const session = await lockSessionForMarking(transaction, actor, sessionId, gym);
    await lockActiveUser(transaction, userId);

    const existingBooking = await findLiveBooking(transaction, sessionId, userId);
    if (existingBooking) {
      // Booking has closed, so a waitlist entry is about to expire anyway.
      const status = existingBooking.status === 'waitlisted' ? 'expired' : 'attended';
      await transaction.updateTable('bookings').set({ status }).where('id', '=', existingBooking.id).execute();
    }

    if (!existingBooking || existingBooking.status === 'waitlisted') {
      const booker = await getBooker(transaction, userId);
      const obstacle = findMemberObstacle(session, booker, gym.settings);
      if (obstacle) {
        throw new ConflictError(
          OBSTACLE_ERROR_CODES[obstacle],
          `user ${userId} cannot join session ${sessionId}: ${obstacle}`,
        );
      }
      if ((await countTakenSpots(transaction, sessionId)) >= session.capacity) {
        throw new ConflictError(
          'walk_in_session_full',
          `session ${sessionId} has reached capacity ${session.capacity}`,
        );
      }
      const price = getBookingPrice(session, booker, gym.settings);
      await transaction
        .insertInto('bookings')
        .values({ id, sessionId, userId, ...price, status: 'attended', createdAt: gym.now })
        .execute();
      await chargeBooking(transaction, { id, ...price }, session, booker, gym);
    }

    await publishLiveEvent(transaction, { type: 'sessionChanged', sessionId });
    await publishUserDataChange(transaction, [userId], ['me', 'bookings', 'credits']);
  });
}
