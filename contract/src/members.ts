import { z } from 'zod';
import { pastBookingsPageSchema } from './bookings.ts';
import { createTextSchema, gymDateSchema, gymTimeSchema, idParamsSchema, idSchema, personSchema } from './common.ts';
import { creditLedgerPageSchema, membershipSummarySchema } from './memberships.ts';
import { orderSchema } from './orders.ts';
import { planningDateSchema } from './planning.ts';
import { roleSchema } from './roles.ts';
import { sessionSchema } from './sessions.ts';
import { emailSchema, personalDataSchema } from './users.ts';

const MAX_CREDIT_CHANGE = 999;
const MAX_FREEZE_DAYS = 366;
const MILLISECONDS_IN_DAY = 86_400_000;

export const memberSearchQuerySchema = z.object({ search: createTextSchema(100).min(1) });

const memberSearchResultSchema = personSchema.extend({
  memberNumber: z.string(),
  phone: z.string().nullable(),
  role: roleSchema,
  isSuspended: z.boolean(),
});
export type MemberSearchResult = z.infer<typeof memberSearchResultSchema>;

export const memberSearchResultsSchema = z.object({ members: z.array(memberSearchResultSchema) });

/** What staff enter about a member. Only the names are required. */
export const memberDataSchema = personalDataSchema.extend({
  phone: personalDataSchema.shape.phone.nullable(),
  birthDate: personalDataSchema.shape.birthDate.nullable(),
  email: emailSchema.nullable(),
});
export type MemberData = z.infer<typeof memberDataSchema>;

export const newMemberSchema = memberDataSchema.extend({ id: idSchema });

export const suspensionRequestSchema = z.object({ isSuspended: z.boolean() });

export const checkInRequestSchema = z.object({ id: idSchema });

export const creditAdjustmentSchema = z.object({
  id: idSchema,
  creditChange: z
    .int('Enter a whole number of credits')
    .refine(
      (change) => change !== 0 && Math.abs(change) <= MAX_CREDIT_CHANGE,
      `Enter between 1 and ${MAX_CREDIT_CHANGE} credits`,
    ),
  /** Last day of added credits; null for no expiry. */
  expiresOn: planningDateSchema.nullable(),
  /** Shown in the member's credit history. */
  description: createTextSchema(120).min(1, 'Say why'),
});
export type CreditAdjustment = z.infer<typeof creditAdjustmentSchema>;

/** Both dates are inclusive. */
export const freezeRequestSchema = z
  .object({ id: idSchema, startsOn: planningDateSchema, endsOn: planningDateSchema })
  .refine(({ startsOn, endsOn }) => endsOn >= startsOn, {
    path: ['endsOn'],
    message: 'Choose the first day or a later one',
  })
  .refine(({ startsOn, endsOn }) => Date.parse(endsOn) - Date.parse(startsOn) < MAX_FREEZE_DAYS * MILLISECONDS_IN_DAY, {
    path: ['endsOn'],
    message: 'Freeze for one year at most',
  });
export type Freeze = z.infer<typeof freezeRequestSchema>;

export const memberFreezeParamsSchema = idParamsSchema.extend({ freezeId: idSchema });
export const memberBookingParamsSchema = idParamsSchema.extend({ bookingId: idSchema });

const doorDenialSchema = z.object({
  id: idSchema,
  reason: z.enum(['expired', 'token_used', 'token_invalid', 'membership_inactive', 'gym_closed']),
  /** Null when the server refused before the phone reached a reader. */
  readerName: z.string().nullable(),
  occurredAt: gymTimeSchema,
});
export type DoorDenial = z.infer<typeof doorDenialSchema>;

export const memberDetailSchema = memberSearchResultSchema.extend({
  email: z.string().nullable(),
  birthDate: gymDateSchema.nullable(),
  /** Whether a sign-in is linked to the record. */
  isLinked: z.boolean(),
  /** Whether the requesting employee may edit and suspend this account. */
  canManageAccount: z.boolean(),
  membership: membershipSummarySchema,
  /** Running and future freezes, earliest first. */
  freezes: z.array(z.object({ id: idSchema, startsOn: gymDateSchema, endsOn: gymDateSchema })),
  lastVisitAt: gymTimeSchema.nullable(),
  upcomingSessions: z.array(sessionSchema),
  /** Each of the following holds the latest entries. */
  pastBookings: pastBookingsPageSchema,
  creditEntries: creditLedgerPageSchema,
  orders: z.array(orderSchema),
  doorDenials: z.array(doorDenialSchema),
});
export type MemberDetail = z.infer<typeof memberDetailSchema>;
