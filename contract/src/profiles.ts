import { z } from 'zod';
import { createPageSchema, createTextSchema, personSchema } from './common.ts';

const followStatusSchema = z.enum(['none', 'requested', 'following']);
export type FollowStatus = z.infer<typeof followStatusSchema>;

/** A person as the viewer sees them. A deleted account is named "Former member". */
export const memberSchema = personSchema.extend({
  isPrivate: z.boolean(),
  isFormerMember: z.boolean(),
  followStatus: followStatusSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const membersPageSchema = createPageSchema(memberSchema);
export const membersSchema = z.object({ members: z.array(memberSchema) });
export type Members = z.infer<typeof membersSchema>;

export const profileSchema = memberSchema.extend({
  isEmployee: z.boolean(),
  /** The viewer has blocked this member. */
  isBlocked: z.boolean(),
  /** The viewer may read the posts and follower lists. */
  isContentVisible: z.boolean(),
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  /** 0 on any profile but the viewer's own. */
  followRequestCount: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;

export const memberSearchQuerySchema = z.object({ name: createTextSchema(100).min(1) });

export const privacyRequestSchema = z.object({ isProfilePublic: z.boolean() });
export type PrivacyRequest = z.infer<typeof privacyRequestSchema>;
