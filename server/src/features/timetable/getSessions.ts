import type { Session, Timetable } from '@gym/contract/sessions';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, toInstant } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getBooker, OPEN_STATUSES } from '../bookings/bookingQueries.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { getSessionRows, type SessionFilter } from './sessionQueries.ts';
import { toSession } from './toSession.ts';

async function getSessions(
  database: Database,
  userId: string,
  gym: GymContext,
  filter: SessionFilter,
): Promise<Session[]> {
  const [booker, rows] = await Promise.all([getBooker(database, userId), getSessionRows(database, userId, filter)]);
  return rows.map((row) => toSession(row, booker, gym));
}

export async function getSession(
  { database, clock }: Dependencies,
  userId: string,
  sessionId: string,
): Promise<Session> {
  const gym = await getGymContext(database, clock);
  const [session] = await getSessions(database, userId, gym, (eb) => eb('sessions.id', '=', sessionId));
  if (!session) {
    throw new NotFoundError('session', sessionId);
  }
  return session;
}

/** The sessions that have not ended, in the whole weeks from today that cover the booking window. */
export async function getTimetable({ database, clock }: Dependencies, userId: string): Promise<Timetable> {
  const gym = await getGymContext(database, clock);
  const { bookingWindowDays, timeZone } = gym.settings;
  const dayCount = Math.ceil((bookingWindowDays + 1) / 7) * 7;

  const sessions = await getSessions(database, userId, gym, (eb) =>
    eb.and([
      eb('startsAt', '>=', toInstant(gym.today, '00:00', timeZone)),
      eb('startsAt', '<', toInstant(addDaysToDate(gym.today, dayCount), '00:00', timeZone)),
      eb('endsAt', '>', gym.now),
    ]),
  );
  return { dates: Array.from({ length: dayCount }, (_, index) => addDaysToDate(gym.today, index)), sessions };
}

/** The sessions that the user has booked or is waitlisted for, and that have not ended. */
export async function getUpcomingSessions({ database, clock }: Dependencies, userId: string): Promise<Session[]> {
  const gym = await getGymContext(database, clock);
  return getSessions(database, userId, gym, (eb) =>
    eb.and([
      eb(
        'sessions.id',
        'in',
        eb
          .selectFrom('bookings')
          .select('sessionId')
          .where('userId', '=', userId)
          .where('bookings.status', 'in', OPEN_STATUSES),
      ),
      eb('endsAt', '>', gym.now),
    ]),
  );
}
