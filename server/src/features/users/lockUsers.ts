import type { Transaction } from '../../database/database.ts';
import { ForbiddenError, UnauthenticatedError } from '../../http/errors.ts';

interface LockedUser {
  id: string;
  deletedAt: Date | null;
  suspendedAt: Date | null;
}

/**
 * Serializes changes to the users' data. Lock order: the session or order first, then all affected users in one call.
 * Never lock a session afterwards. Resolves to the users' state after any wait.
 */
export async function lockUsers(transaction: Transaction, userIds: string[]): Promise<LockedUser[]> {
  if (userIds.length === 0) {
    return [];
  }
  return transaction
    .selectFrom('users')
    .select(['id', 'deletedAt', 'suspendedAt'])
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** `lockUsers` for a request that stores its actor's data. Refuses an actor who was deleted, merged or suspended after authentication. */
export async function lockActor(
  transaction: Transaction,
  actorId: string,
  otherUserIds: string[] = [],
): Promise<LockedUser[]> {
  const users = await lockUsers(transaction, [actorId, ...otherUserIds]);
  const actor = users.find(({ id }) => id === actorId);
  if (!actor || actor.deletedAt) {
    throw new UnauthenticatedError(`user ${actorId} was deleted or merged`);
  }
  if (actor.suspendedAt) {
    throw new ForbiddenError('account_suspended', `user ${actorId} is suspended`);
  }
  return users;
}
