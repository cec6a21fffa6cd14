import type { doorErrorCodes } from '@gym/contract/errorCodes/door';
import type { ErrorMessages } from '../apiError';

export const doorErrorMessages: ErrorMessages<(typeof doorErrorCodes)[number]> = {};
