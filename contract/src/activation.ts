import { z } from 'zod';
import { gymTimeSchema } from './common.ts';

/** Crockford's base 32 has no I, L, O or U, which are easily misread. */
export const ACTIVATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ACTIVATION_CODE_LENGTH = 12;

/** Removes separators and corrects letter case and look-alike letters. */
export function normalizeActivationCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const activationRequestSchema = z.object({
  code: z
    .string()
    .max(64, `Enter the ${ACTIVATION_CODE_LENGTH} letters and digits of your code`)
    .refine(
      (code) => normalizeActivationCode(code).length === ACTIVATION_CODE_LENGTH,
      `Enter the ${ACTIVATION_CODE_LENGTH} letters and digits of your code`,
    ),
});
export type ActivationRequest = z.infer<typeof activationRequestSchema>;

export const memberCodeRequestSchema = z.object({
  /** Required, from the owner, for a record that already has a sign-in. */
  isRelinkAccepted: z.boolean(),
});

/** `code` is grouped for reading: `7KQ2-M9XD-04TB`. */
export const activationCodeSchema = z.object({ code: z.string(), expiresAt: gymTimeSchema });
export type ActivationCode = z.infer<typeof activationCodeSchema>;

/** Counts of members' records. All but `linkedCount` are of records without a sign-in. */
export const invitationSummarySchema = z.object({
  linkedCount: z.int(),
  invitableCount: z.int(),
  queuedCount: z.int(),
  sentCount: z.int(),
  withoutEmailCount: z.int(),
});
export type InvitationSummary = z.infer<typeof invitationSummarySchema>;
