import type { Attendance } from '@gym/contract/attendance';
import { hasRole } from '@gym/contract/roles';
import { addHours } from 'date-fns/addHours';
import type { Transaction } from '../../database/database.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { lockSession } from '../bookings/bookingQueries.ts';
import { getBookingClosesAt, type ScheduledSession } from '../bookings/bookingRules.ts';
import type { GymContext, GymSettings } from '../gym/gymQueries.ts';

type SessionTimes = Pick<ScheduledSession, 'status' | 'startsAt' | 'endsAt'>;

const MARKING_ERROR_CODES = {
  notOpen: 'attendance_not_open',
  closed: 'attendance_closed',
  cancelled: 'session_cancelled',
} as const;

/** Both ends are inclusive. Marking opens when booking closes, so the list no longer grows. */
export function getMarkingWindow(
  { startsAt, endsAt }: SessionTimes,
  settings: GymSettings,
): { opensAt: Date; closesAt: Date } {
  return {
    opensAt: getBookingClosesAt(startsAt, settings),
    closesAt: addHours(endsAt, settings.attendanceCorrectionHours),
  };
}

export function getMarkingState(session: SessionTimes, { settings, now }: GymContext): Attendance['markingState'] {
  if (session.status === 'cancelled') {
    return 'cancelled';
  }
  const { opensAt, closesAt } = getMarkingWindow(session, settings);
  if (now < opensAt) {
    return 'notOpen';
  }
  return now <= closesAt ? 'open' : 'closed';
}

/** A trainer reaches only the sessions that they teach; staff reach all. */
export function assertCanTakeAttendance(actor: Actor, session: Pick<ScheduledSession, 'id' | 'trainerId'>): void {
  if (session.trainerId !== actor.id && !hasRole(actor.role, 'staff')) {
    throw new ForbiddenError('forbidden', `user ${actor.id} does not teach session ${session.id}`);
  }
}

export async function lockSessionForMarking(
  transaction: Transaction,
  actor: Actor,
  sessionId: string,
  gym: GymContext,
): Promise<ScheduledSession> {
  const session = await lockSession(transaction, sessionId);
  assertCanTakeAttendance(actor, session);
  const markingState = getMarkingState(session, gym);
  if (markingState !== 'open') {
    throw new ConflictError(MARKING_ERROR_CODES[markingState], `session ${sessionId} has markingState ${markingState}`);
  }
  return session;
}
