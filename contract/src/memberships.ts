import { z } from 'zod';
import { createPageSchema, gymDateSchema, gymTimeSchema, idSchema } from './common.ts';

export const membershipSummarySchema = z.object({
  status: z.enum(['active', 'expiring', 'expired', 'frozen', 'none']),
  planName: z.string().nullable(),
  hasUnlimitedClasses: z.boolean(),
  /** Inclusive last day, counting renewals that have not started yet. */
  endsOn: gymDateSchema.nullable(),
  frozenUntil: gymDateSchema.nullable(),
  creditCount: z.int(),
  nextCreditExpiry: z.object({ creditCount: z.int(), expiresOn: gymDateSchema }).nullable(),
});
export type MembershipSummary = z.infer<typeof membershipSummarySchema>;

const creditLedgerEntrySchema = z.object({
  id: idSchema,
  creditChange: z.int(),
  reason: z.enum(['purchase', 'import', 'adjustment', 'booking', 'cancellation', 'orderRefund', 'expiry']),
  description: z.string(),
  createdAt: gymTimeSchema,
});
export type CreditLedgerEntry = z.infer<typeof creditLedgerEntrySchema>;

export const creditLedgerPageSchema = createPageSchema(creditLedgerEntrySchema);
