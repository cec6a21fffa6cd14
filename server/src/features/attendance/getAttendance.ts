import type { Attendance } from '@gym/contract/attendance';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import type { Actor } from '../../http/server.ts';
import { SPOT_STATUSES } from '../bookings/bookingQueries.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getSessionRecord } from '../schedule/scheduleQueries.ts';
import { enteredAtExpression, getStaffSession } from '../schedule/staffSessions.ts';
import { assertCanTakeAttendance, getMarkingState, getMarkingWindow } from './attendanceRules.ts';

export async function getAttendance(
  { database, clock }: Dependencies,
  actor: Actor,
  sessionId: string,
): Promise<Attendance> {
  const [gym, record] = await Promise.all([getGymContext(database, clock), getSessionRecord(database, sessionId)]);
  assertCanTakeAttendance(actor, record);

  const [session, rows] = await Promise.all([
    getStaffSession(database, sessionId, gym),
    database
      .selectFrom('bookings')
      .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
      .innerJoin('users', 'users.id', 'bookings.userId')
      .select([
        'bookings.id as bookingId',
        'bookings.status',
        'users.id',
        'firstName',
        'lastName',
        'avatarImageId',
        enteredAtExpression.as('enteredAt'),
      ])
      .where('sessionId', '=', sessionId)
      .where('bookings.status', 'in', SPOT_STATUSES)
      .orderBy('searchName')
      .orderBy('sequenceNumber')
      .execute(),
  ]);

  const { timeZone } = gym.settings;
  const { opensAt, closesAt } = getMarkingWindow(record, gym.settings);
  return {
    session,
    markingState: getMarkingState(record, gym),
    markingOpensAt: toGymTime(opensAt, timeZone),
    markingClosesAt: toGymTime(closesAt, timeZone),
    attendees: rows.map(({ bookingId, status, enteredAt, ...member }) => ({
      id: bookingId,
      member,
      status,
      enteredAt: enteredAt && toGymTime(enteredAt, timeZone),
    })),
  };
}
