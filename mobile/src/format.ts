import type { Person } from '@gym/contract/common';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A gym time (`2027-01-11T19:00:00+01:00`) spells out the gym-local date and time, so both are read from its text.

/** Takes a gym time or a date, and returns `2027-01-11`. */
export function getGymDate(gymTimeOrDate: string): string {
  return gymTimeOrDate.slice(0, 10);
}

/** `19:00` */
export function formatClockTime(gymTime: string): string {
  return gymTime.slice(11, 16);
}

/** `11 Jan 2027`, or another date-fns `pattern`. */
export function formatDate(gymTimeOrDate: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(getGymDate(gymTimeOrDate)), pattern);
}

const RELATIVE_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function findRelativeDay(gymTimeOrDate: string, today: string): string | undefined {
  return RELATIVE_DAYS[differenceInCalendarDays(parseISO(getGymDate(gymTimeOrDate)), parseISO(today))];
}

/** `Today`, `Tomorrow`, `Yesterday` or `Wed 13 Jan`; the year is added when it is not the current one. */
export function formatDay(gymTimeOrDate: string, today: string): string {
  const pattern = gymTimeOrDate.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy';
  return findRelativeDay(gymTimeOrDate, today) ?? formatDate(gymTimeOrDate, pattern);
}

/** `Today 19:00` */
export function formatDayAndTime(gymTime: string, today: string): string {
  return `${formatDay(gymTime, today)} ${formatClockTime(gymTime)}`;
}

/** For use inside a sentence: `16:30 today` or `16:30 on Wed 13 Jan`. */
export function formatDeadline(gymTime: string, today: string): string {
  const day = findRelativeDay(gymTime, today)?.toLowerCase() ?? `on ${formatDay(gymTime, today)}`;
  return `${formatClockTime(gymTime)} ${day}`;
}

/** `45 min`, `2 h 19 min` or `3 d 4 h` */
export function formatDuration(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / 1440);
  const hours = Math.floor((totalMinutes % 1440) / 60);
  const minutes = totalMinutes % 60;
  if (days > 0) {
    return `${days} d ${hours} h`;
  }
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;
}

/** How long ago: `now`, `5 min`, `3 h`, `2 d`, then the date. */
export function formatAge(gymTime: string, now: Date): string {
  const minutes = differenceInMinutes(now, parseISO(gymTime));
  if (minutes < 1) {
    return 'now';
  }
  if (minutes < 60) {
    return `${minutes} min`;
  }
  if (minutes < 1440) {
    return `${Math.floor(minutes / 60)} h`;
  }
  return minutes < 7 * 1440 ? `${Math.floor(minutes / 1440)} d` : formatDate(gymTime, 'd MMM');
}

/** `1 credit`, `4 credits` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatFullName({ firstName, lastName }: Pick<Person, 'firstName' | 'lastName'>): string {
  return `${firstName} ${lastName}`.trim();
}

/** `07:00` for 7. */
export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}
