import type { Shift } from '@gym/contract/shifts';
import { formatClockTime } from '../format';

/** `09:00–14:00` */
export function formatPlannedTimes({ plannedStartsAt, plannedEndsAt }: Shift): string {
  return `${formatClockTime(plannedStartsAt)}–${formatClockTime(plannedEndsAt)}`;
}

/** `08:55–13:04`, `In at 08:55, no clock-out` or `No clock-in` */
export function formatClockedTimes(clockedInAt: string | null, clockedOutAt: string | null): string {
  if (!clockedInAt) {
    return 'No clock-in';
  }
  const clockInTime = formatClockTime(clockedInAt);
  return clockedOutAt ? `${clockInTime}–${formatClockTime(clockedOutAt)}` : `In at ${clockInTime}, no clock-out`;
}

/** `4 h 09`, or `4:09` with the separator `:`. Hours never roll over into days. */
export function formatWorkedTime(totalMinutes: number, separator = ' h '): string {
  return `${Math.floor(totalMinutes / 60)}${separator}${String(totalMinutes % 60).padStart(2, '0')}`;
}
