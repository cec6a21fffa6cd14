import type { Transaction } from '../../database/database.ts';
import { addDaysToDate } from '../../gymTime.ts';
import { getEntitlements } from './entitlements.ts';

/** The period that a purchase adds: it ends on `max(today, currentEndsOn) + durationDays`. */
export function getRenewalPeriod(
  currentEndsOn: string | null,
  durationDays: number,
  today: string,
): { startsOn: string; endsOn: string } {
  if (currentEndsOn === null || currentEndsOn < today) {
    return { startsOn: today, endsOn: addDaysToDate(today, durationDays) };
  }
  return { startsOn: addDaysToDate(currentEndsOn, 1), endsOn: addDaysToDate(currentEndsOn, durationDays) };
}

interface Renewal {
  userId: string;
  planId: string;
  orderItemId: string | null;
  durationDays: number;
  hasUnlimitedClasses: boolean;
}

/** The caller holds the user's lock. */
export async function renewMembership(
  transaction: Transaction,
  { durationDays, ...membership }: Renewal,
  today: string,
): Promise<void> {
  const { periods } = await getEntitlements(transaction, membership.userId);
  const period = getRenewalPeriod(periods.at(-1)?.endsOn ?? null, durationDays, today);
  await transaction
    .insertInto('memberships')
    .values({ ...membership, ...period })
    .execute();
}
