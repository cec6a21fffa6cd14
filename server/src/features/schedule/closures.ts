import type { Closure, ClosureDetails, Impact } from '@gym/contract/schedule';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toInstant } from '../../gymTime.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { cancelSessions, getCancellationImpact } from './cancelSessions.ts';
import { assertInFuture } from './planningRules.ts';
import { lockSchedule } from './scheduleLocks.ts';
import { publishScheduleChange } from './scheduleQueries.ts';

/** The closures that have not ended, earliest first. */
export function getClosures(database: Database, { today }: GymContext): Promise<Closure[]> {
  return database.selectFrom('closures').selectAll().where('endsOn', '>=', today).orderBy('startsOn').execute();
}

/** The sessions on those dates that have not started. */
async function getAffectedSessionIds(
  database: Database,
  { startsOn, endsOn }: ClosureDetails,
  gym: GymContext,
): Promise<string[]> {
  const endsAt = toInstant(endsOn, '24:00', gym.settings.timeZone);
  assertInFuture(endsAt, 'endsOn', gym);
  const sessions = await database
    .selectFrom('sessions')
    .select('id')
    .where('status', '=', 'scheduled')
    .where('startsAt', '>', gym.now)
    .where('startsAt', '>=', toInstant(startsOn, '00:00', gym.settings.timeZone))
    .where('startsAt', '<', endsAt)
    .orderBy('startsAt')
    .execute();
  return sessions.map(({ id }) => id);
}

export async function previewClosure({ database, clock }: Dependencies, details: ClosureDetails): Promise<Impact> {
  const gym = await getGymContext(database, clock);
  return getCancellationImpact(database, await getAffectedSessionIds(database, details, gym));
}

/** Cancels the sessions on the closure's dates. Repeating the request changes nothing. */
export function saveClosure(dependencies: Dependencies, id: string, details: ClosureDetails): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockSchedule(transaction);
    const gym = await getGymContext(transaction, dependencies.clock);
    const sessionIds = await getAffectedSessionIds(transaction, details, gym);
    await transaction
      .insertInto('closures')
      .values({ id, ...details })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(details))
      .execute();
    await cancelSessions(dependencies, transaction, sessionIds);
  });
}

/** Sessions that the closure cancelled stay cancelled: their members have been refunded. */
export function deleteClosure(database: Database, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('closures').where('id', '=', id).execute();
    await publishScheduleChange(transaction);
  });
}
