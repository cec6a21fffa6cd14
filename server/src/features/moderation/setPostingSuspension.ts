import { hasRole } from '@gym/contract/roles';
import type { Dependencies } from '../../dependencies.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { publishModerationChange } from './moderationCases.ts';

const SUSPENDED_TEXT = {
  title: 'Your posting is paused',
  body: 'You cannot post or comment for now. Write to reception if you have questions.',
  path: '/chats/reception',
};
const RESTORED_TEXT = {
  title: 'You can post again',
  body: 'The gym has lifted the pause on your posts and comments.',
  path: '/feed',
};

/** Only an owner changes the suspension of a staff member or an owner. */
export function setPostingSuspension(
  dependencies: Dependencies,
  actor: Actor,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  const now = dependencies.clock.now();

  return dependencies.database.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select(['role', 'postingSuspendedAt'])
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new NotFoundError('user', userId));
    if (hasRole(user.role, 'staff') && actor.role !== 'owner') {
      throw new ForbiddenError('forbidden', `role ${actor.role} cannot change the posting of role ${user.role}`);
    }
    if ((user.postingSuspendedAt !== null) === isSuspended) {
      return;
    }

    await transaction
      .updateTable('users')
      .set({ postingSuspendedAt: isSuspended ? now : null })
      .where('id', '=', userId)
      .execute();
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      subjectUserId: userId,
      category: 'account',
      summary: isSuspended ? 'Suspended posting' : 'Allowed posting again',
      createdAt: now,
    });
    await createNotifications(dependencies, transaction, [
      { userId, workflow: 'account-update', ...(isSuspended ? SUSPENDED_TEXT : RESTORED_TEXT) },
    ]);
    await publishModerationChange(transaction);
  });
}
