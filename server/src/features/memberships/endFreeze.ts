import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, countDaysBetween, formatDate } from '../../gymTime.ts';
import { ConflictError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { enqueueEntitlementChecks } from '../bookings/cancelIneligibleBooking.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { lockMember, publishMemberChange } from '../members/memberQueries.ts';

/** Cuts the inclusive range out of the user's membership periods, and moves the days after it back to close the gap. */
async function removeMembershipDays(
  transaction: Transaction,
  userId: string,
  firstDate: string,
  lastDate: string,
): Promise<void> {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  await transaction
    .deleteFrom('memberships')
    .where('userId', '=', userId)
    .where('startsOn', '>=', firstDate)
    .where('endsOn', '<=', lastDate)
    .execute();
  await transaction
    .updateTable('memberships')
    .set({
      startsOn: sql`least(starts_on, greatest(starts_on - ${dayCount}::int, ${firstDate}::date))`,
      endsOn: sql`greatest(ends_on - ${dayCount}::int, ${firstDate}::date - 1)`,
    })
    .where('userId', '=', userId)
    .where('endsOn', '>=', firstDate)
    .execute();
}

/**
 * Ends a running freeze as of today, or removes one that starts today or later. The membership loses the days that the
 * rest of the freeze had added. Repeating the request changes nothing.
 */
export function endFreeze(
  dependencies: Dependencies,
  actorId: string,
  userId: string,
  freezeId: string,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockMember(transaction, userId);
    const { now, today } = await getGymContext(transaction, dependencies.clock);
    const freezes = await transaction
      .selectFrom('membershipFreezes')
      .selectAll()
      .where('userId', '=', userId)
      .where('endsOn', '>=', today)
      .execute();
    const freeze = freezes.find(({ id }) => id === freezeId);
    if (!freeze) {
      return;
    }
    // A later freeze may lie in the days that this one added.
    if (freezes.some(({ startsOn }) => startsOn > freeze.startsOn)) {
      throw new ConflictError('later_freeze_exists', `user ${userId} has a freeze after freeze ${freezeId}`);
    }

    const firstUnfrozenDate = freeze.startsOn < today ? today : freeze.startsOn;
    if (firstUnfrozenDate === freeze.startsOn) {
      await transaction.deleteFrom('membershipFreezes').where('id', '=', freezeId).execute();
    } else {
      await transaction
        .updateTable('membershipFreezes')
        .set({ endsOn: addDaysToDate(today, -1) })
        .where('id', '=', freezeId)
        .execute();
    }
    await removeMembershipDays(transaction, userId, firstUnfrozenDate, freeze.endsOn);

    await enqueueEntitlementChecks(dependencies, transaction, userId);
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: userId,
      category: 'membership',
      summary: `Unfroze the membership from ${formatDate(firstUnfrozenDate)} to ${formatDate(freeze.endsOn)}`,
      createdAt: now,
    });
    await publishMemberChange(transaction, userId);
  });
}
