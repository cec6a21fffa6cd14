import type { Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, Transaction } from '../../database/database.ts';
import type { Bookings } from '../../database/schema.ts';
import { NotFoundError } from '../../http/errors.ts';
import { selectEntitlements } from '../memberships/entitlements.ts';
import { lockUsers } from '../users/lockUsers.ts';
import type { Booker, ScheduledSession } from './bookingRules.ts';

export type BookingRow = Selectable<Bookings>;

/** The statuses that occupy a spot. */
export const SPOT_STATUSES = ['booked', 'attended', 'noShow'] as const;
/** The statuses that can still be cancelled. */
export const OPEN_STATUSES = ['booked', 'waitlisted'] as const;

/** Serializes every change to the session's bookings. Take it before any user's lock. */
export async function lockSession(transaction: Transaction, sessionId: string): Promise<ScheduledSession> {
  const session = await transaction
    .selectFrom('sessions')
    .select(['id', 'trainerId', 'status', 'startsAt', 'endsAt', 'capacity', 'creditCost'])
    // A join would lose the row when a concurrent edit changes classTypeId while this statement waits.
    .select((eb) =>
      eb
        .selectFrom('classTypes')
        .select('name')
        .whereRef('classTypes.id', '=', 'sessions.classTypeId')
        .$asScalar()
        .$notNull()
        .as('className'),
    )
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session) {
    throw new NotFoundError('session', sessionId);
  }
  return session;
}

/** In waitlist order. */
export function getOpenBookings(database: Database, sessionId: string): Promise<BookingRow[]> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('sequenceNumber')
    .execute();
}

/** In waitlist order. */
export function getWaitlist(database: Database, sessionId: string): Promise<BookingRow[]> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'waitlisted')
    .orderBy('sequenceNumber')
    .execute();
}

/** Takes the locks that cancelling needs: the session, then the booking's user and everyone who could be promoted. */
export async function lockBookingForCancellation(
  transaction: Transaction,
  bookingId: string,
): Promise<{ booking: BookingRow; session: ScheduledSession }> {
  const bookingQuery = transaction.selectFrom('bookings').selectAll().where('id', '=', bookingId);
  const { sessionId, userId } = await bookingQuery.executeTakeFirstOrThrow(
    () => new NotFoundError('booking', bookingId),
  );
  const session = await lockSession(transaction, sessionId);
  const waitlist = await getWaitlist(transaction, sessionId);
  await lockUsers(transaction, [userId, ...waitlist.map((entry) => entry.userId)]);
  return { booking: await bookingQuery.executeTakeFirstOrThrow(), session };
}

/** Run this after `lockSession`: a count in the locking statement would be stale. */
export async function countTakenSpots(database: Database, sessionId: string): Promise<number> {
  const { spotCount } = await database
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll<number>().as('spotCount'))
    .where('sessionId', '=', sessionId)
    .where('status', 'in', SPOT_STATUSES)
    .executeTakeFirstOrThrow();
  return spotCount;
}

export function findLiveBooking(
  database: Database,
  sessionId: string,
  userId: string,
): Promise<BookingRow | undefined> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('userId', '=', userId)
    .where('status', 'not in', ['cancelled', 'expired'])
    .executeTakeFirst();
}

export async function getBooker(database: Database, userId: string): Promise<Booker> {
  const { bookedSessions, ...entitlements } = await selectEntitlements(database, userId)
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('bookings')
          .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
          .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
          .select(['sessions.id', 'classTypes.name as className', 'startsAt', 'endsAt'])
          .where('userId', '=', userId)
          .where('bookings.status', '=', 'booked'),
      ).as('bookedSessions'),
    )
    .executeTakeFirstOrThrow();

  return {
    userId,
    entitlements,
    bookedSessions: bookedSessions.map((session) => ({
      ...session,
      startsAt: new Date(session.startsAt),
      endsAt: new Date(session.endsAt),
    })),
  };
}
