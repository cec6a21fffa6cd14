import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { DateRange } from '../../dateRange.ts';
import { addDaysToDate, countDaysBetween } from '../../gymTime.ts';

function getLaterDate(date: string, otherDate: string): string {
  return date > otherDate ? date : otherDate;
}

function countOverlappingDays(range: DateRange, otherRange: DateRange): number {
  const endsOn = range.endsOn < otherRange.endsOn ? range.endsOn : otherRange.endsOn;
  return Math.max(0, countDaysBetween(getLaterDate(range.startsOn, otherRange.startsOn), endsOn) + 1);
}

function countUnfrozenDays(range: DateRange, freezes: DateRange[]): number {
  const frozenDayCount = freezes.reduce((dayCount, freeze) => dayCount + countOverlappingDays(range, freeze), 0);
  return countDaysBetween(range.startsOn, range.endsOn) + 1 - frozenDayCount;
}

/** The last day of a period from `startsOn` that has `dayCount` days outside `freezes`, which are in date order. */
function getEndDate(startsOn: string, dayCount: number, freezes: DateRange[]): string {
  let endsOn = addDaysToDate(startsOn, Math.max(dayCount, 1) - 1);
  for (const freeze of freezes) {
    if (dayCount > 0 && countOverlappingDays({ startsOn, endsOn }, freeze) > 0) {
      endsOn = addDaysToDate(endsOn, countDaysBetween(getLaterDate(startsOn, freeze.startsOn), freeze.endsOn) + 1);
    }
  }
  return endsOn;
}

/**
 * Takes back the days from `today` on that `orderItemIds` bought. Later periods move up, so that the periods stay
 * consecutive and each keeps its number of unfrozen days. The caller holds the user's lock.
 */
export async function revokeMemberships(
  transaction: Transaction,
  userId: string,
  orderItemIds: string[],
  today: string,
): Promise<void> {
  const periods = await transaction
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('endsOn', '>=', today)
    .orderBy('startsOn')
    .execute();
  const revokedPeriods = periods.filter(({ orderItemId }) => orderItemId && orderItemIds.includes(orderItemId));
  const [firstRevokedPeriod] = revokedPeriods;
  if (!firstRevokedPeriod) {
    return;
  }
  const freezes = await transaction
    .selectFrom('membershipFreezes')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('startsOn')
    .execute();

  let lastDate = addDaysToDate(getLaterDate(firstRevokedPeriod.startsOn, today), -1);
  for (const period of periods.slice(periods.indexOf(firstRevokedPeriod))) {
    const periodUpdate = transaction.updateTable('memberships').where('id', '=', period.id);
    if (!revokedPeriods.includes(period)) {
      const startsOn = addDaysToDate(lastDate, 1);
      lastDate = getEndDate(startsOn, countUnfrozenDays(period, freezes), freezes);
      // A freeze can push this period's end into the next one, which has not moved yet.
      await sql`set constraints all deferred`.execute(transaction);
      await periodUpdate.set({ startsOn, endsOn: lastDate }).execute();
    } else if (period.startsOn < today) {
      await periodUpdate.set({ endsOn: lastDate }).execute();
    } else {
      await transaction.deleteFrom('memberships').where('id', '=', period.id).execute();
    }
  }

  // A freeze beyond the last day would block days of the next purchase without extending it.
  await transaction
    .deleteFrom('membershipFreezes')
    .where('userId', '=', userId)
    .where('startsOn', '>', lastDate)
    .execute();
  await transaction
    .updateTable('membershipFreezes')
    .set({ endsOn: lastDate })
    .where('userId', '=', userId)
    .where('endsOn', '>', lastDate)
    .execute();
}
