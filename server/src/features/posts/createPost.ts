import { hasRole } from '@gym/contract/roles';
import type { AchievementKind } from '@gym/contract/achievements';
import type { CreatePostRequest } from '@gym/contract/posts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { attachImages } from '../media/attachImages.ts';
import { assertCanPost } from '../moderation/assertCanPost.ts';
import { holdIfFlagged } from '../moderation/holdIfFlagged.ts';
import { acknowledgeMilestone } from '../profiles/milestones.ts';
import { lockActor } from '../users/lockUsers.ts';
import { publishPostsChange } from './publishPostsChange.ts';

async function claimAchievementCount(
  transaction: Transaction,
  gym: GymContext,
  userId: string,
  kind: AchievementKind | null,
): Promise<number | null> {
  if (kind !== 'classCount' && kind !== 'streak') {
    return null;
  }
  const count = await acknowledgeMilestone(transaction, gym, userId, kind);
  if (count === 0) {
    throw new ConflictError('achievement_not_reached', `achievementKind ${kind} has a count of 0`, {
      field: 'achievementKind',
    });
  }
  return count;
}

/** Repeating a request's id creates nothing. News starts out pinned. */
export async function createPost(
  { database, clock }: Dependencies,
  author: Actor,
  { imageIds, ...post }: CreatePostRequest,
): Promise<void> {
  if (post.isNews && !hasRole(author.role, 'staff')) {
    throw new ForbiddenError('forbidden', `isNews requires the role staff, not ${author.role}`);
  }
  const gym = await getGymContext(database, clock);

  await database.transaction().execute(async (transaction) => {
    await lockActor(transaction, author.id);
    const existingPost = await transaction
      .selectFrom('posts')
      .select('id')
      .where('id', '=', post.id)
      .where('authorId', '=', author.id)
      .executeTakeFirst();
    if (existingPost) {
      return;
    }
    await assertCanPost(transaction, author.id);

    const achievementCount = await claimAchievementCount(transaction, gym, author.id, post.achievementKind);
    await transaction
      .insertInto('posts')
      .values({ ...post, authorId: author.id, achievementCount, isPinned: post.isNews, createdAt: gym.now })
      .execute();
    if (imageIds.length > 0) {
      await attachImages(transaction, imageIds, { uploaderId: author.id, purpose: 'post' });
      await transaction
        .insertInto('postImages')
        .values(imageIds.map((imageId, position) => ({ postId: post.id, imageId, position })))
        .execute();
    }
    await holdIfFlagged(
      transaction,
      { targetKind: 'post', targetId: post.id, authorId: author.id, text: post.text },
      gym.now,
    );
    if (post.isNews) {
      await publishPostsChange(transaction);
    }
  });
}
