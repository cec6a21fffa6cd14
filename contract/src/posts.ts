import { z } from 'zod';
import { achievementKindSchema, achievementSchema } from './achievements.ts';
import { createPageSchema, createTextSchema, gymTimeSchema, idSchema, personSchema } from './common.ts';
import { imageSchema } from './media.ts';
import { memberSchema } from './profiles.ts';

export const MAX_POST_LENGTH = 1000;
export const MAX_POST_IMAGE_COUNT = 4;
export const MAX_COMMENT_LENGTH = 300;

export const postSchema = z.object({
  id: idSchema,
  /** Null for news, which the gym signs. */
  author: memberSchema.nullable(),
  /** The author's full name, or the gym's name. */
  authorName: z.string(),
  text: z.string(),
  images: z.array(imageSchema),
  achievement: achievementSchema.nullable(),
  isPinned: z.boolean(),
  /** Only the author receives a hidden post. */
  isHidden: z.boolean(),
  isLiked: z.boolean(),
  likeCount: z.int(),
  commentCount: z.int(),
  createdAt: gymTimeSchema,
});
export type Post = z.infer<typeof postSchema>;

export const postsPageSchema = createPageSchema(postSchema);
export const postsSchema = z.object({ posts: z.array(postSchema) });
export type Posts = z.infer<typeof postsSchema>;

export const createPostRequestSchema = z
  .object({
    id: idSchema,
    text: createTextSchema(MAX_POST_LENGTH),
    imageIds: z
      .array(idSchema)
      .max(MAX_POST_IMAGE_COUNT)
      .refine((imageIds) => new Set(imageIds).size === imageIds.length, 'imageIds contains a duplicate'),
    achievementKind: achievementKindSchema.nullable(),
    isNews: z.boolean(),
  })
  .refine(({ text, imageIds, achievementKind }) => text !== '' || imageIds.length > 0 || achievementKind !== null, {
    path: ['text'],
    message: 'Write something or add a photo',
  });
export type CreatePostRequest = z.infer<typeof createPostRequestSchema>;

const commentSchema = z.object({
  id: idSchema,
  author: personSchema,
  text: z.string(),
  /** Only the author receives a hidden comment. */
  isHidden: z.boolean(),
  createdAt: gymTimeSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const commentsPageSchema = createPageSchema(commentSchema);

export const createCommentRequestSchema = z.object({
  id: idSchema,
  text: createTextSchema(MAX_COMMENT_LENGTH).min(1, 'Write a comment'),
});
export type CreateCommentRequest = z.infer<typeof createCommentRequestSchema>;
