import type { scheduleErrorCodes } from '@gym/contract/errorCodes/schedule';
import { formatClockTime, formatCount, formatDate } from '../../format';
import type { ErrorMessages } from '../apiError';

function formatStart(startsAt: string | number | undefined): string {
  return `${formatDate(String(startsAt), 'EEE d MMM')} at ${formatClockTime(String(startsAt))}`;
}

export const scheduleErrorMessages: ErrorMessages<(typeof scheduleErrorCodes)[number]> = {
  room_conflict: ({ className, startsAt }) => `This room is taken by ${className} on ${formatStart(startsAt)}`,
  trainer_conflict: ({ className, startsAt }) => `This trainer teaches ${className} on ${formatStart(startsAt)}`,
  trainer_appointment_conflict: ({ kind, startsAt }) =>
    `This trainer has a ${kind} appointment on ${formatStart(startsAt)}`,
  closure_conflict: ({ date }) => `The gym is closed on ${formatDate(String(date), 'EEE d MMM')}`,
  time_in_past: 'That is in the past',
  time_in_future: 'That time has not come yet',
  beyond_planning_range: ({ lastDate }) => `You can plan up to ${formatDate(String(lastDate))}`,
  capacity_below_booked: ({ bookedCount }) =>
    `${formatCount(Number(bookedCount), 'person is', 'people are')} already booked`,
  session_edit_conflict: 'A colleague has just changed this class. Nothing was saved.',
  session_ended: 'This class has ended and can no longer be changed.',
  assignment_unavailable: 'This is no longer available. Choose another.',
  facility_in_use: 'Classes on the timetable still use this. Change or cancel them first.',
  facility_name_taken: 'This name is already in use',
  attendance_not_open: 'It is too early to take attendance for this class.',
  attendance_closed: 'Attendance for this class can no longer be changed.',
  walk_in_session_full: 'Every spot is taken. The front desk can add spots.',
  clock_in_too_early: ({ opensAt }) => `You can clock in from ${formatClockTime(String(opensAt))}`,
  clock_in_too_far: 'You must be at the gym to clock in',
  location_imprecise: 'Your location is not precise enough. Turn on Wi-Fi or move near a window, then try again.',
  gym_location_missing: "The gym's location is not set. Ask the owner to add it in the gym's settings.",
  shift_missed: 'This shift is marked as missed. Ask the front desk to correct it.',
  shift_already_open: 'Another shift is still open. It needs a clock-out first.',
  shift_not_open: 'This shift has no clock-in.',
  shift_not_planned: 'This shift has already started, so it can only be corrected.',
  shift_overlap: ({ startsAt }) => `They already have a shift on ${formatStart(startsAt)}`,
};
