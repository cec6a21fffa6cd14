export const deskErrorCodes = [
  'employee_protected',
  'member_is_suspended',
  'freeze_in_past',
  'later_freeze_exists',
  'credit_expiry_in_past',
] as const;
