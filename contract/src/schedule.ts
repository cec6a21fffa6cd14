import { z } from 'zod';
import { createTextSchema, gymDateSchema, idSchema } from './common.ts';
import { capacitySchema } from './facilities.ts';
import { localTimeSchema, planningDateSchema, seriesScopeSchema } from './planning.ts';
import { sessionSchema } from './sessions.ts';

/** A session as employees see it. */
export const staffSessionSchema = sessionSchema
  .pick({
    id: true,
    classType: true,
    trainer: true,
    roomName: true,
    startsAt: true,
    endsAt: true,
    durationMinutes: true,
    capacity: true,
    bookedCount: true,
    waitlistCount: true,
    creditCost: true,
  })
  .extend({
    roomId: idSchema,
    status: z.enum(['scheduled', 'cancelled', 'done']),
    /** Members with a spot who entered the building shortly before or during the session. */
    enteredCount: z.int(),
    isWeekly: z.boolean(),
    version: z.int(),
  });
export type StaffSession = z.infer<typeof staffSessionSchema>;

export const sessionDetailsSchema = z.object({
  classTypeId: z.uuid('Choose a class').toLowerCase(),
  trainerId: z.uuid('Choose a trainer').toLowerCase(),
  roomId: z.uuid('Choose a room').toLowerCase(),
  date: planningDateSchema,
  startTime: localTimeSchema,
  durationMinutes: z.int('Enter a whole number').min(5, 'Enter at least 5').max(480, 'Enter at most 480'),
  capacity: capacitySchema,
  creditCost: z.int('Enter a whole number').min(0, 'Enter 0 or more').max(100, 'Enter at most 100'),
});
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;

export const createSessionRequestSchema = sessionDetailsSchema.extend({
  id: idSchema,
  isWeekly: z.boolean(),
  /** Sends every member one `new-class` notification. */
  isAnnounced: z.boolean(),
});
export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export const updateSessionRequestSchema = sessionDetailsSchema.extend({
  ...seriesScopeSchema.shape,
  /** The version that the editor loaded. */
  version: z.int32(),
});
export type UpdateSessionRequest = z.infer<typeof updateSessionRequestSchema>;

/** What a change would do. Each member is counted once, however many of their bookings it affects. */
export const impactSchema = z.object({ sessionCount: z.int(), notifiedCount: z.int(), refundedCount: z.int() });
export type Impact = z.infer<typeof impactSchema>;

const closureSchema = z.object({ id: idSchema, startsOn: gymDateSchema, endsOn: gymDateSchema, reason: z.string() });
export type Closure = z.infer<typeof closureSchema>;

export const closuresSchema = z.object({ closures: z.array(closureSchema) });

export const closureDetailsSchema = z
  .object({
    startsOn: planningDateSchema,
    endsOn: planningDateSchema,
    reason: createTextSchema(80).min(1, 'Enter a reason'),
  })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
    path: ['endsOn'],
    error: 'The last day cannot be before the first',
  });
export type ClosureDetails = z.infer<typeof closureDetailsSchema>;

export const scheduleDaySchema = closuresSchema.extend({ sessions: z.array(staffSessionSchema) });
export type ScheduleDay = z.infer<typeof scheduleDaySchema>;
