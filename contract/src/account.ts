import { z } from 'zod';
import { idSchema } from './common.ts';
import { emailSchema, personalDataSchema } from './users.ts';

export const profileRequestSchema = personalDataSchema.extend({ email: emailSchema.nullable() });
export type ProfileRequest = z.infer<typeof profileRequestSchema>;

/** `imageId` is an upload of the user's, or null to remove the avatar. */
export const avatarRequestSchema = z.object({ imageId: idSchema.nullable() });

export const pickupCountSchema = z.object({ pickupCount: z.int() });

/** One key per kind of record. docs/privacy.md lists them. */
export const accountExportSchema = z.record(z.string(), z.unknown());
export type AccountExport = z.infer<typeof accountExportSchema>;

export const deletionRequestSchema = z.object({ isPostTextErased: z.boolean() });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
