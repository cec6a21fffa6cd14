import type { AttendanceFigures } from '@gym/contract/achievements';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { addDaysToDate } from '../../gymTime.ts';
import type { GymContext } from '../gym/gymQueries.ts';

function countWeeklyStreak(attendedMondays: Set<string>, today: string): number {
  const currentMonday = formatISO(startOfISOWeek(parseISO(today)), { representation: 'date' });
  const lastMonday = attendedMondays.has(currentMonday) ? currentMonday : addDaysToDate(currentMonday, -7);
  let weekCount = 0;
  while (attendedMondays.has(addDaysToDate(lastMonday, -7 * weekCount))) {
    weekCount += 1;
  }
  return weekCount;
}

/** Weeks run from Monday to Sunday in the gym's time zone. */
export async function getAttendanceFigures(
  database: Database,
  { settings, today }: GymContext,
  userId: string,
): Promise<AttendanceFigures> {
  const localStart = sql`sessions.starts_at at time zone ${settings.timeZone}`;
  const weeks = await database
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .select([
      sql<string>`date_trunc('week', ${localStart})::date`.as('monday'),
      sql<number>`count(*)`.as('classCount'),
      sql<number>`count(*) filter (where to_char(${localStart}, 'YYYY-MM') = ${today.slice(0, 7)})`.as(
        'monthClassCount',
      ),
    ])
    .where('userId', '=', userId)
    .where('bookings.status', '=', 'attended')
    .groupBy('monday')
    .execute();

  return {
    classCount: weeks.reduce((total, week) => total + week.classCount, 0),
    monthClassCount: weeks.reduce((total, week) => total + week.monthClassCount, 0),
    weeklyStreak: countWeeklyStreak(new Set(weeks.map((week) => week.monday)), today),
  };
}
