import type { ShiftDetails } from '@gym/contract/shifts';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import type { Database } from '../../database/database.ts';
import { toInstant } from '../../gymTime.ts';
import { getEndInstant } from './shiftRules.ts';

/** The columns of `shifts` that the planner sets. */
export interface PlannedShift {
  userId: string;
  plannedStartsAt: Date;
  plannedEndsAt: Date;
}

export function toPlannedShift({ userId, date, startTime, endTime }: ShiftDetails, timeZone: string): PlannedShift {
  const plannedStartsAt = toInstant(date, startTime, timeZone);
  // A start in the hour that daylight saving skips resolves an hour later, which can be after the end.
  const plannedEndsAt = max([getEndInstant(date, startTime, endTime, timeZone), addMinutes(plannedStartsAt, 1)]);
  return { userId, plannedStartsAt, plannedEndsAt };
}

export function findOverlappingShift(
  database: Database,
  { userId, plannedStartsAt, plannedEndsAt }: PlannedShift,
  ignoredId?: string,
): Promise<{ id: string; plannedStartsAt: Date } | undefined> {
  const query = database
    .selectFrom('shifts')
    .select(['id', 'plannedStartsAt'])
    .where('userId', '=', userId)
    .where('status', 'in', ['planned', 'open'])
    .where('plannedStartsAt', '<', plannedEndsAt)
    .where('plannedEndsAt', '>', plannedStartsAt);
  return (ignoredId ? query.where('id', '<>', ignoredId) : query).executeTakeFirst();
}
