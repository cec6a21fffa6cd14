import { subMinutes } from 'date-fns/subMinutes';
import type { Database } from '../../database/database.ts';
import type { FeatureJobs, PeriodicJob } from '../../jobs/job.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { getDueSeriesIds, getWeeklyDates } from '../schedule/planningRules.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { findOverlappingShift, toPlannedShift } from './plannedShift.ts';
import { publishShiftChange } from './shiftQueries.ts';

const markMissedShiftsJob: PeriodicJob = {
  name: 'mark-missed-shifts',
  cron: '* * * * *',
  async run({ database, clock }) {
    const { settings, now } = await getGymContext(database, clock);
    const shifts = await database
      .updateTable('shifts')
      .set({ status: 'missed' })
      .where('status', '=', 'planned')
      .where('plannedStartsAt', '<=', subMinutes(now, settings.missedShiftMinutes))
      .returning('userId')
      .execute();
    if (shifts.length > 0) {
      await publishShiftChange(
        database,
        shifts.map((shift) => shift.userId),
      );
    }
  },
};

/** Leaves out a week in which the employee already has a shift at that time, and ends the series of a former employee. */
function extendSeries(database: Database, seriesId: string, gym: GymContext): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const seriesQuery = transaction
      .selectFrom('shiftSeries')
      .innerJoin('users', 'users.id', 'shiftSeries.userId')
      .select(['userId', 'startTime', 'endTime', 'nextDate', 'role', 'deletedAt'])
      .where('shiftSeries.id', '=', seriesId);
    const seriesUpdate = transaction.updateTable('shiftSeries').where('id', '=', seriesId);
    await lockUsers(transaction, [(await seriesQuery.executeTakeFirstOrThrow()).userId]);
    const series = await seriesQuery.executeTakeFirstOrThrow();
    if (series.nextDate === null || series.role === 'member' || series.deletedAt) {
      await seriesUpdate.set({ nextDate: null }).execute();
      return;
    }

    const { dates, nextDate } = getWeeklyDates(series.nextDate, gym);
    for (const date of dates) {
      const plannedShift = toPlannedShift({ ...series, date }, gym.settings.timeZone);
      if (plannedShift.plannedStartsAt > gym.now && !(await findOverlappingShift(transaction, plannedShift))) {
        await transaction
          .insertInto('shifts')
          .values({ ...plannedShift, seriesId })
          .execute();
      }
    }
    await seriesUpdate.set({ nextDate }).execute();
  });
}

/** Keeps every weekly shift planned to the end of the planning range. */
const extendShiftSeriesJob: PeriodicJob = {
  name: 'extend-shift-series',
  cron: '1 * * * *',
  async run({ database, clock }) {
    const gym = await getGymContext(database, clock);
    for (const seriesId of await getDueSeriesIds(database, 'shiftSeries', gym)) {
      await extendSeries(database, seriesId, gym);
    }
  },
};

export const shiftJobs: FeatureJobs = { queued: [], periodic: [markMissedShiftsJob, extendShiftSeriesJob] };
