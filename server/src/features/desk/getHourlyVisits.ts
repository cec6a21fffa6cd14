import type { HourlyVisits } from '@gym/contract/desk';
import { findDayHours, openingHoursSchema, WHOLE_DAY } from '@gym/contract/gym';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { addDaysToDate, toInstant } from '../../gymTime.ts';
import type { GymContext } from '../gym/gymQueries.ts';

async function countVisitsByHour(database: Database, date: string, timeZone: string): Promise<Map<number, number>> {
  const rows = await database
    .selectFrom('accessEvents')
    .select((eb) => [
      sql<number>`extract(hour from occurred_at at time zone ${timeZone})::int`.as('localHour'),
      eb.fn.countAll<number>().as('visitCount'),
    ])
    .where('result', '=', 'granted')
    .where('occurredAt', '>=', toInstant(date, '00:00', timeZone))
    .where('occurredAt', '<', toInstant(addDaysToDate(date, 1), '00:00', timeZone))
    .groupBy('localHour')
    .execute();
  return new Map(rows.map(({ localHour, visitCount }) => [localHour, visitCount]));
}

/** The first and last hour in which the gym is open today; the whole day when it has no opening hours today. */
function getOpeningHourRange({ settings, today }: GymContext): { firstHour: number; lastHour: number } {
  const { opensAt, closesAt } = findDayHours(openingHoursSchema.parse(settings.openingHours), today) ?? WHOLE_DAY;
  const closingHour = Number(closesAt.slice(0, 2));
  return { firstHour: Number(opensAt.slice(0, 2)), lastHour: closesAt.endsWith(':00') ? closingHour - 1 : closingHour };
}

export async function getHourlyVisits(database: Database, gym: GymContext): Promise<HourlyVisits[]> {
  const { timeZone } = gym.settings;
  const [visitCounts, lastWeekVisitCounts] = await Promise.all([
    countVisitsByHour(database, gym.today, timeZone),
    countVisitsByHour(database, addDaysToDate(gym.today, -7), timeZone),
  ]);

  // Employees also enter outside opening hours.
  const openingRange = getOpeningHourRange(gym);
  const firstHour = Math.min(openingRange.firstHour, ...visitCounts.keys());
  const lastHour = Math.max(openingRange.lastHour, ...visitCounts.keys());
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index).map((hour) => ({
    hour,
    visitCount: visitCounts.get(hour) ?? 0,
    lastWeekVisitCount: lastWeekVisitCounts.get(hour) ?? 0,
  }));
}
