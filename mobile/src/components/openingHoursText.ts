import { WHOLE_DAY, type DayHours } from '@gym/contract/gym';

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (dayName, index) => ({ dayName, weekday: index + 1 }),
);

export function isWholeDay({ opensAt, closesAt }: DayHours): boolean {
  return opensAt === WHOLE_DAY.opensAt && closesAt === WHOLE_DAY.closesAt;
}

/** `07:00–22:00`, `Open 24 hours` or `Closed` */
export function formatDayHours(hours: DayHours | undefined): string {
  if (!hours) {
    return 'Closed';
  }
  return isWholeDay(hours) ? 'Open 24 hours' : `${hours.opensAt}–${hours.closesAt}`;
}
