import { hasRole } from '@gym/contract/roles';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { deleteImages } from '../media/deleteImages.ts';
import { deleteModerationCase } from '../moderation/moderationCases.ts';

/** Erases the post with its photos, likes and comments. Its author may do so, and any staff member for news. */
export function deletePost(dependencies: Dependencies, actor: Actor, postId: string): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const post = await transaction
      .selectFrom('posts')
      .select(['authorId', 'isNews'])
      .where('id', '=', postId)
      .executeTakeFirst();
    const isAllowed = post?.authorId === actor.id || (post?.isNews && hasRole(actor.role, 'staff'));
    if (!isAllowed) {
      throw new NotFoundError('post', postId);
    }

    await deleteModerationCase(transaction, { targetKind: 'post', targetId: postId });
    await transaction
      .updateTable('posts')
      .set({
        text: '',
        achievementKind: null,
        achievementCount: null,
        isPinned: false,
        deletedAt: dependencies.clock.now(),
      })
      .where('id', '=', postId)
      .execute();
    await transaction.deleteFrom('likes').where('postId', '=', postId).execute();
    await transaction.deleteFrom('comments').where('postId', '=', postId).execute();
    const images = await transaction.selectFrom('postImages').select('imageId').where('postId', '=', postId).execute();
    await deleteImages(
      dependencies,
      transaction,
      images.map((image) => image.imageId),
    );
  });
}
