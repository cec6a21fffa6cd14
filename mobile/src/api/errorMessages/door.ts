import type { doorErrorCodes } from '@gym/contract/errorCodes/door';
import { formatClockTime, formatDate } from '../../format';
import type { ErrorMessages } from '../apiError';

export const doorErrorMessages: ErrorMessages<(typeof doorErrorCodes)[number]> = {
  membership_inactive: ({ endedOn }) =>
    endedOn
      ? `Your membership ended on ${formatDate(String(endedOn), 'd MMMM')}.`
      : 'You need an active membership to open the door.',
  entry_frozen: ({ frozenUntil }) => `Your membership is frozen until ${formatDate(String(frozenUntil), 'd MMMM')}.`,
  reception_check_in_required: ({ className }) => `You are booked for ${className}. Please check in at reception.`,
  gym_closed: ({ opensAt }) =>
    opensAt
      ? `The gym is closed. It opens at ${formatClockTime(String(opensAt))} on ${formatDate(String(opensAt), 'EEEE d MMMM')}.`
      : 'The gym is closed.',
};
