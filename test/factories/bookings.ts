import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { clock, database } from '../testServer.ts';
import { callApi } from './api.ts';
import { createMember, createTrainer } from './users.ts';

export function createClassType(overrides = {}) {
  return database
    .insertInto('classTypes')
    .values({ name: 'Yoga', description: 'Slow, strong vinyasa.', artworkName: 'class-yoga', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createRoom(overrides = {}) {
  return database
    .insertInto('rooms')
    .values({ name: 'Studio 1', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function getOrCreateId(tableName, name, createRow) {
  const existingRow = await database.selectFrom(tableName).select('id').where('name', '=', name).executeTakeFirst();
  return (existingRow ?? (await createRow({ name }))).id;
}

/** Yoga in 5 hours for 1 credit, with 20 spots. `bookedCount` fills spots with other members. */
export async function createSession({
  startsAt = addHours(clock.now(), 5),
  durationMinutes = 60,
  className = 'Yoga',
  bookedCount = 0,
  ...columns
} = {}) {
  const session = await database
    .insertInto('sessions')
    .values({
      classTypeId: columns.classTypeId ?? (await getOrCreateId('classTypes', className, createClassType)),
      roomId: columns.roomId ?? (await getOrCreateId('rooms', 'Studio 1', createRoom)),
      trainerId: columns.trainerId ?? (await createTrainer()).id,
      startsAt: new Date(startsAt),
      endsAt: addMinutes(startsAt, durationMinutes),
      capacity: 20,
      creditCost: 1,
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  for (let index = 0; index < bookedCount; index += 1) {
    await createBooking(await createMember({ firstName: 'Member', lastName: `${index + 1}` }), session);
  }
  return session;
}

/** Inserts a booking row without applying any rule or charging anything. */
export function createBooking(user, session, columns = {}) {
  return database
    .insertInto('bookings')
    .values({ sessionId: session.id, userId: user.id, status: 'booked', createdAt: clock.now(), ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Books through the API and resolves to the booking. */
export async function bookSession(user, session, overrides = {}) {
  const body = { id: randomUUID(), sessionId: session.id, isWaitlistAccepted: false, ...overrides };
  return (await callApi(user, 'POST', '/bookings', body)).booking;
}

export function joinWaitlist(user, session) {
  return bookSession(user, session, { isWaitlistAccepted: true });
}

export async function cancelBooking(user, booking, { isCreditLossAccepted = false } = {}) {
  return (await callApi(user, 'POST', `/bookings/${booking.id}/cancellation`, { isCreditLossAccepted })).booking;
}

/** The session as `user` sees it. */
export function getSession(user, session) {
  return callApi(user, 'GET', `/sessions/${session.id}`);
}

export async function getBooking(user, session) {
  return (await getSession(user, session)).booking;
}
