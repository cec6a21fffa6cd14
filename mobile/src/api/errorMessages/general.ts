import type { generalErrorCodes } from '@gym/contract/errorCodes/general';
import type { ErrorMessages } from '../apiError';

export const generalErrorMessages: ErrorMessages<
  (typeof generalErrorCodes)[number] | 'offline' | 'timeout' | 'unreachable'
> = {
  offline: 'You are offline. Connect to the internet and try again.',
  timeout: 'The gym is taking too long to answer.',
  unreachable: 'We could not reach the gym.',
  invalid_request: 'Something you entered is not valid. Check it and try again.',
  payload_too_large: 'That is too large to send.',
  unauthenticated: 'Please sign in again.',
  forbidden: 'Your account is not allowed to do that.',
  not_found: 'This is no longer available.',
  id_conflict: 'That could not be saved. Go back and try again.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  internal_error: 'Something went wrong on our side.',
  service_unavailable: 'The service is unavailable right now.',
  invalid_identity_token: 'We could not confirm your sign-in.',
  onboarding_required: 'Finish setting up your account first.',
  account_suspended: 'Your account is suspended. Please contact reception.',
  below_minimum_age: ({ minimumAge }) => `You must be at least ${minimumAge} to join`,
  terms_outdated: 'The terms have just changed. Please read and accept them again.',
};
