import type { shopErrorCodes } from '@gym/contract/errorCodes/shop';
import type { ErrorMessages } from '../apiError';

export const shopErrorMessages: ErrorMessages<(typeof shopErrorCodes)[number]> = {};
