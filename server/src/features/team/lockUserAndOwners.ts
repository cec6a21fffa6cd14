import type { Role } from '@gym/contract/roles';
import type { Transaction } from '../../database/database.ts';
import { NotFoundError } from '../../http/errors.ts';

interface LockedUser {
  role: Role;
  isDeleted: boolean;
  /** The user is an owner, and no other owner can use the app. */
  isLastOwner: boolean;
}

/** Locks every owner with the user, so that two owners cannot both stop being one at once. */
export async function lockUserAndOwners(transaction: Transaction, userId: string): Promise<LockedUser> {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'role', 'deletedAt', 'onboardedAt', 'suspendedAt'])
    .where((eb) => eb('id', '=', userId).or('role', '=', 'owner'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const user = users.find(({ id }) => id === userId);
  if (!user) {
    throw new NotFoundError('user', userId);
  }

  const hasOtherOwner = users.some((other) => other !== user && other.onboardedAt && !other.suspendedAt);
  return { role: user.role, isDeleted: user.deletedAt !== null, isLastOwner: user.role === 'owner' && !hasOtherOwner };
}
