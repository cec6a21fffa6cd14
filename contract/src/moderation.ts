import { z } from 'zod';
import { createPageSchema, gymTimeSchema, idSchema, pageQuerySchema, personSchema } from './common.ts';

const reportTargetKindSchema = z.enum(['post', 'comment', 'message', 'profile']);
export type ReportTargetKind = z.infer<typeof reportTargetKindSchema>;

/** Messages and profiles can be reported but not hidden. */
export function isHideableKind(targetKind: ReportTargetKind): boolean {
  return targetKind === 'post' || targetKind === 'comment';
}

export const reportReasonSchema = z.enum(['spam', 'harassment', 'inappropriate', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** The body of `POST /{posts,comments,messages,profiles}/:id/reports`. */
export const reportRequestSchema = z.object({ reason: reportReasonSchema });

const moderationStatusSchema = z.enum(['open', 'hidden', 'closed']);
export type ModerationStatus = z.infer<typeof moderationStatusSchema>;

const moderationCaseSchema = z.object({
  id: idSchema,
  targetKind: reportTargetKindSchema,
  status: moderationStatusSchema,
  author: personSchema,
  isAuthorSuspended: z.boolean(),
  text: z.string(),
  imageIds: z.array(idSchema),
  isFlaggedByFilter: z.boolean(),
  /** Members cannot see the post or comment. */
  isHidden: z.boolean(),
  /** One entry per unresolved report. */
  reasons: z.array(reportReasonSchema),
  createdAt: gymTimeSchema,
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const moderationCasesQuerySchema = pageQuerySchema.extend({ status: moderationStatusSchema });
export const moderationCasesPageSchema = createPageSchema(moderationCaseSchema);

/** `allow` restores a post or comment, and closes a case about a message or profile. */
export const moderationDecisionRequestSchema = z.object({ decision: z.enum(['hide', 'allow']) });
export type ModerationDecision = z.infer<typeof moderationDecisionRequestSchema>['decision'];

export const suspendedAuthorsPageSchema = createPageSchema(personSchema);
