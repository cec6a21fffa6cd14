import type { deskErrorCodes } from '@gym/contract/errorCodes/desk';
import type { ErrorMessages } from '../apiError';

export const deskErrorMessages: ErrorMessages<(typeof deskErrorCodes)[number]> = {
  employee_protected: 'You cannot change the account of a colleague with your role or a higher one.',
  member_is_suspended: 'This member is suspended. Reinstate them first.',
  freeze_in_past: 'A freeze starts today or later.',
  later_freeze_exists: 'Remove the later freeze first.',
  credit_expiry_in_past: 'Choose today or a later day.',
};
