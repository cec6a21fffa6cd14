import { z } from 'zod';
import { gymDateSchema, personSchema } from './common.ts';

const MAX_PERIOD_DAY_COUNT = 366;
const MILLISECONDS_PER_DAY = 86_400_000;

/** How far ahead a membership counts as about to end. */
export const ENDING_MEMBERSHIP_DAYS = 14;

const periodDateSchema = gymDateSchema.regex(/^2\d{3}-/, 'Expected a year from 2000 to 2999');

/** Gym-local dates, both inclusive. */
export const reportPeriodSchema = z
  .object({ startsOn: periodDateSchema, endsOn: periodDateSchema })
  .refine(
    ({ startsOn, endsOn }) =>
      startsOn <= endsOn && Date.parse(endsOn) - Date.parse(startsOn) < MAX_PERIOD_DAY_COUNT * MILLISECONDS_PER_DAY,
    { path: ['endsOn'], message: `Expected a period of 1 to ${MAX_PERIOD_DAY_COUNT} days` },
  );
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

export const reportSchema = z.object({
  sales: z.object({
    orderCount: z.int(),
    paidCents: z.int(),
    refundedCents: z.int(),
    /** Every day of the period. */
    days: z.array(z.object({ date: gymDateSchema, netCents: z.int() })),
    bestSellers: z.array(z.object({ name: z.string(), quantity: z.int(), totalCents: z.int() })),
  }),
  classes: z.array(
    z.object({
      id: z.uuid(),
      name: z.string(),
      sessionCount: z.int(),
      spotCount: z.int(),
      bookedCount: z.int(),
      attendedCount: z.int(),
      noShowCount: z.int(),
    }),
  ),
  /** All 24 hours of the day. */
  visits: z.array(z.object({ hour: z.int(), visitCount: z.int() })),
  /** Independent of the period. `members` holds the first to end. */
  endingMemberships: z.object({
    totalCount: z.int(),
    members: z.array(personSchema.extend({ planName: z.string(), endsOn: gymDateSchema })),
  }),
  employeeHours: z.array(
    personSchema.extend({ shiftCount: z.int(), workedMinutes: z.int(), missedShiftCount: z.int() }),
  ),
});
export type Report = z.infer<typeof reportSchema>;

export const exportNameSchema = z.enum(['payments', 'items-sold', 'classes', 'visits', 'ending-memberships', 'shifts']);
export type ExportName = z.infer<typeof exportNameSchema>;

export const exportParamsSchema = z.object({ name: exportNameSchema });

/** Sent as JSON, because decoding a text response strips the byte order mark that Excel needs. */
export const csvFileSchema = z.object({ fileName: z.string(), text: z.string() });
export type CsvFile = z.infer<typeof csvFileSchema>;
