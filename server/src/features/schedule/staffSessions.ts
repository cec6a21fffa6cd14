import type { ScheduleDay, StaffSession } from '@gym/contract/schedule';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { toGymTime, toInstant } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import { SPOT_STATUSES } from '../bookings/bookingQueries.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import type { SessionFilter } from '../timetable/sessionQueries.ts';
import { getClosures } from './closures.ts';

/** For a query over `bookings` and `sessions`: the member's last entry from 3 hours before the session to its end. */
export const enteredAtExpression = sql<Date | null>`(
  select max(occurred_at) from access_events
  where access_events.user_id = bookings.user_id and result = 'granted'
    and occurred_at between sessions.starts_at - interval '3 hours' and sessions.ends_at
)`;

/** The sessions that match `filter`, in start order. */
export async function getStaffSessions(
  database: Database,
  filter: SessionFilter,
  { settings }: GymContext,
): Promise<StaffSession[]> {
  const rows = await database
    .selectFrom('sessions')
    .where(filter)
    .innerJoin('rooms', 'rooms.id', 'sessions.roomId')
    .select([
      'sessions.id',
      'status',
      'startsAt',
      'endsAt',
      'capacity',
      'creditCost',
      'version',
      'seriesId',
      'roomId',
      'name as roomName',
    ])
    .select((eb) => {
      const counts = eb
        .selectFrom('bookings')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('sessionId', '=', 'sessions.id');
      const spotCounts = counts.where('bookings.status', 'in', SPOT_STATUSES);
      return [
        jsonObjectFrom(
          eb
            .selectFrom('classTypes')
            .select(['id', 'name', 'description', 'artworkName', 'imageId'])
            .whereRef('id', '=', 'classTypeId'),
        )
          .$notNull()
          .as('classType'),
        jsonObjectFrom(
          eb
            .selectFrom('users')
            .select(['id', 'firstName', 'lastName', 'avatarImageId'])
            .whereRef('id', '=', 'trainerId'),
        )
          .$notNull()
          .as('trainer'),
        spotCounts.$asScalar().$notNull().as('bookedCount'),
        spotCounts.where(enteredAtExpression, 'is not', null).$asScalar().$notNull().as('enteredCount'),
        counts.where('bookings.status', '=', 'waitlisted').$asScalar().$notNull().as('waitlistCount'),
      ];
    })
    .orderBy('startsAt')
    .orderBy('roomName')
    .execute();

  return rows.map(({ startsAt, endsAt, seriesId, ...session }) => ({
    ...session,
    startsAt: toGymTime(startsAt, settings.timeZone),
    endsAt: toGymTime(endsAt, settings.timeZone),
    durationMinutes: differenceInMinutes(endsAt, startsAt),
    isWeekly: seriesId !== null,
  }));
}

export async function getStaffSession(database: Database, sessionId: string, gym: GymContext): Promise<StaffSession> {
  const [session] = await getStaffSessions(database, (eb) => eb('sessions.id', '=', sessionId), gym);
  if (!session) {
    throw new NotFoundError('session', sessionId);
  }
  return session;
}

export async function getScheduleDay(database: Database, date: string, gym: GymContext): Promise<ScheduleDay> {
  const { timeZone } = gym.settings;
  const [sessions, closures] = await Promise.all([
    getStaffSessions(
      database,
      (eb) =>
        eb('startsAt', '>=', toInstant(date, '00:00', timeZone)).and(
          'startsAt',
          '<',
          toInstant(date, '24:00', timeZone),
        ),
      gym,
    ),
    getClosures(database, gym),
  ]);
  return { sessions, closures };
}
