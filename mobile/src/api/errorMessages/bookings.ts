import type { bookingErrorCodes } from '@gym/contract/errorCodes/bookings';
import { formatCount } from '../../format';
import type { ErrorMessages } from '../apiError';

export const bookingErrorMessages: ErrorMessages<(typeof bookingErrorCodes)[number]> = {
  session_cancelled: 'This class was cancelled.',
  session_started: 'This class has already started.',
  session_full: 'The last spot was just taken. You can join the waitlist.',
  booking_not_open: 'Booking for this class has not opened yet.',
  booking_closed: 'Booking for this class has closed.',
  booking_overlap: 'Another booked class is at the same time.',
  own_session: 'Trainers cannot book their own class.',
  no_entitlement: 'This class needs a plan or credits.',
  membership_frozen: 'The membership is frozen on that day.',
  late_cancellation: 'Free cancellation has ended for this class.',
  insufficient_credits: ({ availableCount }) => `The balance is only ${formatCount(Number(availableCount), 'credit')}.`,
  freeze_overlap: 'The membership is already frozen on some of those days.',
  freeze_outside_membership: 'A freeze must start while the membership runs.',
};
