import type { Database, Transaction } from '../../database/database.ts';

/** What the user wrote, liked, reported, follows and blocks, for their data export. */
export async function exportCommunityData(database: Database, userId: string): Promise<Record<string, object[]>> {
  const [posts, comments, likes, following, blockedMembers, reports] = await Promise.all([
    database
      .selectFrom('posts')
      .select(['id', 'text', 'achievementKind', 'achievementCount', 'createdAt'])
      .where('authorId', '=', userId)
      .where('deletedAt', 'is', null)
      .orderBy('sequenceNumber')
      .execute(),
    database
      .selectFrom('comments')
      .select(['postId', 'text', 'createdAt'])
      .where('authorId', '=', userId)
      .where('deletedAt', 'is', null)
      .orderBy('sequenceNumber')
      .execute(),
    database.selectFrom('likes').select('postId').where('userId', '=', userId).execute(),
    database
      .selectFrom('follows')
      .innerJoin('users', 'users.id', 'followeeId')
      .select(['firstName', 'lastName', 'isApproved', 'follows.createdAt'])
      .where('followerId', '=', userId)
      .execute(),
    database
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blockedId')
      .select(['firstName', 'lastName', 'blocks.createdAt'])
      .where('blockerId', '=', userId)
      .execute(),
    database.selectFrom('contentReports').select(['reason', 'createdAt']).where('reporterId', '=', userId).execute(),
  ]);
  return { posts, comments, likes, following, blockedMembers, reports };
}

/** The community part of account deletion. Posts and comments stay as "Former member" unless `isTextErased`. */
export async function eraseCommunityData(
  transaction: Transaction,
  userId: string,
  { isTextErased, now }: { isTextErased: boolean; now: Date },
): Promise<void> {
  await transaction.deleteFrom('moderationCases').where('authorId', '=', userId).execute();
  await transaction.deleteFrom('contentReports').where('reporterId', '=', userId).execute();
  await transaction.deleteFrom('likes').where('userId', '=', userId).execute();
  await transaction.deleteFrom('acknowledgedMilestones').where('userId', '=', userId).execute();
  await transaction
    .deleteFrom('follows')
    .where((eb) => eb('followerId', '=', userId).or('followeeId', '=', userId))
    .execute();
  await transaction
    .deleteFrom('blocks')
    .where((eb) => eb('blockerId', '=', userId).or('blockedId', '=', userId))
    .execute();

  // Hidden content goes in either case, since its moderation case is gone and nobody could restore it.
  await transaction
    .updateTable('posts')
    .set({ text: '', achievementKind: null, achievementCount: null, deletedAt: now })
    .where('authorId', '=', userId)
    .where('isNews', '=', false)
    .where((eb) => eb.or([eb.lit(isTextErased), eb('hiddenAt', 'is not', null), eb('text', '=', '')]))
    .execute();
  await transaction
    .updateTable('comments')
    .set({ text: '', deletedAt: now })
    .where('authorId', '=', userId)
    .where((eb) => eb.or([eb.lit(isTextErased), eb('hiddenAt', 'is not', null)]))
    .execute();
}
