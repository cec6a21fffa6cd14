import type { Database } from '../../database/database.ts';
import { getVisiblePostRow } from './postQueries.ts';

export async function likePost(database: Database, userId: string, postId: string): Promise<void> {
  await getVisiblePostRow(database, userId, postId);
  await database
    .insertInto('likes')
    .values({ postId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unlikePost(database: Database, userId: string, postId: string): Promise<void> {
  await database.deleteFrom('likes').where('postId', '=', postId).where('userId', '=', userId).execute();
}
