import { z } from 'zod';
import { createTextSchema, gymTimeSchema, idSchema, personSchema } from './common.ts';
import { staffSessionSchema } from './schedule.ts';
import { bookingStatusSchema } from './sessions.ts';

const attendeeSchema = z.object({
  /** The booking's id. */
  id: idSchema,
  member: personSchema,
  status: bookingStatusSchema,
  enteredAt: gymTimeSchema.nullable(),
});
export type Attendee = z.infer<typeof attendeeSchema>;

export const attendanceSchema = z.object({
  session: staffSessionSchema,
  markingState: z.enum(['notOpen', 'open', 'closed', 'cancelled']),
  markingOpensAt: gymTimeSchema,
  markingClosesAt: gymTimeSchema,
  /** The members who hold a spot, by name. */
  attendees: z.array(attendeeSchema),
});
export type Attendance = z.infer<typeof attendanceSchema>;

export const markAttendanceRequestSchema = z.object({
  bookingIds: z.array(idSchema).min(1).max(500),
  isPresent: z.boolean(),
});
export type MarkAttendanceRequest = z.infer<typeof markAttendanceRequestSchema>;

export const addWalkInRequestSchema = z.object({ id: idSchema, userId: idSchema });
export type AddWalkInRequest = z.infer<typeof addWalkInRequestSchema>;

export const walkInSearchQuerySchema = z.object({ search: createTextSchema(100).min(1) });

/** Trainers see a name and a member number, and no contact details. */
export const walkInCandidatesSchema = z.object({ members: z.array(personSchema.extend({ memberNumber: z.string() })) });
export type WalkInCandidates = z.infer<typeof walkInCandidatesSchema>;
