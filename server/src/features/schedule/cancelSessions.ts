import type { SeriesScope } from '@gym/contract/planning';
import type { Impact } from '@gym/contract/schedule';
import type { Database, Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { cancelSession } from '../bookings/cancelSession.ts';
import { countMembers } from './countMembers.ts';
import { lockSchedule, lockSessionsAndMembers } from './scheduleLocks.ts';
import {
  getLiveBookings,
  getSessionRecord,
  getSessionsInScope,
  publishScheduleChange,
  resetAttendance,
  type SessionRecord,
} from './scheduleQueries.ts';

export async function getCancellationImpact(database: Database, sessionIds: string[]): Promise<Impact> {
  const bookings = await getLiveBookings(database, sessionIds);
  return {
    sessionCount: sessionIds.length,
    notifiedCount: countMembers(bookings),
    refundedCount: countMembers(bookings.filter((booking) => booking.creditCount > 0)),
  };
}

/** The caller holds the schedule lock. */
export async function cancelSessions(
  dependencies: Dependencies,
  transaction: Transaction,
  sessionIds: string[],
): Promise<void> {
  await lockSessionsAndMembers(transaction, sessionIds);
  for (const sessionId of sessionIds) {
    await resetAttendance(transaction, sessionId);
    await cancelSession(dependencies, transaction, sessionId);
  }
  await publishScheduleChange(transaction);
}

async function getCancellableIds(database: Database, session: SessionRecord, scope: SeriesScope): Promise<string[]> {
  if (session.status === 'done') {
    throw new ConflictError('session_ended', `session ${session.id} has status done`);
  }
  return (await getSessionsInScope(database, session, scope)).map(({ id }) => id);
}

export async function previewCancellation(database: Database, sessionId: string, scope: SeriesScope): Promise<Impact> {
  const session = await getSessionRecord(database, sessionId);
  return getCancellationImpact(database, await getCancellableIds(database, session, scope));
}

/** With the scope `following`, this also ends the series. Repeating the request changes nothing. */
export function cancelSessionsInScope(
  dependencies: Dependencies,
  sessionId: string,
  scope: SeriesScope,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockSchedule(transaction);
    const session = await getSessionRecord(transaction, sessionId);
    await cancelSessions(dependencies, transaction, await getCancellableIds(transaction, session, scope));
    if (scope === 'following' && session.seriesId) {
      await transaction
        .updateTable('sessionSeries')
        .set({ nextDate: null })
        .where('id', '=', session.seriesId)
        .execute();
    }
  });
}
