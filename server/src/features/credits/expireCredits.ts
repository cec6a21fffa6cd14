import type { Dependencies } from '../../dependencies.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getEntitlements } from '../memberships/entitlements.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { changeGrantBalance } from './creditLedger.ts';

/** Writes the ledger rows for expired credits. Balances exclude them by date whether or not this has run. */
export async function expireCredits({ database, clock }: Dependencies): Promise<void> {
  const { now, today } = await getGymContext(database, clock);
  const holders = await database
    .selectFrom('creditGrants')
    .select('userId')
    .distinct()
    .where('remainingCount', '>', 0)
    .where('expiresOn', '<', today)
    .execute();

  for (const { userId } of holders) {
    await database.transaction().execute(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const { grants } = await getEntitlements(transaction, userId);
      for (const grant of grants.filter(({ expiresOn }) => expiresOn !== null && expiresOn < today)) {
        await changeGrantBalance(transaction, grant.id, -grant.remainingCount, {
          userId,
          reason: 'expiry',
          description: 'Unused credits expired',
          createdAt: now,
        });
      }
    });
  }
}
