export const doorErrorCodes = [
  'membership_inactive',
  'entry_frozen',
  'reception_check_in_required',
  'gym_closed',
] as const;
