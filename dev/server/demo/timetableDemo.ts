import type { Database } from '@gym/server/database/database';
import type { BookingStatus } from '@gym/server/database/schema';
import type { Dependencies } from '@gym/server/dependencies';
import { bookSession } from '@gym/server/features/bookings/bookSession';
import { getGymContext, type GymContext } from '@gym/server/features/gym/gymQueries';
import { getTimetable } from '@gym/server/features/timetable/getSessions';
import { addDaysToDate, countDaysBetween, toInstant } from '@gym/server/gymTime';
import { addMinutes, getISODay, parseISO, subDays } from 'date-fns';
import { demoClasses, demoSlots, FULL_SLOT_TIME } from './demoClasses.ts';
import { pickCyclically, type DemoGym } from './demoGym.ts';

const HISTORY_DAY_COUNT = 49;
const FUTURE_DAY_COUNT = 14;
const WAITLIST_LENGTH = 2;
const FILL_RATIOS = [0.55, 0.7, 0.85, 0.25, 0.45, 0.6, 0.3];

async function getOrCreateClassIds(database: Database): Promise<Map<string, string>> {
  const classes = Object.values(demoClasses);
  if (!(await database.selectFrom('classTypes').select('id').limit(1).executeTakeFirst())) {
    await database
      .insertInto('classTypes')
      .values(classes.map(({ name, description, artworkName }) => ({ name, description, artworkName })))
      .execute();
    await database
      .insertInto('rooms')
      .values([...new Set(classes.map((demoClass) => demoClass.roomName))].map((name) => ({ name })))
      .execute();
  }
  const rows = await database
    .selectFrom('classTypes')
    .select(['name', 'id'])
    .unionAll(database.selectFrom('rooms').select(['name', 'id']))
    .unionAll(database.selectFrom('users').select(['firstName as name', 'id']).where('role', '=', 'trainer'))
    .execute();
  return new Map(rows.map((row) => [row.name, row.id]));
}

function getBookingStatus(bookingIndex: number, capacity: number, isDone: boolean): BookingStatus {
  if (bookingIndex >= capacity) {
    return isDone ? 'expired' : 'waitlisted';
  }
  if (!isDone) {
    return 'booked';
  }
  return bookingIndex % 11 === 10 ? 'noShow' : 'attended';
}

async function createDay(
  database: Database,
  gym: GymContext,
  date: string,
  idsByName: Map<string, string>,
  memberIds: string[],
): Promise<void> {
  const dayIndex = countDaysBetween('2020-01-06', date);
  const isBookingOpen = countDaysBetween(gym.today, date) < gym.settings.bookingWindowDays;

  for (const [slotIndex, slot] of demoSlots.entries()) {
    const { name, roomName, trainerFirstName, durationMinutes, capacity } = pickCyclically(
      slot.classes,
      getISODay(parseISO(date)) - 1,
    );
    const [classTypeId, roomId, trainerId] = [name, roomName, trainerFirstName].map((key) => idsByName.get(key));
    // A class, room or trainer that was renamed in the app gets no new sessions.
    if (!classTypeId || !roomId || !trainerId) {
      continue;
    }

    const startsAt = toInstant(date, slot.time, gym.settings.timeZone);
    const endsAt = addMinutes(startsAt, durationMinutes);
    const isDone = endsAt < gym.now;
    const session = await database
      .insertInto('sessions')
      .values({
        classTypeId,
        roomId,
        trainerId,
        startsAt,
        endsAt,
        capacity,
        creditCost: 1,
        status: isDone ? 'done' : 'scheduled',
      })
      .returning('id')
      .executeTakeFirstOrThrow();

    if (isBookingOpen) {
      const bookingCount =
        slot.time === FULL_SLOT_TIME
          ? capacity + WAITLIST_LENGTH
          : Math.round(capacity * pickCyclically(FILL_RATIOS, dayIndex + slotIndex + 5));
      const bookings = Array.from({ length: bookingCount }, (_, index) => ({
        sessionId: session.id,
        userId: pickCyclically(memberIds, dayIndex * 7 + slotIndex * 19 + index),
        status: getBookingStatus(index, capacity, isDone),
        isCoveredByMembership: index < capacity,
        createdAt: subDays(startsAt, gym.settings.bookingWindowDays),
      }));
      await database.insertInto('bookings').values(bookings).execute();
    }
  }
}

/** Adds classes and bookings on each day without any, so that the gym looks lived in whenever it is started. */
export async function extendDemoTimetable({ database, clock }: Dependencies): Promise<void> {
  const gym = await getGymContext(database, clock);
  const idsByName = await getOrCreateClassIds(database);
  const members = await database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'member')
    .where('email', 'like', 'member%@example.com')
    .where('id', 'not in', database.selectFrom('identities').select('userId'))
    .orderBy('memberNumber')
    .execute();

  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset < FUTURE_DAY_COUNT; dayOffset += 1) {
    const date = addDaysToDate(gym.today, dayOffset);
    const existingSession = await database
      .selectFrom('sessions')
      .select('id')
      .where('startsAt', '>=', toInstant(date, '00:00', gym.settings.timeZone))
      .where('startsAt', '<', toInstant(date, '24:00', gym.settings.timeZone))
      .executeTakeFirst();
    if (!existingSession) {
      await createDay(
        database,
        gym,
        date,
        idsByName,
        members.map((member) => member.id),
      );
    }
  }
}

async function createHistory(
  { dependencies: { database }, now }: DemoGym,
  userId: string,
  sessionInterval: number,
): Promise<void> {
  const sessions = await database
    .selectFrom('sessions')
    .select(['id', 'startsAt'])
    .where('status', '=', 'done')
    .where('capacity', '>', demoClasses.crossfit.capacity)
    .orderBy('startsAt', 'desc')
    .execute();

  const bookings = sessions
    .filter((_, index) => index % sessionInterval === 3)
    .map((session, index) => {
      const booking = { sessionId: session.id, userId, createdAt: subDays(session.startsAt, 2) };
      if (index === 2) {
        return {
          ...booking,
          status: 'cancelled',
          cancellationReason: 'member',
          cancelledAt: subDays(now, 30),
        } as const;
      }
      return { ...booking, status: index === 4 ? 'noShow' : 'attended' } as const;
    });
  await database.insertInto('bookings').values(bookings).execute();
}

/** Gives the member personas a history, upcoming classes and a waitlist entry. */
export async function loadPersonaBookings(gym: DemoGym): Promise<void> {
  const { dependencies, personaIds } = gym;
  await createHistory(gym, personaIds.credits, 13);
  await createHistory(gym, personaIds.unlimited, 9);

  const { sessions } = await getTimetable(dependencies, personaIds.credits);
  const bookableSessions = sessions.filter((session) => session.availability === 'bookable');
  const fullSessions = sessions.filter((session) => session.availability === 'full');
  const bookings = [
    ...[1, 17, 37].map((index) => ({ userId: personaIds.credits, session: pickCyclically(bookableSessions, index) })),
    ...[0, 1, 12, 22].map((index) => ({
      userId: personaIds.unlimited,
      session: pickCyclically(bookableSessions, index),
    })),
    { userId: personaIds.credits, session: pickCyclically(fullSessions, 3) },
  ];
  for (const { userId, session } of bookings) {
    await bookSession(dependencies, userId, {
      id: crypto.randomUUID(),
      sessionId: session.id,
      isWaitlistAccepted: true,
    });
  }
}
