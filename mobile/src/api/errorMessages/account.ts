import type { accountErrorCodes } from '@gym/contract/errorCodes/account';
import type { ErrorMessages } from '../apiError';

export const accountErrorMessages: ErrorMessages<(typeof accountErrorCodes)[number]> = {};
