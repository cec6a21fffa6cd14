import type { CreateSessionRequest, SessionDetails } from '@gym/contract/schedule';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate } from '../../gymTime.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { announceSessionJob } from './announceSessionJob.ts';
import { assertNoConflict, isClosedOn } from './findConflict.ts';
import { findUnavailableAssignment } from './planningOptions.ts';
import { assertInFuture, assertWithinPlanningRange, getWeeklyDates } from './planningRules.ts';
import { lockSchedule } from './scheduleLocks.ts';
import { publishScheduleChange } from './scheduleQueries.ts';
import { toSessionColumns } from './sessionColumns.ts';

/** Creates the series and its sessions after `date`, leaving out closure dates. Resolves to the series id. */
async function createSeries(
  transaction: Transaction,
  { date, ...template }: SessionDetails,
  gym: GymContext,
): Promise<string> {
  const { timeZone } = gym.settings;
  const { dates, nextDate } = getWeeklyDates(addDaysToDate(date, 7), gym);
  const series = await transaction
    .insertInto('sessionSeries')
    .values({ ...template, nextDate })
    .returning('id')
    .executeTakeFirstOrThrow();

  for (const laterDate of dates) {
    if (!(await isClosedOn(transaction, laterDate))) {
      const columns = toSessionColumns({ ...template, date: laterDate }, timeZone);
      await assertNoConflict(transaction, columns, timeZone);
      await transaction
        .insertInto('sessions')
        .values({ ...columns, seriesId: series.id })
        .execute();
    }
  }
  return series.id;
}

/** Creates one session, or the first of a weekly series. Repeating the request changes nothing. */
export function createSession(
  dependencies: Dependencies,
  { id, isWeekly, isAnnounced, ...details }: CreateSessionRequest,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockSchedule(transaction);
    if (await transaction.selectFrom('sessions').select('id').where('id', '=', id).executeTakeFirst()) {
      return;
    }

    const gym = await getGymContext(transaction, dependencies.clock);
    const columns = toSessionColumns(details, gym.settings.timeZone);
    assertWithinPlanningRange(details.date, gym);
    assertInFuture(columns.startsAt, 'startTime', gym);
    const unavailableError = await findUnavailableAssignment(transaction, details);
    if (unavailableError) {
      throw unavailableError;
    }
    await assertNoConflict(transaction, columns, gym.settings.timeZone);

    const seriesId = isWeekly ? await createSeries(transaction, details, gym) : null;
    await transaction
      .insertInto('sessions')
      .values({ ...columns, id, seriesId })
      .execute();
    if (isAnnounced) {
      await enqueueJobs(dependencies, transaction, announceSessionJob, [{ sessionId: id }]);
    }
    await publishScheduleChange(transaction);
  });
}
