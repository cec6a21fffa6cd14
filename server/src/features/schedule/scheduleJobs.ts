import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDayAndTime } from '../../gymTime.ts';
import type { FeatureJobs, PeriodicJob } from '../../jobs/job.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { notifyStaff } from '../notifications/notifyStaff.ts';
import { announceSessionJob } from './announceSessionJob.ts';
import { findConflict, isClosedOn } from './findConflict.ts';
import { findUnavailableAssignment } from './planningOptions.ts';
import { getDueSeriesIds, getWeeklyDates } from './planningRules.ts';
import { lockSchedule } from './scheduleLocks.ts';
import { publishScheduleChange } from './scheduleQueries.ts';
import { toSessionColumns, type SessionColumns } from './sessionColumns.ts';

async function notifyStaffOfSkippedSession(
  dependencies: Dependencies,
  transaction: Transaction,
  columns: SessionColumns,
  { settings }: GymContext,
): Promise<void> {
  const { name } = await transaction
    .selectFrom('classTypes')
    .select('name')
    .where('id', '=', columns.classTypeId)
    .executeTakeFirstOrThrow();
  await notifyStaff(dependencies, transaction, {
    workflow: 'schedule-change',
    title: 'A weekly class was left out',
    body: `${name} could not be added on ${formatDayAndTime(columns.startsAt, settings.timeZone)}: its room or trainer is not available.`,
    path: '/desk/timetable',
  });
}

function extendSeries(dependencies: Dependencies, seriesId: string, gym: GymContext): Promise<void> {
  const { timeZone } = gym.settings;

  return dependencies.database.transaction().execute(async (transaction) => {
    await lockSchedule(transaction);
    const series = await transaction
      .selectFrom('sessionSeries')
      .selectAll()
      .where('id', '=', seriesId)
      .executeTakeFirstOrThrow();
    if (series.nextDate === null) {
      return;
    }

    const { dates, nextDate } = getWeeklyDates(series.nextDate, gym);
    const unavailableError = await findUnavailableAssignment(transaction, series);
    for (const date of dates) {
      const columns = toSessionColumns({ ...series, date }, timeZone);
      if (columns.startsAt <= gym.now || (await isClosedOn(transaction, date))) {
        continue;
      }
      if (unavailableError || (await findConflict(transaction, columns, timeZone))) {
        await notifyStaffOfSkippedSession(dependencies, transaction, columns, gym);
      } else {
        await transaction
          .insertInto('sessions')
          .values({ ...columns, seriesId })
          .execute();
      }
    }
    await transaction.updateTable('sessionSeries').set({ nextDate }).where('id', '=', seriesId).execute();
    await publishScheduleChange(transaction);
  });
}

/** Keeps every weekly series filled to the end of the planning range. */
const extendSessionSeriesJob: PeriodicJob = {
  name: 'extend-session-series',
  cron: '1 * * * *',
  async run(dependencies) {
    const gym = await getGymContext(dependencies.database, dependencies.clock);
    for (const seriesId of await getDueSeriesIds(dependencies.database, 'sessionSeries', gym)) {
      await extendSeries(dependencies, seriesId, gym);
    }
  },
};

export const scheduleJobs: FeatureJobs = { queued: [announceSessionJob], periodic: [extendSessionSeriesJob] };
