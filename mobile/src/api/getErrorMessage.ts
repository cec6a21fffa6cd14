import { toApiError, type ApiErrorCode, type ErrorMessages } from './apiError';
import { accountErrorMessages } from './errorMessages/account';
import { bookingErrorMessages } from './errorMessages/bookings';
import { chatErrorMessages } from './errorMessages/chat';
import { communityErrorMessages } from './errorMessages/community';
import { deskErrorMessages } from './errorMessages/desk';
import { doorErrorMessages } from './errorMessages/door';
import { generalErrorMessages } from './errorMessages/general';
import { ownerErrorMessages } from './errorMessages/owner';
import { scheduleErrorMessages } from './errorMessages/schedule';
import { shopErrorMessages } from './errorMessages/shop';

const errorMessages: ErrorMessages<ApiErrorCode> = {
  ...generalErrorMessages,
  ...bookingErrorMessages,
  ...accountErrorMessages,
  ...chatErrorMessages,
  ...communityErrorMessages,
  ...deskErrorMessages,
  ...doorErrorMessages,
  ...ownerErrorMessages,
  ...scheduleErrorMessages,
  ...shopErrorMessages,
};

/** The text that the user reads for any rejected request. */
export function getErrorMessage(error: unknown): string {
  const { code, details } = toApiError(error);
  const message = errorMessages[code];
  return typeof message === 'string' ? message : message(details);
}
