import { z } from 'zod';
import { createTextSchema, gymTimeSchema, idSchema, personSchema } from './common.ts';
import { localTimeSchema, planningDateSchema } from './planning.ts';
import { staffSessionSchema } from './schedule.ts';

const EARTH_CIRCUMFERENCE_METERS = 40_075_000;

const shiftSchema = z.object({
  id: idSchema,
  employee: personSchema,
  status: z.enum(['planned', 'open', 'closed', 'missed']),
  plannedStartsAt: gymTimeSchema,
  plannedEndsAt: gymTimeSchema,
  clockInOpensAt: gymTimeSchema,
  clockInClosesAt: gymTimeSchema,
  clockedInAt: gymTimeSchema.nullable(),
  clockedOutAt: gymTimeSchema.nullable(),
  /** 0 unless the shift is closed. */
  workedMinutes: z.int(),
  isWeekly: z.boolean(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const monthQuerySchema = z.object({ month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/) });

/** The closed and missed shifts of one month, latest first. */
export const shiftHistorySchema = z.object({ shifts: z.array(shiftSchema), workedMinutes: z.int() });
export type ShiftHistory = z.infer<typeof shiftHistorySchema>;

export const workOverviewSchema = z.object({
  /** The open shift, then those from today on, in start order. */
  shifts: z.array(shiftSchema),
  /** The sessions that the employee teaches, from the oldest whose attendance can be corrected to a week ahead. */
  sessions: z.array(staffSessionSchema),
  history: shiftHistorySchema,
});
export type WorkOverview = z.infer<typeof workOverviewSchema>;

export const clockInRequestSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  /** The radius of uncertainty. Null when the phone reports none. */
  accuracyMeters: z.number().min(0).max(EARTH_CIRCUMFERENCE_METERS).nullable(),
});
export type ClockInRequest = z.infer<typeof clockInRequestSchema>;

/** An `endTime` before `startTime` is on the next day. */
export const shiftDetailsSchema = z
  .object({
    userId: z.uuid('Choose an employee').toLowerCase(),
    date: planningDateSchema,
    startTime: localTimeSchema,
    endTime: localTimeSchema,
  })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    error: 'Choose a time other than the start',
  });
export type ShiftDetails = z.infer<typeof shiftDetailsSchema>;

export const createShiftRequestSchema = shiftDetailsSchema.safeExtend({ id: idSchema, isWeekly: z.boolean() });
export type CreateShiftRequest = z.infer<typeof createShiftRequestSchema>;

/** A `clockOutTime` before `clockInTime` is on the next day; null leaves the shift open. */
export const correctShiftRequestSchema = z.object({
  id: idSchema,
  date: planningDateSchema,
  clockInTime: localTimeSchema,
  clockOutTime: localTimeSchema.nullable(),
  reason: createTextSchema(200).min(1, 'Enter a reason'),
});
export type CorrectShiftRequest = z.infer<typeof correctShiftRequestSchema>;

const shiftCorrectionSchema = z.object({
  id: idSchema,
  actor: personSchema,
  reason: z.string(),
  previousClockedInAt: gymTimeSchema.nullable(),
  previousClockedOutAt: gymTimeSchema.nullable(),
  createdAt: gymTimeSchema,
});

export const shiftRecordSchema = z.object({ shift: shiftSchema, corrections: z.array(shiftCorrectionSchema) });
export type ShiftRecord = z.infer<typeof shiftRecordSchema>;

export const shiftPlanSchema = z.object({ shifts: z.array(shiftSchema), shiftsToCorrect: z.array(shiftSchema) });
export type ShiftPlan = z.infer<typeof shiftPlanSchema>;
