import type { Database } from '@gym/server/database/database';
import type { BookingStatus } from '@gym/server/database/schema';
import type { Dependencies } from '@gym/server/dependencies';
import { bookSession } from '@gym/server/features/bookings/bookSession';
import { getGymContext, type GymContext } from '@gym/server/features/gym/gymQueries';
import { getTimetable } from '@gym/server/features/timetable/getSessions';
import { addDaysToDate, countDaysBetween, toGymDate, toInstant } from '@gym/server/gymTime';
import { subDays } from 'date-fns/subDays';
import { demoClasses, demoSlots, FULL_SLOT_TIME } from './demoClasses.ts';
import { pickCyclically, type DemoGym } from './demoGym.ts';
import { extendDemoSeries } from './demoSeries.ts';

const WAITLIST_LENGTH = 2;
const FILL_RATIOS = [0.55, 0.7, 0.85, 0.25, 0.45, 0.6, 0.3];

function getBookingStatus(bookingIndex: number, capacity: number, isDone: boolean): BookingStatus {
  if (bookingIndex >= capacity) {
    return isDone ? 'expired' : 'waitlisted';
  }
  if (!isDone) {
    return 'booked';
  }
  return bookingIndex % 11 === 10 ? 'noShow' : 'attended';
}

/** Books members into each session of the demo slots that is open for booking, or over, and has no booking. */
async function fillSessions(
  database: Database,
  { settings, now, today }: GymContext,
  memberIds: string[],
): Promise<void> {
  const sessions = await database
    .selectFrom('sessions')
    .innerJoin('sessionSeries', 'sessionSeries.id', 'sessions.seriesId')
    .select(['sessions.id', 'startsAt', 'endsAt', 'sessions.capacity', 'startTime'])
    .where('status', '<>', 'cancelled')
    .where(
      'startTime',
      'in',
      demoSlots.map((slot) => slot.time),
    )
    .where('startsAt', '<', toInstant(addDaysToDate(today, settings.bookingWindowDays), '00:00', settings.timeZone))
    .where('sessions.id', 'not in', database.selectFrom('bookings').select('sessionId'))
    .orderBy('startsAt')
    .execute();

  for (const { id, startsAt, endsAt, capacity, startTime } of sessions) {
    const dayIndex = countDaysBetween('2020-01-06', toGymDate(startsAt, settings.timeZone));
    const slotIndex = demoSlots.findIndex((slot) => slot.time === startTime);
    const bookingCount =
      startTime === FULL_SLOT_TIME
        ? capacity + WAITLIST_LENGTH
        : Math.round(capacity * pickCyclically(FILL_RATIOS, dayIndex + slotIndex + 5));
    const bookings = Array.from({ length: Math.min(Math.max(1, bookingCount), memberIds.length) }, (_, index) => ({
      sessionId: id,
      userId: pickCyclically(memberIds, dayIndex * 7 + slotIndex * 19 + index),
      status: getBookingStatus(index, capacity, endsAt < now),
      isCoveredByMembership: index < capacity,
      createdAt: subDays(startsAt, settings.bookingWindowDays),
    }));
    await database.insertInto('bookings').values(bookings).execute();
  }
}

/** Adds the classes and bookings since the last start, so that the gym looks lived in whenever it is started. */
export async function extendDemoTimetable({ database, clock }: Dependencies): Promise<void> {
  const gym = await getGymContext(database, clock);
  const members = await database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'member')
    .where('email', 'like', 'member%@example.com')
    .where('id', 'not in', database.selectFrom('identities').select('userId'))
    .orderBy('memberNumber')
    .execute();

  await extendDemoSeries(database, gym);
  await fillSessions(
    database,
    gym,
    members.map((member) => member.id),
  );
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
