import type { Impact, SessionDetails, UpdateSessionRequest } from '@gym/contract/schedule';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingClosesAt } from '../bookings/bookingRules.ts';
import { lockSession, type BookingRow } from '../bookings/bookingQueries.ts';
import { describeSession } from '../bookings/chargeBooking.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { applySessionChange } from './applySessionChange.ts';
import { countMembers } from './countMembers.ts';
import {
  applyEdit,
  findTrainerBooking,
  isNotifiable,
  planSessionUpdate,
  type SessionChange,
} from './planSessionUpdate.ts';
import { lockSchedule, lockSessionsAndMembers } from './scheduleLocks.ts';
import { getSessionRecord, getSessionsInScope, publishScheduleChange } from './scheduleQueries.ts';
import { toSessionDetails } from './sessionColumns.ts';

/** The waitlist entries that added spots go to. */
function getPromotedBookings({ updated, bookings }: SessionChange, { settings, now }: GymContext): BookingRow[] {
  const waitlist = bookings.filter((booking) => booking.status === 'waitlisted');
  const freeSpotCount = updated.capacity - (bookings.length - waitlist.length);
  return now < getBookingClosesAt(updated.startsAt, settings) ? waitlist.slice(0, Math.max(0, freeSpotCount)) : [];
}

export async function previewSessionUpdate(
  { database, clock }: Dependencies,
  sessionId: string,
  request: UpdateSessionRequest,
): Promise<Impact> {
  const gym = await getGymContext(database, clock);
  const changes = await planSessionUpdate(database, await getSessionRecord(database, sessionId), request, gym);
  const cancelledBookings = changes.flatMap((change) => findTrainerBooking(change) ?? []);
  return {
    sessionCount: changes.length,
    notifiedCount: countMembers(
      changes.flatMap((change) => (isNotifiable(change) ? change.bookings : getPromotedBookings(change, gym))),
    ),
    refundedCount: countMembers(cancelledBookings.filter((booking) => booking.creditCount > 0)),
  };
}

async function updateSeries(
  transaction: Transaction,
  seriesId: string,
  before: SessionDetails,
  after: SessionDetails,
): Promise<void> {
  const { nextDate, ...template } = await transaction
    .selectFrom('sessionSeries')
    .selectAll()
    .where('id', '=', seriesId)
    .executeTakeFirstOrThrow();
  if (nextDate !== null) {
    const { date, ...updatedTemplate } = applyEdit({ ...template, date: nextDate }, before, after);
    await transaction
      .updateTable('sessionSeries')
      .set({ ...updatedTemplate, nextDate: date })
      .where('id', '=', seriesId)
      .execute();
  }
}

async function notifyNewTrainer(
  dependencies: Dependencies,
  transaction: Transaction,
  sessionId: string,
  isWeekly: boolean,
  { settings }: GymContext,
): Promise<void> {
  const session = await lockSession(transaction, sessionId);
  await createNotifications(dependencies, transaction, [
    {
      userId: session.trainerId,
      workflow: 'schedule-change',
      title: 'You have a new class to teach',
      body: `${describeSession(session, settings)}${isWeekly ? ', and the following weeks' : ''}.`,
      path: `/work/attendees/${sessionId}`,
    },
  ]);
}

/** Edits sessions in place, so their bookings stay. */
export function updateSession(
  dependencies: Dependencies,
  sessionId: string,
  request: UpdateSessionRequest,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockSchedule(transaction);
    const session = await getSessionRecord(transaction, sessionId);
    const sessions = await getSessionsInScope(transaction, session, request.scope);
    await lockSessionsAndMembers(
      transaction,
      sessions.map(({ id }) => id),
    );

    const gym = await getGymContext(transaction, dependencies.clock);
    const changes = await planSessionUpdate(transaction, session, request, gym);
    for (const change of changes) {
      await applySessionChange(dependencies, transaction, change, gym);
    }
    if (request.trainerId !== session.trainerId) {
      await notifyNewTrainer(dependencies, transaction, sessionId, changes.length > 1, gym);
    }
    if (request.scope === 'following' && session.seriesId) {
      await updateSeries(transaction, session.seriesId, toSessionDetails(session, gym.settings.timeZone), request);
    }
    await publishScheduleChange(transaction);
  });
}
