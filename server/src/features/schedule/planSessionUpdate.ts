import { isDeepStrictEqual } from 'node:util';
import type { SessionDetails, UpdateSessionRequest } from '@gym/contract/schedule';
import type { Database } from '../../database/database.ts';
import { addDaysToDate, countDaysBetween, toGymTime } from '../../gymTime.ts';
import { ConflictError } from '../../http/errors.ts';
import type { BookingRow } from '../bookings/bookingQueries.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { assertNoConflict } from './findConflict.ts';
import { findUnavailableAssignment } from './planningOptions.ts';
import { assertInFuture, assertWithinPlanningRange } from './planningRules.ts';
import { getLiveBookings, getSessionsInScope, type SessionRecord } from './scheduleQueries.ts';
import { toSessionColumns, toSessionDetails, type SessionColumns } from './sessionColumns.ts';

export interface SessionChange {
  current: SessionRecord;
  updated: SessionColumns;
  bookings: BookingRow[];
}

/** Applies to `target` only what differs between `before` and `after`, so a substitute in a later week stays. */
export function applyEdit(target: SessionDetails, before: SessionDetails, after: SessionDetails): SessionDetails {
  function getValue<Field extends keyof SessionDetails>(field: Field): SessionDetails[Field] {
    return after[field] === before[field] ? target[field] : after[field];
  }

  return {
    classTypeId: getValue('classTypeId'),
    trainerId: getValue('trainerId'),
    roomId: getValue('roomId'),
    date: addDaysToDate(target.date, countDaysBetween(before.date, after.date)),
    startTime: getValue('startTime'),
    durationMinutes: getValue('durationMinutes'),
    capacity: getValue('capacity'),
    creditCost: getValue('creditCost'),
  };
}

export function isMoved({ current, updated }: SessionChange): boolean {
  return current.startsAt.getTime() !== updated.startsAt.getTime();
}

/** Members are told of everything but capacity and price, which do not affect a booking that is made. */
export function isNotifiable(change: SessionChange): boolean {
  const { current, updated } = change;
  return (
    isMoved(change) ||
    current.endsAt.getTime() !== updated.endsAt.getTime() ||
    current.classTypeId !== updated.classTypeId ||
    current.trainerId !== updated.trainerId ||
    current.roomId !== updated.roomId
  );
}

/** The booking that the session's new trainer holds, which the change cancels. */
export function findTrainerBooking({ updated, bookings }: SessionChange): BookingRow | undefined {
  return bookings.find((booking) => booking.userId === updated.trainerId);
}

function assertCapacity(change: SessionChange): void {
  const { current, updated, bookings } = change;
  const trainerBooking = findTrainerBooking(change);
  const bookedCount = bookings.filter(
    (booking) => booking.status !== 'waitlisted' && booking !== trainerBooking,
  ).length;
  if (updated.capacity < bookedCount) {
    throw new ConflictError(
      'capacity_below_booked',
      `capacity ${updated.capacity} is below bookedCount ${bookedCount} for session ${current.id}`,
      { field: 'capacity', bookedCount },
    );
  }
}

function assertEditable(session: SessionRecord, version: number, { now }: GymContext): void {
  if (session.status === 'cancelled') {
    throw new ConflictError('session_cancelled', `session ${session.id} has status cancelled`);
  }
  if (session.status === 'done' || now >= session.endsAt) {
    throw new ConflictError('session_ended', `session ${session.id} ended at ${session.endsAt.toISOString()}`);
  }
  if (version !== session.version) {
    throw new ConflictError(
      'session_edit_conflict',
      `version ${version} is not the current version ${session.version} of session ${session.id}`,
    );
  }
}

/** Validates an edit and lists what it changes, without writing. A repeated request changes nothing. */
export async function planSessionUpdate(
  database: Database,
  session: SessionRecord,
  { scope, version, ...after }: UpdateSessionRequest,
  gym: GymContext,
): Promise<SessionChange[]> {
  const { timeZone } = gym.settings;
  const before = toSessionDetails(session, timeZone);
  if (isDeepStrictEqual(before, after)) {
    return [];
  }
  assertEditable(session, version, gym);
  if (after.date !== before.date) {
    assertWithinPlanningRange(after.date, gym);
  }
  const unavailableError = await findUnavailableAssignment(database, after);
  if (unavailableError) {
    throw unavailableError;
  }

  const sessions = await getSessionsInScope(database, session, scope);
  const sessionIds = sessions.map(({ id }) => id);
  const bookings = await getLiveBookings(database, sessionIds);
  const changes = sessions.map((current) => ({
    current,
    updated: toSessionColumns(applyEdit(toSessionDetails(current, timeZone), before, after), timeZone),
    bookings: bookings.filter((booking) => booking.sessionId === current.id),
  }));

  for (const change of changes) {
    if (isMoved(change)) {
      assertInFuture(change.updated.startsAt, 'startTime', gym);
    }
    assertCapacity(change);
    if (isNotifiable(change)) {
      await assertNoConflict(database, change.updated, timeZone, sessionIds);
    }
  }
  assertNoOverlapWithinSeries(changes, timeZone);
  return changes;
}

/** Two sessions of a series can be on one day after one was moved there; a new time then puts them on top of each other. */
function assertNoOverlapWithinSeries(changes: SessionChange[], timeZone: string): void {
  for (const [index, { current, updated }] of changes.entries()) {
    const other = changes
      .slice(0, index)
      .find((earlier) => earlier.updated.startsAt < updated.endsAt && updated.startsAt < earlier.updated.endsAt);
    if (other) {
      throw new ConflictError(
        'room_conflict',
        `session ${current.id} would overlap session ${other.current.id} of its series`,
        {
          field: 'roomId',
          className: 'this weekly class',
          startsAt: toGymTime(other.updated.startsAt, timeZone),
        },
      );
    }
  }
}
