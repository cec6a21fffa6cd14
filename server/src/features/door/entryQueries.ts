import type { Role } from '@gym/contract/roles';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import type { Database } from '../../database/database.ts';
import { addDaysToDate, toInstant } from '../../gymTime.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { getEntitlements, type Entitlements } from '../memberships/entitlements.ts';

interface NextClass {
  name: string;
  roomName: string;
  startsAt: Date;
}

/** The rows that decide whether a user may enter. */
export interface Entrant {
  id: string;
  role: Role;
  onboardedAt: Date | null;
  suspendedAt: Date | null;
  deletedAt: Date | null;
  entitlements: Entitlements;
  /** The booked class that is running or comes next today, or just after midnight. */
  nextClass: NextClass | undefined;
}

/** Inclusive date ranges on which the gym stays shut. */
export type Closures = { startsOn: string; endsOn: string }[];

export function getUpcomingClosures(database: Database, today: string): Promise<Closures> {
  return database.selectFrom('closures').select(['startsOn', 'endsOn']).where('endsOn', '>=', today).execute();
}

function findNextClass(
  database: Database,
  userId: string,
  { settings, now, today }: GymContext,
): Promise<NextClass | undefined> {
  const endOfToday = toInstant(addDaysToDate(today, 1), '00:00', settings.timeZone);
  return database
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .innerJoin('rooms', 'rooms.id', 'sessions.roomId')
    .select(['classTypes.name', 'rooms.name as roomName', 'sessions.startsAt'])
    .where('bookings.userId', '=', userId)
    .where('bookings.status', 'in', ['booked', 'attended'])
    .where('sessions.status', '=', 'scheduled')
    .where('sessions.endsAt', '>', now)
    .where('sessions.startsAt', '<=', max([endOfToday, addMinutes(now, settings.bookingAccessMinutes)]))
    .orderBy('sessions.startsAt')
    .limit(1)
    .executeTakeFirst();
}

export async function getEntrant(database: Database, userId: string, gym: GymContext): Promise<Entrant> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'role', 'onboardedAt', 'suspendedAt', 'deletedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const entitlements = await getEntitlements(database, userId);
  return { ...user, entitlements, nextClass: await findNextClass(database, userId, gym) };
}
