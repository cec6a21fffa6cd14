import type { ownerErrorCodes } from '@gym/contract/errorCodes/owner';
import type { ErrorMessages } from '../apiError';

export const ownerErrorMessages: ErrorMessages<(typeof ownerErrorCodes)[number]> = {};
