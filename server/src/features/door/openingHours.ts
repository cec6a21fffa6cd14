import { findDayHours, openingHoursSchema, type DayHours } from '@gym/contract/gym';
import { daysInWeek } from 'date-fns/constants';
import { addDaysToDate, toGymClockTime, toInstant } from '../../gymTime.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { findRangeOn } from '../memberships/entitlements.ts';
import type { Closures } from './entryQueries.ts';

function findHoursOn({ settings }: GymContext, closures: Closures, date: string): DayHours | undefined {
  return findRangeOn(closures, date) ? undefined : findDayHours(openingHoursSchema.parse(settings.openingHours), date);
}

export function isGymOpen(gym: GymContext, closures: Closures): boolean {
  const clockTime = toGymClockTime(gym.now, gym.settings.timeZone);
  const hours = findHoursOn(gym, closures, gym.today);
  return hours !== undefined && hours.opensAt <= clockTime && clockTime < hours.closesAt;
}

/** Looks one week beyond today, or beyond the current closure. */
export function findNextOpening(gym: GymContext, closures: Closures): Date | undefined {
  const firstDate = findRangeOn(closures, gym.today)?.endsOn ?? gym.today;
  return Array.from({ length: daysInWeek + 1 }, (_, dayOffset) => addDaysToDate(firstDate, dayOffset))
    .flatMap((date) => {
      const hours = findHoursOn(gym, closures, date);
      return hours ? [toInstant(date, hours.opensAt, gym.settings.timeZone)] : [];
    })
    .find((opensAt) => opensAt > gym.now);
}
