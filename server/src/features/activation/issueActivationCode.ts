import type { ActivationCode } from '@gym/contract/activation';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { lockActor, lockUsers } from '../users/lockUsers.ts';
import { replaceActivationCode } from './activationCodes.ts';
import { isLinked } from './isLinked.ts';

/** A code with which the user adds the sign-in of another phone. */
export function issueOwnCode({ database, clock }: Dependencies, userId: string): Promise<ActivationCode> {
  return database.transaction().execute(async (transaction) => {
    await lockActor(transaction, userId);
    return replaceActivationCode(
      transaction,
      { userId, purpose: 'deviceMove', issuerId: userId },
      await getGymContext(transaction, clock),
    );
  });
}

interface MemberCodeRequest {
  userId: string;
  isRelinkAccepted: boolean;
}

/** Staff issue codes for members' records that were never linked. Any other record takes the owner. */
export function issueMemberCode(
  { database, clock }: Dependencies,
  actor: Actor,
  { userId, isRelinkAccepted }: MemberCodeRequest,
): Promise<ActivationCode> {
  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    const user = await transaction
      .selectFrom('users')
      .select((eb) => ['role', eb.parens(isLinked()).as('isLinked')])
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(() => new NotFoundError('user', userId));

    const isOwner = actor.role === 'owner';
    if (user.isLinked && !(isOwner && isRelinkAccepted)) {
      throw new ConflictError(
        'member_already_linked',
        `user ${userId} has a sign-in; relinking requires role owner and isRelinkAccepted`,
      );
    }
    if (user.role !== 'member' && !isOwner) {
      throw new ForbiddenError('forbidden', `a code for user ${userId} with role ${user.role} requires role owner`);
    }

    const gym = await getGymContext(transaction, clock);
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      subjectUserId: userId,
      category: 'account',
      summary: user.isLinked ? 'Issued a code to relink the account' : 'Issued an activation code',
      createdAt: gym.now,
    });
    return replaceActivationCode(
      transaction,
      { userId, purpose: user.isLinked ? 'relink' : 'firstLink', issuerId: actor.id },
      gym,
    );
  });
}
