import type { MembershipSummary } from '@gym/contract/memberships';
import { countDaysBetween } from '../../gymTime.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { findRangeOn, getGrantsValidOn, sumCredits, type Entitlements } from './entitlements.ts';

function getMembershipStatus(
  { periods, freezes }: Entitlements,
  { settings, today }: GymContext,
): MembershipSummary['status'] {
  const lastPeriod = periods.at(-1);
  if (!lastPeriod) {
    return 'none';
  }
  if (!findRangeOn(periods, today)) {
    return 'expired';
  }
  if (findRangeOn(freezes, today)) {
    return 'frozen';
  }
  return countDaysBetween(today, lastPeriod.endsOn) <= settings.expiringDays ? 'expiring' : 'active';
}

/** Derived from dates alone, so a late job never affects a member's rights. */
export function summarizeMembership(entitlements: Entitlements, gym: GymContext): MembershipSummary {
  const lastPeriod = entitlements.periods.at(-1);
  const currentPeriod = findRangeOn(entitlements.periods, gym.today);
  const grants = getGrantsValidOn(entitlements, gym.today);
  const nextExpiryDate = grants[0]?.expiresOn;

  return {
    status: getMembershipStatus(entitlements, gym),
    planName: (currentPeriod ?? lastPeriod)?.planName ?? null,
    hasUnlimitedClasses: currentPeriod?.hasUnlimitedClasses ?? false,
    endsOn: lastPeriod?.endsOn ?? null,
    frozenUntil: findRangeOn(entitlements.freezes, gym.today)?.endsOn ?? null,
    creditCount: sumCredits(grants),
    nextCreditExpiry: nextExpiryDate
      ? {
          expiresOn: nextExpiryDate,
          creditCount: sumCredits(grants.filter((grant) => grant.expiresOn === nextExpiryDate)),
        }
      : null,
  };
}
