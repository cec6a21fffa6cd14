import type { CreditAdjustment } from '@gym/contract/members';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { grantCredits, spendCredits, type CreditChangeCause } from '../credits/creditLedger.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getEntitlements, getGrantsValidOn } from '../memberships/entitlements.ts';
import { lockMember, publishMemberChange } from './memberQueries.ts';

/** Adds a grant, or removes credits earliest expiry first. Repeating the request changes nothing. */
export function adjustCredits(
  { database, clock }: Dependencies,
  actorId: string,
  userId: string,
  adjustment: CreditAdjustment,
): Promise<void> {
  const { id, creditChange, expiresOn, description } = adjustment;

  return database.transaction().execute(async (transaction) => {
    await lockMember(transaction, userId);
    const existingAdjustment = await transaction
      .selectFrom('creditAdjustments')
      .select('id')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (existingAdjustment) {
      return;
    }

    const { now, today } = await getGymContext(transaction, clock);
    if (expiresOn !== null && expiresOn < today) {
      throw new BadRequestError('credit_expiry_in_past', `expiresOn ${expiresOn} is before today ${today}`, {
        field: 'expiresOn',
      });
    }
    await transaction.insertInto('creditAdjustments').values({ id, userId, creditChange, createdAt: now }).execute();

    const cause: CreditChangeCause = { userId, reason: 'adjustment', description, createdAt: now };
    if (creditChange > 0) {
      await grantCredits(transaction, { creditCount: creditChange, expiresOn, orderItemId: null }, cause);
    } else {
      const grants = getGrantsValidOn(await getEntitlements(transaction, userId), today);
      await spendCredits(transaction, grants, -creditChange, cause);
    }

    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: userId,
      category: 'credits',
      summary: `${creditChange > 0 ? 'Raised' : 'Lowered'} the credit balance by ${Math.abs(creditChange)}`,
      createdAt: now,
    });
    await publishMemberChange(transaction, userId);
  });
}
