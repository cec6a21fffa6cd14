import { randomUUID } from 'node:crypto';
import { toGymTime } from '@gym/server/gymTime';
import { database } from '../testServer.ts';
import { callApi } from './api.ts';
import { createClassType, createRoom } from './bookings.ts';
import { createTrainer } from './users.ts';

/** Adds a session through the editor's API: an hour on Monday 2027-01-18 at 19:00, in a room of its own. */
export async function planSession(staff, overrides = {}) {
  return callApi(staff, 'POST', '/schedule/sessions', {
    id: randomUUID(),
    classTypeId: overrides.classTypeId ?? (await createClassType()).id,
    roomId: overrides.roomId ?? (await createRoom()).id,
    trainerId: overrides.trainerId ?? (await createTrainer()).id,
    date: '2027-01-18',
    startTime: '19:00',
    durationMinutes: 60,
    capacity: 20,
    creditCost: 1,
    isWeekly: false,
    isAnnounced: false,
    ...overrides,
  });
}

export function getStaffSession(staff, session) {
  return callApi(staff, 'GET', `/schedule/sessions/${session.id}`);
}

/** The request with which the editor saves `changes` to the session's current version. */
export async function createSessionEdit(staff, session, changes) {
  const { classType, trainer, roomId, startsAt, durationMinutes, capacity, creditCost, version } =
    await getStaffSession(staff, session);
  return {
    classTypeId: classType.id,
    trainerId: trainer.id,
    roomId,
    date: startsAt.slice(0, 10),
    startTime: startsAt.slice(11, 16),
    durationMinutes,
    capacity,
    creditCost,
    version,
    scope: 'single',
    ...changes,
  };
}

export async function editSession(staff, session, changes) {
  return callApi(staff, 'PUT', `/schedule/sessions/${session.id}`, await createSessionEdit(staff, session, changes));
}

export function cancelSessionAsStaff(staff, session, scope = 'single') {
  return callApi(staff, 'POST', `/schedule/sessions/${session.id}/cancellation`, { scope });
}

export function addClosure(staff, startsOn, endsOn = startsOn) {
  return callApi(staff, 'PUT', `/schedule/closures/${randomUUID()}`, { startsOn, endsOn, reason: 'Holiday' });
}

/** Every session that is not cancelled, in start order, with `localStart` as `2027-01-18T19:00`. */
export async function getPlannedSessions() {
  const sessions = await database
    .selectFrom('sessions')
    .selectAll()
    .where('status', '<>', 'cancelled')
    .orderBy('startsAt')
    .execute();
  return sessions.map((session) => ({
    ...session,
    localStart: toGymTime(session.startsAt, 'Europe/Madrid').slice(0, 16),
  }));
}
