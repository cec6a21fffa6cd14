import { z } from 'zod';
import { accountErrorCodes } from './errorCodes/account.ts';
import { bookingErrorCodes } from './errorCodes/bookings.ts';
import { chatErrorCodes } from './errorCodes/chat.ts';
import { communityErrorCodes } from './errorCodes/community.ts';
import { deskErrorCodes } from './errorCodes/desk.ts';
import { doorErrorCodes } from './errorCodes/door.ts';
import { generalErrorCodes } from './errorCodes/general.ts';
import { ownerErrorCodes } from './errorCodes/owner.ts';
import { scheduleErrorCodes } from './errorCodes/schedule.ts';
import { shopErrorCodes } from './errorCodes/shop.ts';

export const errorCodeSchema = z.enum([
  ...generalErrorCodes,
  ...accountErrorCodes,
  ...bookingErrorCodes,
  ...chatErrorCodes,
  ...communityErrorCodes,
  ...deskErrorCodes,
  ...doorErrorCodes,
  ...ownerErrorCodes,
  ...scheduleErrorCodes,
  ...shopErrorCodes,
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

const errorDetailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** `message` is for developers. The app builds the user's text from `code` and `details`. */
export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  details: errorDetailsSchema,
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
