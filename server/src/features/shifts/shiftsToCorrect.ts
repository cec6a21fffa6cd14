import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../database/database.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import type { ShiftFilter } from './shiftQueries.ts';

const MISSED_SHIFT_DAY_COUNT = 7;
const OVERDUE_CLOCK_OUT_HOURS = 1;

/** Recently missed shifts, and those that are still open well after their planned end. */
export function createShiftsToCorrectFilter({ now }: GymContext): ShiftFilter {
  return (eb) =>
    eb.or([
      eb('status', '=', 'missed').and('plannedStartsAt', '>', subDays(now, MISSED_SHIFT_DAY_COUNT)),
      eb('status', '=', 'open').and('plannedEndsAt', '<', subHours(now, OVERDUE_CLOCK_OUT_HOURS)),
    ]);
}

export async function countShiftsToCorrect(database: Database, gym: GymContext): Promise<number> {
  const { shiftCount } = await database
    .selectFrom('shifts')
    .select((eb) => eb.fn.countAll<number>().as('shiftCount'))
    .where(createShiftsToCorrectFilter(gym))
    .executeTakeFirstOrThrow();
  return shiftCount;
}
