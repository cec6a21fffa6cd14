import type { Dependencies } from '@gym/server/dependencies';
import { saveClosure } from '@gym/server/features/schedule/closures';
import { getWeeklyDates } from '@gym/server/features/schedule/planningRules';
import { findOverlappingShift, toPlannedShift, type PlannedShift } from '@gym/server/features/shifts/plannedShift';
import type { ShiftRow } from '@gym/server/features/shifts/shiftRules';
import { addDaysToDate } from '@gym/server/gymTime';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { pickCyclically, type DemoGym } from './demoGym.ts';

const HISTORY_DAY_COUNT = 42;
const CURRENT_SHIFT_HOURS = 5;
const SHIFT_TIMES = [
  { startTime: '09:00', endTime: '13:00' },
  { startTime: '16:00', endTime: '21:00' },
  { startTime: '07:00', endTime: '12:30' },
];
const CLOCK_OFFSET_MINUTES = [5, 12, 3, 8, 1];

/** The shift as it stands at `now` when the employee clocks in and out on time. */
function toWorkedShift(shift: PlannedShift, now: Date, index: number): PlannedShift & Partial<ShiftRow> {
  const clockedInAt = subMinutes(shift.plannedStartsAt, pickCyclically(CLOCK_OFFSET_MINUTES, index));
  const clockedOutAt = addMinutes(shift.plannedEndsAt, pickCyclically(CLOCK_OFFSET_MINUTES, index + 2));
  if (clockedOutAt <= now) {
    return { ...shift, status: 'closed', clockedInAt, clockedOutAt };
  }
  return clockedInAt <= now ? { ...shift, status: 'open', clockedInAt } : shift;
}

/** `dayOffsets` are days from today. Each becomes a weekly series with history. */
async function createWeeklyShifts(
  gym: DemoGym,
  userId: string,
  dayOffsets: number[],
  timeIndex: number,
): Promise<void> {
  const { database } = gym.dependencies;
  for (const dayOffset of dayOffsets) {
    const template = { userId, ...pickCyclically(SHIFT_TIMES, timeIndex + dayOffset) };
    const { dates, nextDate } = getWeeklyDates(addDaysToDate(gym.today, dayOffset - HISTORY_DAY_COUNT), gym);
    const series = await database
      .insertInto('shiftSeries')
      .values({ ...template, nextDate })
      .returning('id')
      .executeTakeFirstOrThrow();
    const shifts = dates.map((date, index) => ({
      ...toWorkedShift(toPlannedShift({ ...template, date }, gym.settings.timeZone), gym.now, index + dayOffset),
      seriesId: series.id,
    }));
    await database.insertInto('shifts').values(shifts).execute();
  }
}

/** Gives each employee persona a shift around now, unless they have one. Staff are on theirs; the others can clock in. */
export async function addCurrentDemoShifts({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const nextQuarterHour = roundToNearestMinutes(now, { nearestTo: 15, roundingMethod: 'ceil' });
  const personas = await database
    .selectFrom('users')
    .select(['id', 'role'])
    .where('role', '<>', 'member')
    .where('id', 'in', database.selectFrom('identities').select('userId'))
    .where('id', 'not in', database.selectFrom('shifts').select('userId').where('status', '=', 'open'))
    .execute();

  for (const { id, role } of personas) {
    const plannedStartsAt = role === 'staff' ? subHours(nextQuarterHour, 1) : nextQuarterHour;
    const shift = { userId: id, plannedStartsAt, plannedEndsAt: addHours(plannedStartsAt, CURRENT_SHIFT_HOURS) };
    if (!(await findOverlappingShift(database, shift))) {
      await database
        .insertInto('shifts')
        .values(role === 'staff' ? toWorkedShift(shift, now, 3) : shift)
        .execute();
    }
  }
}

export async function loadScheduleDemo(gym: DemoGym): Promise<void> {
  const { dependencies, personaIds, trainers, today, settings } = gym;

  // The personas have no weekly shift today or tomorrow, which leaves room for the one around now.
  await createWeeklyShifts(gym, personaIds.trainer, [2, 4, 5, 6], 0);
  await createWeeklyShifts(gym, personaIds.staff, [2, 3, 4, 6], 1);
  await createWeeklyShifts(gym, personaIds.owner, [3, 5], 2);
  for (const [index, trainer] of trainers.filter(({ id }) => id !== personaIds.trainer).entries()) {
    await createWeeklyShifts(gym, trainer.id, [0, 1 + index, 6], index);
  }
  await addCurrentDemoShifts(dependencies);

  const missedShift = toPlannedShift(
    { userId: personaIds.trainer, date: addDaysToDate(today, -4), startTime: '09:00', endTime: '13:00' },
    settings.timeZone,
  );
  await dependencies.database
    .insertInto('shifts')
    .values({ ...missedShift, status: 'missed' })
    .execute();

  const closedOn = addDaysToDate(today, 38);
  await saveClosure(dependencies, crypto.randomUUID(), {
    startsOn: closedOn,
    endsOn: addDaysToDate(closedOn, 1),
    reason: 'New flooring in the studios',
  });
}
