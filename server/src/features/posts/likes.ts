import type { Database } from '../../database/database.ts';
import { lockActor } from '../users/lockUsers.ts';
import { getVisiblePostRow } from './postQueries.ts';

export function likePost(database: Database, userId: string, postId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockActor(transaction, userId);
    await getVisiblePostRow(transaction, userId, postId);
    await transaction
      .insertInto('likes')
      .values({ postId, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unlikePost(database: Database, userId: string, postId: string): Promise<void> {
  await database.deleteFrom('likes').where('postId', '=', postId).where('userId', '=', userId).execute();
}
