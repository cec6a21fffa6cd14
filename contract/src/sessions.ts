import { z } from 'zod';
import { artworkNameSchema, gymDateSchema, gymTimeSchema, idSchema, personSchema } from './common.ts';

export const classTypeSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  artworkName: artworkNameSchema,
  imageId: idSchema.nullable(),
});

/** What the member can do with a session, or why they cannot book it. */
const availabilitySchema = z.enum([
  'bookable',
  'full',
  'booked',
  'waitlisted',
  'cancelled',
  'started',
  'ownClass',
  'notOpen',
  'closed',
  'overlap',
  'frozen',
  'noPlan',
]);
export type Availability = z.infer<typeof availabilitySchema>;

export const bookingStatusSchema = z.enum(['booked', 'waitlisted', 'cancelled', 'attended', 'noShow', 'expired']);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const bookingSchema = z.object({
  id: idSchema,
  status: bookingStatusSchema,
  waitlistPosition: z.int().nullable(),
  /** Credits charged and not refunded. */
  creditCount: z.int(),
  freeCancellationUntil: gymTimeSchema,
  cancellationReason: z.enum(['member', 'gym', 'ineligible']).nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** A session as one member sees it. */
export const sessionSchema = z.object({
  id: idSchema,
  classType: classTypeSchema,
  trainer: personSchema,
  roomName: z.string(),
  startsAt: gymTimeSchema,
  endsAt: gymTimeSchema,
  durationMinutes: z.int(),
  capacity: z.int(),
  bookedCount: z.int(),
  waitlistCount: z.int(),
  creditCost: z.int(),
  isCoveredByMembership: z.boolean(),
  bookingOpensAt: gymTimeSchema,
  bookingClosesAt: gymTimeSchema,
  freeCancellationUntil: gymTimeSchema,
  availability: availabilitySchema,
  overlappingClassName: z.string().nullable(),
  /** The member's latest booking of this session. */
  booking: bookingSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

export const timetableSchema = z.object({
  /** Consecutive dates from today, in whole weeks. */
  dates: z.array(gymDateSchema),
  sessions: z.array(sessionSchema),
});
export type Timetable = z.infer<typeof timetableSchema>;
