import type { Page } from '@gym/contract/common';
import type { Comment, CreateCommentRequest } from '@gym/contract/posts';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { getGymSettings } from '../gym/gymQueries.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';
import { assertCanPost } from '../moderation/assertCanPost.ts';
import { holdIfFlagged } from '../moderation/holdIfFlagged.ts';
import { deleteModerationCase } from '../moderation/moderationCases.ts';
import { buildMemberJson } from '../profiles/memberQueries.ts';
import { isCommentVisibleTo } from '../profiles/visibility.ts';
import { lockActor } from '../users/lockUsers.ts';
import { getVisiblePostRow } from './postQueries.ts';

/** Newest first, so that a new comment shows on the first page. */
export async function getCommentsPage(
  database: Database,
  viewer: Actor,
  postId: string,
  cursor?: string,
): Promise<Page<Comment>> {
  const [{ timeZone }] = await Promise.all([getGymSettings(database), getVisiblePostRow(database, viewer.id, postId)]);
  const rows = await database
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.id', 'text', 'hiddenAt', 'comments.createdAt', buildMemberJson(viewer).as('author')])
    .where('postId', '=', postId)
    .where(isCommentVisibleTo(viewer.id))
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`sequence_number < (select sequence_number from comments where id = ${cursor})`),
    )
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(
    rows.map(({ hiddenAt, createdAt, ...comment }) => ({
      ...comment,
      isHidden: hiddenAt !== null,
      createdAt: toGymTime(createdAt, timeZone),
    })),
  );
}

/** Repeating a request's id creates nothing. */
export function createComment(
  { database, clock }: Dependencies,
  authorId: string,
  comment: CreateCommentRequest & { postId: string },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockActor(transaction, authorId);
    const existingComment = await transaction
      .selectFrom('comments')
      .select('id')
      .where('id', '=', comment.id)
      .where('authorId', '=', authorId)
      .executeTakeFirst();
    if (existingComment) {
      return;
    }
    const post = await getVisiblePostRow(transaction, authorId, comment.postId);
    await assertCanPost(transaction, authorId);

    const now = clock.now();
    await transaction
      .insertInto('comments')
      .values({ ...comment, authorId, createdAt: now })
      .execute();
    await holdIfFlagged(
      transaction,
      { targetKind: 'comment', targetId: comment.id, authorId, text: comment.text },
      now,
    );
    await publishUserDataChange(transaction, [post.authorId], ['posts', 'comments']);
  });
}

export function deleteComment({ database, clock }: Dependencies, authorId: string, commentId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('comments')
      .select('id')
      .where('id', '=', commentId)
      .where('authorId', '=', authorId)
      .executeTakeFirstOrThrow(() => new NotFoundError('comment', commentId));
    await deleteModerationCase(transaction, { targetKind: 'comment', targetId: commentId });
    await transaction
      .updateTable('comments')
      .set({ text: '', deletedAt: clock.now() })
      .where('id', '=', commentId)
      .execute();
  });
}
