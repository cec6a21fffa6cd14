import { z } from 'zod';
import { idSchema } from './common.ts';
import { personalDataSchema } from './users.ts';

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com';

export const profileRequestSchema = personalDataSchema.extend({
  email: z.email(EMAIL_MESSAGE).max(254, EMAIL_MESSAGE).nullable(),
});
export type ProfileRequest = z.infer<typeof profileRequestSchema>;

/** `imageId` is an upload of the user's, or null to remove the avatar. */
export const avatarRequestSchema = z.object({ imageId: idSchema.nullable() });

export const pickupCountSchema = z.object({ pickupCount: z.int() });

/** One key per kind of record. docs/privacy.md lists them. */
export const accountExportSchema = z.record(z.string(), z.unknown());
export type AccountExport = z.infer<typeof accountExportSchema>;

export const deletionRequestSchema = z.object({ isPostTextErased: z.boolean() });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
