import type { SessionCounts } from '@gym/contract/live';
import type { Database } from '../../database/database.ts';
import type { Actor } from '../../http/server.ts';
import { SPOT_STATUSES } from '../bookings/bookingQueries.ts';

/** Resolves to undefined unless the auth session belongs to a user whom `member` routes admit. */
export function findSocketActor(database: Database, authSessionId: string): Promise<Actor | undefined> {
  return database
    .selectFrom('authSessions')
    .innerJoin('users', 'users.id', 'authSessions.userId')
    .select(['users.id', 'users.role', 'authSessions.id as authSessionId'])
    .where('authSessions.id', '=', authSessionId)
    .where('users.onboardedAt', 'is not', null)
    .where('users.suspendedAt', 'is', null)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
}

export function getSessionCounts(database: Database, sessionIds: string[]): Promise<SessionCounts[]> {
  return database
    .selectFrom('sessions')
    .leftJoin('bookings', 'bookings.sessionId', 'sessions.id')
    .select(({ fn }) => [
      'sessions.id as sessionId',
      fn.countAll<number>().filterWhere('bookings.status', 'in', SPOT_STATUSES).as('bookedCount'),
      fn.countAll<number>().filterWhere('bookings.status', '=', 'waitlisted').as('waitlistCount'),
    ])
    .where('sessions.id', 'in', sessionIds)
    .groupBy('sessions.id')
    .execute();
}
