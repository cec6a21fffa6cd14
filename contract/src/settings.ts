import { z } from 'zod';
import { createTextSchema } from './common.ts';
import { openingHoursSchema } from './gym.ts';

const MAX_TERMS_LENGTH = 30_000;

function createRangeSchema(minimum: number, maximum: number): z.ZodInt {
  const message = `Enter a whole number from ${minimum} to ${maximum}`;
  return z.int(message).min(minimum, message).max(maximum, message);
}

function createCoordinateSchema(limit: number): z.ZodNullable<z.ZodNumber> {
  const message = `Enter a number from -${limit} to ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message).nullable();
}

export const gymDetailsSchema = z.object({
  name: createTextSchema(60).min(1, "Enter the gym's name"),
  address: createTextSchema(200),
  phone: createTextSchema(30),
  email: createTextSchema(254).refine(
    (email) => email === '' || z.email().safeParse(email).success,
    'Enter an address such as hello@example.com',
  ),
  timeZone: z
    .string()
    .trim()
    .max(64)
    .regex(/^(UTC|[A-Za-z]+(\/[\w+-]+)+)$/, 'Enter a time zone such as Europe/Madrid'),
  latitude: createCoordinateSchema(90),
  longitude: createCoordinateSchema(180),
});

const weeklyHoursSchema = openingHoursSchema
  .max(7)
  .refine((days) => new Set(days.map((day) => day.weekday)).size === days.length, 'List each day once')
  .refine((days) => days.every((day) => day.opensAt < day.closesAt), 'Closing time must be after opening time');

export const numericRulesSchema = z.object({
  minimumAge: createRangeSchema(0, 99),
  bookingWindowDays: createRangeSchema(1, 56),
  bookingCloseMinutes: createRangeSchema(0, 720),
  freeCancellationMinutes: createRangeSchema(0, 10_080),
  latePromotionHours: createRangeSchema(0, 168),
  noShowMinutes: createRangeSchema(0, 1440),
  attendanceCorrectionHours: createRangeSchema(1, 720),
  expiringDays: createRangeSchema(1, 60),
  refundedCreditDays: createRangeSchema(0, 365),
  accessTokenSeconds: createRangeSchema(10, 300),
  minimumReaderRssi: createRangeSchema(-100, -30),
  bookingAccessMinutes: createRangeSchema(0, 240),
  clockInEarlyMinutes: createRangeSchema(0, 240),
  clockInRadiusMeters: createRangeSchema(20, 5000),
  missedShiftMinutes: createRangeSchema(5, 720),
  rescheduleHours: createRangeSchema(0, 336),
  withdrawalDays: createRangeSchema(0, 365),
  reportThreshold: createRangeSchema(1, 100),
});
export type NumericRuleName = keyof z.infer<typeof numericRulesSchema>;

export const settingsSchema = z.object({
  ...gymDetailsSchema.shape,
  ...numericRulesSchema.shape,
  openingHours: weeklyHoursSchema,
  isBookingAccessEnabled: z.boolean(),
  minimumAppVersion: z
    .string()
    .trim()
    .regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'Enter a version such as 1.2.0'),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsUpdateSchema = settingsSchema.partial();
export type SettingsUpdate = z.infer<typeof settingsUpdateSchema>;

export const termsUpdateSchema = z.object({
  termsText: createTextSchema(MAX_TERMS_LENGTH).min(1, 'Enter the terms'),
  privacyText: createTextSchema(MAX_TERMS_LENGTH).min(1, 'Enter the privacy notice'),
});
export type TermsUpdate = z.infer<typeof termsUpdateSchema>;

/** What the set-up checklist shows. Counts leave out archived, revoked and deleted rows. */
export const setupProgressSchema = z.object({
  gymName: z.string(),
  hasDetails: z.boolean(),
  openDayCount: z.int(),
  termsVersion: z.int(),
  roomCount: z.int(),
  classTypeCount: z.int(),
  planCount: z.int(),
  employeeCount: z.int(),
  hasUpcomingSession: z.boolean(),
  readerCount: z.int(),
  memberCount: z.int(),
  hasImportedMembers: z.boolean(),
  hasInvitations: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;
