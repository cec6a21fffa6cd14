import { hasRole } from '@gym/contract/roles';
import type { Database } from '../../database/database.ts';
import type { Actor } from '../../http/server.ts';
import { isAvatarVisibleTo, isPostVisibleTo } from '../profiles/visibility.ts';

async function canViewAvatar(database: Database, viewer: Actor, imageId: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('avatarImageId', '=', imageId)
    .where(isAvatarVisibleTo(viewer))
    .executeTakeFirst();
  return user !== undefined;
}

async function canViewPostImage(database: Database, viewer: Actor, imageId: string): Promise<boolean> {
  const post = await database
    .selectFrom('postImages')
    .innerJoin('posts', 'posts.id', 'postImages.postId')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .leftJoin('moderationCases', 'moderationCases.targetId', 'posts.id')
    .select(['moderationCases.id as caseId', isPostVisibleTo(viewer.id).as('isVisible')])
    .where('imageId', '=', imageId)
    .executeTakeFirst();
  return post !== undefined && (post.isVisible || (post.caseId !== null && hasRole(viewer.role, 'staff')));
}

async function isReportedMessageImage(database: Database, imageId: string): Promise<boolean> {
  const moderationCase = await database
    .selectFrom('moderationCases')
    .select('id')
    .where('messageImageId', '=', imageId)
    .executeTakeFirst();
  return moderationCase !== undefined;
}

/** An image has the visibility of what it is attached to. Staff also see the images of reported content. */
export async function canViewImage(database: Database, viewer: Actor, imageId: string): Promise<boolean> {
  const image = await database.selectFrom('images').selectAll().where('id', '=', imageId).executeTakeFirst();
  if (!image) {
    return false;
  }

  const isStaff = hasRole(viewer.role, 'staff');
  const isUploader = image.uploaderId === viewer.id;
  const isRecipient = image.recipientId === viewer.id;
  switch (image.purpose) {
    case null:
      return isUploader;
    case 'artwork':
      return true;
    case 'avatar':
      return canViewAvatar(database, viewer, imageId);
    case 'post':
      return canViewPostImage(database, viewer, imageId);
    case 'receptionMessage':
      return isRecipient || isStaff;
    case 'directMessage':
      return isUploader || isRecipient || (isStaff && isReportedMessageImage(database, imageId));
  }
}
