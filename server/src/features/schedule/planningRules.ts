import { PLANNING_DAY_COUNT } from '@gym/contract/planning';
import type { Database } from '../../database/database.ts';
import { addDaysToDate } from '../../gymTime.ts';
import { BadRequestError } from '../../http/errors.ts';
import type { GymContext } from '../gym/gymQueries.ts';

function getLastPlanningDate({ today }: GymContext): string {
  return addDaysToDate(today, PLANNING_DAY_COUNT);
}

/** Past this range, series have no occurrences yet, so a conflict with one would go unnoticed. */
export function assertWithinPlanningRange(date: string, gym: GymContext): void {
  const lastDate = getLastPlanningDate(gym);
  if (date > lastDate) {
    throw new BadRequestError('beyond_planning_range', `date ${date} is after lastDate ${lastDate}`, {
      field: 'date',
      lastDate,
    });
  }
}

export function assertInFuture(instant: Date, field: string, { now }: GymContext): void {
  if (instant <= now) {
    throw new BadRequestError('time_in_past', `${field} gives ${instant.toISOString()}, which is in the past`, {
      field,
    });
  }
}

/** The weekly dates from `firstDate` that are within the planning range, and the first one after it. */
export function getWeeklyDates(firstDate: string, gym: GymContext): { dates: string[]; nextDate: string } {
  const lastDate = getLastPlanningDate(gym);
  const dates: string[] = [];
  let nextDate = firstDate;
  while (nextDate <= lastDate) {
    dates.push(nextDate);
    nextDate = addDaysToDate(nextDate, 7);
  }
  return { dates, nextDate };
}

/** The ids of the series whose next occurrence has come within the planning range. */
export async function getDueSeriesIds(
  database: Database,
  tableName: 'sessionSeries' | 'shiftSeries',
  gym: GymContext,
): Promise<string[]> {
  const rows = await database
    .selectFrom(tableName)
    .select('id')
    .where('nextDate', '<=', getLastPlanningDate(gym))
    .execute();
  return rows.map((row) => row.id);
}
