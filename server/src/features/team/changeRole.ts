import type { Role } from '@gym/contract/roles';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { revokeActivationCodes } from '../activation/activationCodes.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';

export function changeRole(
  { database, clock }: Dependencies,
  actorId: string,
  userId: string,
  role: Role,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // Locks every owner, so that two owners cannot demote each other at once.
    const lockedUsers = await transaction
      .selectFrom('users')
      .select(['id', 'role', 'onboardedAt', 'suspendedAt'])
      .where((eb) => eb('id', '=', userId).or('role', '=', 'owner'))
      .where('deletedAt', 'is', null)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const user = lockedUsers.find(({ id }) => id === userId);
    if (!user) {
      throw new NotFoundError('user', userId);
    }
    if (user.role === role) {
      return;
    }
    if (
      user.role === 'owner' &&
      !lockedUsers.some((other) => other !== user && other.onboardedAt && !other.suspendedAt)
    ) {
      throw new ConflictError('team_needs_owner', `user ${userId} is the last owner who can sign in`);
    }

    await transaction.updateTable('users').set({ role }).where('id', '=', userId).execute();
    // Staff may have seen a code for the record while it was a member's.
    await revokeActivationCodes(transaction, userId);
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: userId,
      category: 'account',
      summary: `Changed the role from ${user.role} to ${role}`,
      createdAt: clock.now(),
    });
    await publishUserDataChange(transaction, [user.id], ['me']);
    await publishLiveEvent(transaction, { type: 'accessChanged', userId: user.id });
    await publishLiveEvent(transaction, {
      type: 'dataChanged',
      topics: ['team', 'members', 'schedule'],
      audience: 'staff',
    });
  });
}
