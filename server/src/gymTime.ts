import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { millisecondsInMinute } from 'date-fns/constants';

const MAX_CACHED_OFFSET_COUNT = 10_000;
const offsetCache = new Map<string, number>();

/** Cached because every timetable request converts the same thousand instants, and each lookup is a slow Intl call. */
function getOffsetMinutes(timeZone: string, instant: Date): number {
  if (offsetCache.size >= MAX_CACHED_OFFSET_COUNT) {
    offsetCache.clear();
  }
  const key = `${timeZone} ${instant.getTime()}`;
  const offsetMinutes = offsetCache.get(key) ?? tzOffset(timeZone, instant);
  offsetCache.set(key, offsetMinutes);
  return offsetMinutes;
}

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.trunc(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/**
 * Formats an instant for `gymTimeSchema`: `2027-01-11T19:00:00+01:00`. A timetable formats about a thousand, and
 * constructing a TZDate for each takes several time zone lookups where this takes one.
 */
export function toGymTime(instant: Date, timeZone: string): string {
  const offsetMinutes = getOffsetMinutes(timeZone, instant);
  const localTime = new Date(instant.getTime() + offsetMinutes * millisecondsInMinute);
  return localTime.toISOString().slice(0, 19) + formatUtcOffset(offsetMinutes);
}

export function toGymDate(instant: Date, timeZone: string): string {
  return toGymTime(instant, timeZone).slice(0, 10);
}

/** `19:00` */
export function toGymClockTime(instant: Date, timeZone: string): string {
  return toGymTime(instant, timeZone).slice(11, 16);
}

/** The instant at which the gym's clocks show `time` (`19:00`) on `date` (`2027-03-29`). */
export function toInstant(date: string, time: string, timeZone: string): Date {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

/** Keeps the gym-local time of day across a daylight-saving change. */
export function addLocalDays(instant: Date, dayCount: number, timeZone: string): Date {
  const sameOffsetInstant = new Date(instant.getTime() + dayCount * 24 * 60 * millisecondsInMinute);
  const offsetChangeMinutes = getOffsetMinutes(timeZone, sameOffsetInstant) - getOffsetMinutes(timeZone, instant);
  return new Date(sameOffsetInstant.getTime() - offsetChangeMinutes * millisecondsInMinute);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

/** For notifications, mail and ledger rows: `Mon 11 Jan at 19:00`. */
export function formatDayAndTime(instant: Date, timeZone: string): string {
  return format(new TZDate(instant, timeZone), "EEE d MMM 'at' HH:mm");
}

/** For notifications, mail and audit entries: `11 Jan 2027`. */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}
