import type { Database } from '../../database/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import { publishPostsChange } from './publishPostsChange.ts';

export async function setPostPinned(database: Database, postId: string, isPinned: boolean): Promise<void> {
  await database
    .updateTable('posts')
    .set({ isPinned })
    .where('id', '=', postId)
    .where('isNews', '=', true)
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('news post', postId));
  await publishPostsChange(database);
}
