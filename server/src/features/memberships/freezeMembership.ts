import type { Freeze } from '@gym/contract/members';
import { sql } from 'kysely';
import { overlapsAnyRange } from '../../dateRange.ts';
import type { Dependencies } from '../../dependencies.ts';
import { countDaysBetween, formatDate } from '../../gymTime.ts';
import { BadRequestError, ConflictError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { enqueueEntitlementChecks } from '../bookings/cancelIneligibleBooking.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { lockMember, publishMemberChange } from '../members/memberQueries.ts';
import { findRangeOn, getEntitlements } from './entitlements.ts';

/** Moves the membership's end by the length of the freeze. Repeating the request changes nothing. */
export function freezeMembership(
  dependencies: Dependencies,
  actorId: string,
  freeze: Freeze & { userId: string },
): Promise<void> {
  const { database, clock } = dependencies;
  const { id, userId, startsOn, endsOn } = freeze;

  return database.transaction().execute(async (transaction) => {
    await lockMember(transaction, userId);
    const existingFreeze = await transaction
      .selectFrom('membershipFreezes')
      .select('id')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (existingFreeze) {
      return;
    }

    const { now, today } = await getGymContext(transaction, clock);
    if (startsOn < today) {
      throw new BadRequestError('freeze_in_past', `startsOn ${startsOn} is before today ${today}`, {
        field: 'startsOn',
      });
    }
    const { periods, freezes } = await getEntitlements(transaction, userId);
    if (!findRangeOn(periods, startsOn)) {
      throw new ConflictError('freeze_outside_membership', `user ${userId} has no membership on startsOn ${startsOn}`, {
        field: 'startsOn',
      });
    }
    if (overlapsAnyRange(freeze, freezes)) {
      throw new ConflictError('freeze_overlap', `range ${startsOn} to ${endsOn} overlaps a freeze of user ${userId}`);
    }

    const dayCount = countDaysBetween(startsOn, endsOn) + 1;
    await transaction.insertInto('membershipFreezes').values(freeze).execute();
    // The period that contains startsOn grows; the periods after it move.
    await transaction
      .updateTable('memberships')
      .set({
        startsOn: sql`case when starts_on > ${startsOn} then starts_on + ${dayCount}::int else starts_on end`,
        endsOn: sql`ends_on + ${dayCount}::int`,
      })
      .where('userId', '=', userId)
      .where('endsOn', '>=', startsOn)
      .execute();

    await enqueueEntitlementChecks(dependencies, transaction, userId);
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: userId,
      category: 'membership',
      summary: `Froze the membership from ${formatDate(startsOn)} to ${formatDate(endsOn)}`,
      createdAt: now,
    });
    await publishMemberChange(transaction, userId);
  });
}
