import type { Database } from '../../database/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { getVisiblePostRow } from '../posts/postQueries.ts';
import { getProfile } from '../profiles/getProfile.ts';
import { isCommentVisibleTo } from '../profiles/visibility.ts';
import type { ModeratedContent, ModerationTarget } from './moderationCases.ts';

// Each function rejects with a 404 unless the reporter can see the item.

export async function getReportablePost(
  database: Database,
  reporter: Actor,
  postId: string,
): Promise<ModeratedContent> {
  const { authorId, text } = await getVisiblePostRow(database, reporter.id, postId);
  return { targetKind: 'post', targetId: postId, authorId, text };
}

export async function getReportableComment(
  database: Database,
  reporter: Actor,
  commentId: string,
): Promise<ModeratedContent> {
  const { postId, authorId, text } = await database
    .selectFrom('comments')
    .select(['postId', 'authorId', 'text'])
    .where('id', '=', commentId)
    .where(isCommentVisibleTo(reporter.id))
    .executeTakeFirstOrThrow(() => new NotFoundError('comment', commentId));
  await getVisiblePostRow(database, reporter.id, postId);
  return { targetKind: 'comment', targetId: commentId, authorId, text };
}

export async function getReportableProfile(
  database: Database,
  reporter: Actor,
  userId: string,
): Promise<ModeratedContent> {
  const { id, isFormerMember } = await getProfile(database, reporter, userId);
  if (isFormerMember) {
    throw new NotFoundError('profile', userId);
  }
  return { targetKind: 'profile', targetId: id, authorId: id, text: '' };
}

export async function hasReported(
  database: Database,
  reporterId: string,
  { targetKind, targetId }: ModerationTarget,
): Promise<boolean> {
  const report = await database
    .selectFrom('contentReports')
    .innerJoin('moderationCases', 'moderationCases.id', 'caseId')
    .select('caseId')
    .where('targetId', '=', targetId)
    .where('targetKind', '=', targetKind)
    .where('reporterId', '=', reporterId)
    .executeTakeFirst();
  return report !== undefined;
}
