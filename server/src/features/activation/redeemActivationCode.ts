import type { CurrentUser } from '@gym/contract/users';
import type { Transaction } from '../../database/database.ts';
import type { ActivationPurpose } from '../../database/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError, ConflictError, ForbiddenError, UnauthenticatedError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { deleteIdentities } from '../account/deleteIdentities.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { signOutAllDevices } from '../auth/authSessions.ts';
import { enqueueEntitlementChecks } from '../bookings/cancelIneligibleBooking.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { lockOrdersOfUser } from '../orders/orderQueries.ts';
import { getCurrentUser } from '../users/getCurrentUser.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { hashActivationCode, revokeActivationCodes } from './activationCodes.ts';
import { RELINK_NOTICE, sendRelinkNoticeJob } from './activationJobs.ts';
import { limitActivationAttempts } from './limitActivationAttempts.ts';
import { mergeAccounts, type UserRow } from './merge/mergeAccounts.ts';

const AUDIT_SUMMARIES: Record<ActivationPurpose, string> = {
  firstLink: 'Linked a sign-in with an activation code',
  deviceMove: 'Added the sign-in of another phone',
  relink: 'Relinked the account and signed out every device',
};

/** One error for every cause, so that a response reveals nothing about other people's codes. */
function createInvalidCodeError(): BadRequestError {
  return new BadRequestError('activation_code_invalid', 'code is unknown, used or expired', { field: 'code' });
}

function getUser(transaction: Transaction, userId: string, createError: () => Error): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(createError);
}

function assertCanMerge(source: UserRow, target: UserRow, purpose: ActivationPurpose): void {
  if (source.suspendedAt) {
    throw new ForbiddenError('account_suspended', `user ${source.id} is suspended`);
  }
  if (source.id === target.id) {
    throw new ConflictError('activation_code_own', `code belongs to the signed-in user ${source.id}`, {
      field: 'code',
    });
  }
  // Otherwise a member who talks an employee into entering their code would gain that role.
  if (purpose === 'deviceMove' && source.role !== 'member') {
    throw new ConflictError(
      'activation_role_conflict',
      `user ${source.id} with role ${source.role} cannot redeem a deviceMove code`,
      { field: 'code' },
    );
  }
}

/** The old sign-ins go too: whoever holds a lost phone could otherwise sign in again. */
async function removeSignIns(
  dependencies: Dependencies,
  transaction: Transaction,
  { id: userId, email }: UserRow,
): Promise<void> {
  await signOutAllDevices(transaction, userId);
  await deleteIdentities(dependencies, transaction, userId);
  await createNotifications(dependencies, transaction, [
    { ...RELINK_NOTICE, userId, workflow: 'account-update', path: '/profile' },
  ]);
  await enqueueJobs(dependencies, transaction, sendRelinkNoticeJob, email ? [{ email }] : []);
}

/** Merges the actor's account into the code's record, and resolves to that record. The actor's tokens stay valid. */
export async function redeemActivationCode(
  dependencies: Dependencies,
  actor: Actor,
  codeText: string,
): Promise<CurrentUser> {
  const { database, clock } = dependencies;
  const codeHash = hashActivationCode(codeText);
  await limitActivationAttempts(dependencies, actor.id);

  return database.transaction().execute(async (transaction) => {
    const gym = await getGymContext(transaction, clock);
    const codeQuery = transaction
      .selectFrom('activationCodes')
      .selectAll()
      .where('codeHash', '=', codeHash)
      .where('expiresAt', '>', gym.now);
    await lockOrdersOfUser(transaction, actor.id);
    await lockUsers(transaction, [actor.id, (await codeQuery.executeTakeFirstOrThrow(createInvalidCodeError)).userId]);
    const code = await codeQuery.executeTakeFirstOrThrow(createInvalidCodeError);
    if (code.redeemerAuthSessionId === actor.authSessionId) {
      return getCurrentUser(transaction, clock, code.userId);
    }
    if (code.redeemerAuthSessionId) {
      throw createInvalidCodeError();
    }

    const source = await getUser(
      transaction,
      actor.id,
      () => new UnauthenticatedError(`user ${actor.id} was deleted or merged`),
    );
    const target = await getUser(transaction, code.userId, createInvalidCodeError);
    assertCanMerge(source, target, code.purpose);

    await transaction
      .updateTable('activationCodes')
      .set({ redeemerAuthSessionId: actor.authSessionId })
      .where('codeHash', '=', codeHash)
      .execute();
    await revokeActivationCodes(transaction, source.id);
    await revokeActivationCodes(transaction, target.id);
    await transaction.deleteFrom('activationAttempts').where('userId', '=', source.id).execute();
    if (code.purpose === 'relink') {
      await removeSignIns(dependencies, transaction, target);
    }
    await mergeAccounts(dependencies, transaction, source, target, gym);
    if (target.suspendedAt) {
      await enqueueEntitlementChecks(dependencies, transaction, target.id);
    }

    await recordAuditEntry(transaction, {
      actorId: code.purpose === 'relink' ? code.issuerId : target.id,
      subjectUserId: target.id,
      category: 'account',
      summary: AUDIT_SUMMARIES[code.purpose],
      createdAt: gym.now,
    });
    await publishLiveEvent(transaction, { type: 'accessChanged', userId: source.id });
    await publishUserDataChange(transaction, [target.id], ['me', 'sessions', 'bookings', 'credits', 'orders']);
    return getCurrentUser(transaction, clock, target.id);
  });
}
