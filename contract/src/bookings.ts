import { z } from 'zod';
import { createPageSchema, gymTimeSchema, idSchema } from './common.ts';
import { bookingSchema, classTypeSchema, sessionSchema } from './sessions.ts';

export const bookSessionRequestSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  /** When false, a full session is an error; a member is never waitlisted without choosing it. */
  isWaitlistAccepted: z.boolean(),
});
export type BookSessionRequest = z.infer<typeof bookSessionRequestSchema>;

export const cancelBookingRequestSchema = z.object({ isCreditLossAccepted: z.boolean() });

export const upcomingBookingsSchema = z.object({ sessions: z.array(sessionSchema) });

const pastBookingSchema = bookingSchema
  .pick({ id: true, status: true, creditCount: true, cancellationReason: true })
  .extend({ sessionId: idSchema, classType: classTypeSchema, trainerFirstName: z.string(), startsAt: gymTimeSchema });
export type PastBooking = z.infer<typeof pastBookingSchema>;

export const pastBookingsPageSchema = createPageSchema(pastBookingSchema);
