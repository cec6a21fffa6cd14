import type { chatErrorCodes } from '@gym/contract/errorCodes/chat';
import type { ErrorMessages } from '../apiError';

export const chatErrorMessages: ErrorMessages<(typeof chatErrorCodes)[number]> = {};
