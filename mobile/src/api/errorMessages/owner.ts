import type { ownerErrorCodes } from '@gym/contract/errorCodes/owner';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@gym/contract/imports';
import type { ErrorMessages } from '../apiError';

export const ownerErrorMessages: ErrorMessages<(typeof ownerErrorCodes)[number]> = {
  activation_code_invalid: 'That code is wrong, used or expired. Check it, or ask reception for a new one.',
  activation_code_own: 'That code is for the account you are using. Enter it on your other phone.',
  activation_attempts_exceeded: ({ minuteCount }) => `Too many tries. Wait ${minuteCount} min and try again.`,
  activation_role_conflict:
    'This account has a role at the gym. Get the code on this phone and enter it on the other one.',
  activation_booking_conflict: ({ className }) =>
    `Both accounts have a booking for the same ${className} class. Cancel one, then enter the code again.`,
  activation_shift_conflict: 'Both accounts are clocked in. Clock out of one, then enter the code again.',
  activation_appointment_conflict:
    'Both accounts give an appointment at the same time. Ask reception to cancel one, then enter the code again.',
  member_already_linked:
    'This member already signs in. They can get a code under Account, or the owner can relink them.',
  team_needs_owner: 'The gym needs an owner. Make someone else an owner first.',
  time_zone_unknown: 'Enter a time zone such as Europe/Madrid',
  import_too_large: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`,
  import_too_many_rows: `The file has more than ${MAX_IMPORT_ROWS} rows. Split it and import each part.`,
  import_not_utf8:
    'The file is not saved as UTF-8, so names with accents would be garbled. Open it in your spreadsheet and save it as "CSV UTF-8" or .xlsx.',
  import_unreadable:
    'The file is damaged, has a password, or is an older format. Open it in your spreadsheet and save it as .xlsx or "CSV UTF-8".',
  import_unclosed_quote: ({ row }) =>
    `Row ${row} has a quotation mark (") out of place. Correct it and choose the file again.`,
  import_empty: 'The file has no members in it.',
  import_names_unmapped: 'Choose the columns that hold the names.',
  import_date_order_required: 'Choose whether the day or the month comes first.',
};
