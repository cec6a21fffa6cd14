import type { scheduleErrorCodes } from '@gym/contract/errorCodes/schedule';
import type { ErrorMessages } from '../apiError';

export const scheduleErrorMessages: ErrorMessages<(typeof scheduleErrorCodes)[number]> = {};
