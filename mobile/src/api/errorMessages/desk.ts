import type { deskErrorCodes } from '@gym/contract/errorCodes/desk';
import type { ErrorMessages } from '../apiError';

export const deskErrorMessages: ErrorMessages<(typeof deskErrorCodes)[number]> = {};
