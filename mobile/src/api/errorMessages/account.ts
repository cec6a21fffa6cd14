import type { accountErrorCodes } from '@gym/contract/errorCodes/account';
import type { ErrorMessages } from '../apiError';

export const accountErrorMessages: ErrorMessages<(typeof accountErrorCodes)[number]> = {
  last_owner_undeletable: 'The gym needs an owner. Make someone else an owner under Gym set-up, Team, first.',
};
