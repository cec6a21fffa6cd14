import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDayAndTime } from '../../gymTime.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { lockSession, OPEN_STATUSES } from '../bookings/bookingQueries.ts';
import { cancelIneligibleBookingJob } from '../bookings/cancelIneligibleBooking.ts';
import { describeSession } from '../bookings/chargeBooking.ts';
import { markBookingCancelled } from '../bookings/markBookingCancelled.ts';
import { promoteWaitlist } from '../bookings/promoteWaitlist.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { createNotifications, type NewNotification } from '../notifications/createNotifications.ts';
import { findTrainerBooking, isMoved, isNotifiable, type SessionChange } from './planSessionUpdate.ts';
import { resetAttendance } from './scheduleQueries.ts';
import { getStaffSession } from './staffSessions.ts';

/** The title and body of the notification, from the session's saved values. */
async function describeChange(
  transaction: Transaction,
  change: SessionChange,
  previousDescription: string,
  gym: GymContext,
): Promise<Pick<NewNotification, 'title' | 'body' | 'senderId'>> {
  const { current, updated } = change;
  const session = await getStaffSession(transaction, current.id, gym);
  const differences = [
    current.classTypeId !== updated.classTypeId && session.classType.name,
    isMoved(change) && `on ${formatDayAndTime(updated.startsAt, gym.settings.timeZone)}`,
    differenceInMinutes(current.endsAt, current.startsAt) !== session.durationMinutes &&
      `${session.durationMinutes} minutes long`,
    current.trainerId !== updated.trainerId && `with ${session.trainer.firstName}`,
    current.roomId !== updated.roomId && `in ${session.roomName}`,
  ];
  return {
    senderId: current.trainerId === updated.trainerId ? undefined : updated.trainerId,
    title: isMoved(change) ? 'Class moved' : 'Class changed',
    body: `${previousDescription} is now ${differences.filter(Boolean).join(', ')}.`,
  };
}

/** Moved bookings can be cancelled for free until start, and are checked against the member's plan on the new date. */
async function markBookingsMoved(
  dependencies: Dependencies,
  transaction: Transaction,
  sessionId: string,
): Promise<void> {
  await resetAttendance(transaction, sessionId);
  const payloads = await transaction
    .updateTable('bookings')
    .set({ isSessionMoved: true })
    .where('sessionId', '=', sessionId)
    .where('status', 'in', OPEN_STATUSES)
    .returning('id as bookingId')
    .execute();
  await enqueueJobs(dependencies, transaction, cancelIneligibleBookingJob, payloads);
}

/** The caller holds the locks of the session and of its members. */
export async function applySessionChange(
  dependencies: Dependencies,
  transaction: Transaction,
  change: SessionChange,
  gym: GymContext,
): Promise<void> {
  const { id, version } = change.current;
  const previousSession = await lockSession(transaction, id);
  await transaction
    .updateTable('sessions')
    .set({ ...change.updated, version: version + 1 })
    .where('id', '=', id)
    .execute();
  const session = await lockSession(transaction, id);

  const trainerBooking = findTrainerBooking(change);
  if (trainerBooking) {
    await markBookingCancelled(transaction, { booking: trainerBooking, session, reason: 'gym', isRefunded: true }, gym);
  }
  if (isMoved(change)) {
    await markBookingsMoved(dependencies, transaction, id);
  }
  if (isNotifiable(change) && change.bookings.length > 0) {
    const text = await describeChange(transaction, change, describeSession(previousSession, gym.settings), gym);
    await createNotifications(
      dependencies,
      transaction,
      change.bookings.map(({ userId }) => ({ ...text, userId, workflow: 'schedule-change', path: `/sessions/${id}` })),
    );
  }
  await promoteWaitlist(dependencies, transaction, session, gym);
}
