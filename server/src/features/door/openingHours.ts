import { openingHoursSchema, type OpeningHours } from '@gym/contract/gym';
import { getISODay, parseISO } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { addDaysToDate, toGymClockTime, toInstant } from '../../gymTime.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { findRangeOn } from '../memberships/entitlements.ts';
import type { Closures } from './entryQueries.ts';

function getHoursOn({ settings }: GymContext, closures: Closures, date: string): OpeningHours {
  if (findRangeOn(closures, date)) {
    return [];
  }
  return openingHoursSchema.parse(settings.openingHours).filter(({ weekday }) => weekday === getISODay(parseISO(date)));
}

export function isGymOpen(gym: GymContext, closures: Closures): boolean {
  const clockTime = toGymClockTime(gym.now, gym.settings.timeZone);
  return getHoursOn(gym, closures, gym.today).some(
    ({ opensAt, closesAt }) => opensAt <= clockTime && clockTime < closesAt,
  );
}

/** Looks one week beyond today, or beyond the current closure. */
export function findNextOpening(gym: GymContext, closures: Closures): Date | undefined {
  const firstDate = findRangeOn(closures, gym.today)?.endsOn ?? gym.today;
  return Array.from({ length: daysInWeek + 1 }, (_, dayOffset) => addDaysToDate(firstDate, dayOffset))
    .flatMap((date) =>
      getHoursOn(gym, closures, date).map(({ opensAt }) => toInstant(date, opensAt, gym.settings.timeZone)),
    )
    .find((opensAt) => opensAt > gym.now);
}
