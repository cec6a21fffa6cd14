import type { SeriesScope } from '@gym/contract/planning';
import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Sessions } from '../../database/schema.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { BookingRow } from '../bookings/bookingQueries.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';

export type SessionRecord = Selectable<Sessions>;

export function getSessionRecord(database: Database, sessionId: string): Promise<SessionRecord> {
  return database
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new NotFoundError('session', sessionId));
}

/** The scheduled sessions that a change to `session` applies to, in start order. */
export function getSessionsInScope(
  database: Database,
  session: SessionRecord,
  scope: SeriesScope,
): Promise<SessionRecord[]> {
  const query = database.selectFrom('sessions').selectAll().where('status', '=', 'scheduled').orderBy('startsAt');
  return scope === 'following' && session.seriesId
    ? query.where('seriesId', '=', session.seriesId).where('startsAt', '>=', session.startsAt).execute()
    : query.where('id', '=', session.id).execute();
}

/** The bookings that hold a spot or wait for one, in waitlist order. */
export async function getLiveBookings(database: Database, sessionIds: string[]): Promise<BookingRow[]> {
  if (sessionIds.length === 0) {
    return [];
  }
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('sessionId', 'in', sessionIds)
    .where('status', 'not in', ['cancelled', 'expired'])
    .orderBy('sequenceNumber')
    .execute();
}

/** Undoes the marks of a session that is moved or cancelled, so that those members are treated like the others. */
export async function resetAttendance(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction
    .updateTable('bookings')
    .set({ status: 'booked' })
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'attended')
    .execute();
}

export function publishScheduleChange(transaction: Transaction): Promise<void> {
  return publishLiveEvent(transaction, { type: 'dataChanged', topics: ['sessions', 'schedule'], audience: 'everyone' });
}
