import type { communityErrorCodes } from '@gym/contract/errorCodes/community';
import type { ErrorMessages } from '../apiError';

export const communityErrorMessages: ErrorMessages<(typeof communityErrorCodes)[number]> = {};
