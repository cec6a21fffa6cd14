import type { ActivationCode } from '@gym/contract/activation';
import type { Dependencies } from '../../dependencies.ts';
import { replaceActivationCode } from '../activation/activationCodes.ts';
import { isLinked } from '../activation/isLinked.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';

/** Creates an owner record without a name and resolves to its code. Until that is redeemed, another call replaces the code. */
export function createOwner({ database, clock }: Pick<Dependencies, 'database' | 'clock'>): Promise<ActivationCode> {
  return database.transaction().execute(async (transaction) => {
    const gym = await getGymContext(transaction, clock);
    const unclaimedOwner = await transaction
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'owner')
      .where('firstName', '=', '')
      .where('deletedAt', 'is', null)
      .where((eb) => eb.not(isLinked()))
      .forNoKeyUpdate()
      .executeTakeFirst();
    const owner =
      unclaimedOwner ??
      (await transaction
        .insertInto('users')
        .values({ role: 'owner', createdAt: gym.now })
        .returning('id')
        .executeTakeFirstOrThrow());

    await recordAuditEntry(transaction, {
      actorId: null,
      subjectUserId: owner.id,
      category: 'account',
      summary: 'Issued an activation code for an owner',
      createdAt: gym.now,
    });
    return replaceActivationCode(transaction, { userId: owner.id, purpose: 'firstLink', issuerId: null }, gym);
  });
}
