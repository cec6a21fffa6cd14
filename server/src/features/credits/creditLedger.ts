import type { CreditLedgerEntry } from '@gym/contract/memberships';
import type { Transaction } from '../../database/database.ts';
import { ConflictError } from '../../http/errors.ts';
import { sumCredits, type CreditGrant } from '../memberships/entitlements.ts';

/** The ledger row that explains a change. Every function here requires the lock of `userId`. */
export interface CreditChangeCause {
  userId: string;
  reason: CreditLedgerEntry['reason'];
  /** Shown to the member. */
  description: string;
  bookingId?: string;
  createdAt: Date;
}

/** The only writer of `remainingCount`, which keeps each balance equal to its ledger. */
export async function changeGrantBalance(
  transaction: Transaction,
  grantId: string,
  creditChange: number,
  cause: CreditChangeCause,
): Promise<void> {
  await transaction
    .with('updatedGrant', (query) =>
      query
        .updateTable('creditGrants')
        .set((eb) => ({ remainingCount: eb('remainingCount', '+', creditChange) }))
        .where('id', '=', grantId),
    )
    .insertInto('creditLedgerEntries')
    .values({ ...cause, grantId, creditChange })
    .execute();
}

interface NewGrant {
  creditCount: number;
  expiresOn: string | null;
  orderItemId: string | null;
}

export async function grantCredits(
  transaction: Transaction,
  { creditCount, ...grant }: NewGrant,
  cause: CreditChangeCause,
): Promise<void> {
  const { id } = await transaction
    .insertInto('creditGrants')
    .values({ ...grant, userId: cause.userId, remainingCount: 0, createdAt: cause.createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await changeGrantBalance(transaction, id, creditCount, cause);
}

/** Takes `creditCount` from `grants` in their order. */
export async function spendCredits(
  transaction: Transaction,
  grants: CreditGrant[],
  creditCount: number,
  cause: CreditChangeCause,
): Promise<void> {
  const availableCount = sumCredits(grants);
  if (availableCount < creditCount) {
    throw new ConflictError(
      'insufficient_credits',
      `creditCount ${creditCount} exceeds availableCount ${availableCount} of user ${cause.userId}`,
      { availableCount },
    );
  }

  let outstandingCount = creditCount;
  for (const grant of grants) {
    const spentCount = Math.min(grant.remainingCount, outstandingCount);
    if (spentCount > 0) {
      await changeGrantBalance(transaction, grant.id, -spentCount, cause);
      outstandingCount -= spentCount;
    }
  }
}
