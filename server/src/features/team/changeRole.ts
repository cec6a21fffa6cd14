import type { Role } from '@gym/contract/roles';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { revokeActivationCodes } from '../activation/activationCodes.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';
import { lockUserAndOwners } from './lockUserAndOwners.ts';

export function changeRole(
  { database, clock }: Dependencies,
  actorId: string,
  userId: string,
  role: Role,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUserAndOwners(transaction, userId);
    if (user.isDeleted) {
      throw new NotFoundError('user', userId);
    }
    if (user.role === role) {
      return;
    }
    if (user.isLastOwner) {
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
    await publishUserDataChange(transaction, [userId], ['me']);
    await publishLiveEvent(transaction, { type: 'accessChanged', userId });
    await publishLiveEvent(transaction, {
      type: 'dataChanged',
      topics: ['team', 'members', 'schedule'],
      audience: 'staff',
    });
  });
}
