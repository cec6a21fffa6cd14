import type { Impact, SessionDetails, UpdateSessionRequest } from '@gym/contract/schedule';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingClosesAt } from '../bookings/bookingRules.ts';
import type { BookingRow } from '../bookings/bookingQueries.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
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
    for (const change of await planSessionUpdate(transaction, session, request, gym)) {
      await applySessionChange(dependencies, transaction, change, gym);
    }
    if (request.scope === 'following' && session.seriesId) {
      await updateSeries(transaction, session.seriesId, toSessionDetails(session, gym.settings.timeZone), request);
    }
    await publishScheduleChange(transaction);
  });
}
