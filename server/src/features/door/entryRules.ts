import { hasRole } from '@gym/contract/roles';
import { subMinutes } from 'date-fns/subMinutes';
import type { AccessDenialReason } from '../../database/schema.ts';
import { toGymTime } from '../../gymTime.ts';
import { ForbiddenError } from '../../http/errors.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { findRangeOn } from '../memberships/entitlements.ts';
import type { Closures, Entrant } from './entryQueries.ts';
import { findNextOpening, isGymOpen } from './openingHours.ts';

/** Returns why `entrant` may not enter now, or null. It runs when a token is issued and again when it is validated. */
export function findEntryRefusal(entrant: Entrant, gym: GymContext, closures: Closures): ForbiddenError | null {
  const { id, entitlements, nextClass } = entrant;
  const { settings, now, today } = gym;

  if (entrant.suspendedAt || entrant.deletedAt) {
    return new ForbiddenError('account_suspended', `user ${id} is suspended or deleted`);
  }
  if (hasRole(entrant.role, 'trainer')) {
    return null;
  }
  if (!isGymOpen(gym, closures)) {
    const opensAt = findNextOpening(gym, closures);
    const details = opensAt && { opensAt: toGymTime(opensAt, settings.timeZone) };
    return new ForbiddenError('gym_closed', `${now.toISOString()} is outside openingHours or in a closure`, details);
  }

  const freeze = findRangeOn(entitlements.freezes, today);
  if (freeze) {
    return new ForbiddenError('entry_frozen', `user ${id} is frozen on ${today}`, { frozenUntil: freeze.endsOn });
  }
  if (findRangeOn(entitlements.periods, today)) {
    return null;
  }

  const message = `user ${id} has no membership on ${today}`;
  if (nextClass) {
    const isAdmitted =
      settings.isBookingAccessEnabled && now >= subMinutes(nextClass.startsAt, settings.bookingAccessMinutes);
    return isAdmitted
      ? null
      : new ForbiddenError('reception_check_in_required', message, { className: nextClass.name });
  }
  const lastPeriod = entitlements.periods.findLast(({ endsOn }) => endsOn < today);
  return new ForbiddenError('membership_inactive', message, lastPeriod && { endedOn: lastPeriod.endsOn });
}

/** The reader's protocol has one reason for every refusal that concerns the member's account. */
export function toDenialReason(refusal: ForbiddenError): AccessDenialReason {
  return refusal.code === 'gym_closed' ? 'gym_closed' : 'membership_inactive';
}
