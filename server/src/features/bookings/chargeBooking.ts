import type { Transaction } from '../../database/database.ts';
import { formatDayAndTime, toGymDate } from '../../gymTime.ts';
import { spendCredits } from '../credits/creditLedger.ts';
import type { GymContext, GymSettings } from '../gym/gymQueries.ts';
import { getGrantsValidOn, hasUnlimitedClassesOn } from '../memberships/entitlements.ts';
import type { Booker, ScheduledSession } from './bookingRules.ts';

/** For notifications and ledger rows: `Yoga, Mon 11 Jan at 19:00`. */
export function describeSession(
  session: Pick<ScheduledSession, 'className' | 'startsAt'>,
  settings: GymSettings,
): string {
  return `${session.className}, ${formatDayAndTime(session.startsAt, settings.timeZone)}`;
}

/** The booking columns that record how a spot is paid. Unlimited classes are used before credits. */
export function getBookingPrice(
  session: ScheduledSession,
  booker: Booker,
  settings: GymSettings,
): { isCoveredByMembership: boolean; creditCount: number } {
  const isCoveredByMembership = hasUnlimitedClassesOn(
    booker.entitlements,
    toGymDate(session.startsAt, settings.timeZone),
  );
  return { isCoveredByMembership, creditCount: isCoveredByMembership ? 0 : session.creditCost };
}

/** Spends the booking's `creditCount`, earliest expiry first. */
export function chargeBooking(
  transaction: Transaction,
  booking: { id: string; creditCount: number },
  session: ScheduledSession,
  booker: Booker,
  { settings, now }: GymContext,
): Promise<void> {
  const grants = getGrantsValidOn(booker.entitlements, toGymDate(session.startsAt, settings.timeZone));
  return spendCredits(transaction, grants, booking.creditCount, {
    userId: booker.userId,
    reason: 'booking',
    description: describeSession(session, settings),
    bookingId: booking.id,
    createdAt: now,
  });
}
