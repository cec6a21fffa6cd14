import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toGymDate } from '../../gymTime.ts';
import { enqueueJobs, type Job } from '../../jobs/job.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getEntitlements, hasUnlimitedClassesOn } from '../memberships/entitlements.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { lockBookingForCancellation, OPEN_STATUSES, type BookingRow } from './bookingQueries.ts';
import { describeSession } from './chargeBooking.ts';
import { markBookingCancelled } from './markBookingCancelled.ts';
import { promoteWaitlist } from './promoteWaitlist.ts';

async function isStillPaid(transaction: Transaction, booking: BookingRow, classDate: string): Promise<boolean> {
  if (booking.isCoveredByMembership) {
    return hasUnlimitedClassesOn(await getEntitlements(transaction, booking.userId), classDate);
  }
  const revokedCharge = await transaction
    .selectFrom('creditLedgerEntries')
    .innerJoin('creditGrants', 'creditGrants.id', 'creditLedgerEntries.grantId')
    .select('grantId')
    .where('bookingId', '=', booking.id)
    .where('revokedAt', 'is not', null)
    .executeTakeFirst();
  return !revokedCharge;
}

/** Cancels a future booking whose user is deleted or suspended, or whose membership or credits were taken back. */
export const cancelIneligibleBookingJob: Job<{ bookingId: string }> = {
  name: 'cancel-ineligible-booking',
  run(dependencies, { bookingId }) {
    return dependencies.database.transaction().execute(async (transaction) => {
      const { booking, session } = await lockBookingForCancellation(transaction, bookingId);
      const gym = await getGymContext(transaction, dependencies.clock);
      if ((booking.status !== 'booked' && booking.status !== 'waitlisted') || gym.now >= session.startsAt) {
        return;
      }

      const user = await transaction
        .selectFrom('users')
        .select(['deletedAt', 'suspendedAt'])
        .where('id', '=', booking.userId)
        .executeTakeFirstOrThrow();
      const isAccountActive = !user.deletedAt && !user.suspendedAt;
      if (
        isAccountActive &&
        (await isStillPaid(transaction, booking, toGymDate(session.startsAt, gym.settings.timeZone)))
      ) {
        return;
      }

      await markBookingCancelled(
        transaction,
        { booking, session, reason: 'ineligible', isRefunded: !user.deletedAt },
        gym,
      );
      await promoteWaitlist(dependencies, transaction, session, gym);
      if (isAccountActive) {
        await createNotifications(dependencies, transaction, [
          {
            userId: booking.userId,
            workflow: 'schedule-change',
            title: 'Your booking was cancelled',
            body: `Your plan no longer covers ${describeSession(session, gym.settings)}.`,
            path: `/sessions/${session.id}`,
          },
        ]);
      }
    });
  },
};

/**
 * Call this in the transaction that freezes, refunds, suspends or deletes. That transaction holds the user's lock and so
 * may not lock a session; each booking is checked by a job of its own.
 */
export async function enqueueEntitlementChecks(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const payloads = await transaction
    .selectFrom('bookings')
    .select('id as bookingId')
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  await enqueueJobs(dependencies, transaction, cancelIneligibleBookingJob, payloads);
}
