import type { Transaction } from '../../../database/database.ts';
import { overlapsAnyRange, type DateRange } from '../../../dateRange.ts';
import { addDaysToDate, countDaysBetween } from '../../../gymTime.ts';
import { getEntitlements } from '../../memberships/entitlements.ts';
import type { AccountPair } from './accountPair.ts';

/** The unused days of `period`, placed after `lastEndsOn`. */
function appendUnusedDays(period: DateRange, lastEndsOn: string, today: string): DateRange {
  const firstUnusedDate = period.startsOn > today ? period.startsOn : today;
  const startsOn = lastEndsOn < firstUnusedDate ? firstUnusedDate : addDaysToDate(lastEndsOn, 1);
  return { startsOn, endsOn: addDaysToDate(startsOn, countDaysBetween(firstUnusedDate, period.endsOn)) };
}

/** Periods may not overlap, so the source's unused days follow the target's last period, as a renewal would. */
export async function mergeMemberships(
  transaction: Transaction,
  { sourceId, targetId }: AccountPair,
  today: string,
): Promise<void> {
  const { periods, freezes } = await getEntitlements(transaction, targetId);
  const mergedPeriods: DateRange[] = [...periods];
  let lastEndsOn = periods.at(-1)?.endsOn ?? '';

  const sourcePeriods = await transaction
    .selectFrom('memberships')
    .select(['id', 'startsOn', 'endsOn'])
    .where('userId', '=', sourceId)
    .orderBy('startsOn')
    .execute();
  for (const period of sourcePeriods) {
    const isOverlapping = overlapsAnyRange(period, mergedPeriods);
    if (isOverlapping && period.endsOn < today) {
      // Used up; its order still records the purchase.
      await transaction.deleteFrom('memberships').where('id', '=', period.id).execute();
    } else {
      const { startsOn, endsOn } = isOverlapping ? appendUnusedDays(period, lastEndsOn, today) : period;
      await transaction
        .updateTable('memberships')
        .set({ userId: targetId, startsOn, endsOn })
        .where('id', '=', period.id)
        .execute();
      mergedPeriods.push({ startsOn, endsOn });
      lastEndsOn = endsOn > lastEndsOn ? endsOn : lastEndsOn;
    }
  }

  // A freeze has already added its days to a period, so dropping one costs the member nothing.
  const sourceFreezes = await transaction
    .selectFrom('membershipFreezes')
    .selectAll()
    .where('userId', '=', sourceId)
    .execute();
  for (const freeze of sourceFreezes.filter((range) => overlapsAnyRange(range, freezes))) {
    await transaction.deleteFrom('membershipFreezes').where('id', '=', freeze.id).execute();
  }
}
