import type { DoorDenial } from '@gym/contract/members';
import { subDays } from 'date-fns/subDays';
import type { Database } from '../../database/database.ts';
import { toGymTime } from '../../gymTime.ts';
import type { GymContext } from '../gym/gymQueries.ts';

const DENIAL_HISTORY_DAYS = 30;
const MAX_DENIAL_COUNT = 5;

export async function findLastVisitTime(
  database: Database,
  userId: string,
  { settings }: GymContext,
): Promise<string | null> {
  const visit = await database
    .selectFrom('accessEvents')
    .select('occurredAt')
    .where('userId', '=', userId)
    .where('result', '=', 'granted')
    .orderBy('occurredAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return visit ? toGymTime(visit.occurredAt, settings.timeZone) : null;
}

/** Latest first. */
export async function getRecentDoorDenials(
  database: Database,
  userId: string,
  { settings, now }: GymContext,
): Promise<DoorDenial[]> {
  const denials = await database
    .selectFrom('accessEvents')
    .leftJoin('readers', 'readers.id', 'accessEvents.readerId')
    .select((eb) => [
      'accessEvents.id',
      'occurredAt',
      'readers.name as readerName',
      eb.ref('denialReason').$notNull().as('reason'),
    ])
    .where('userId', '=', userId)
    .where('result', '=', 'denied')
    .where('occurredAt', '>', subDays(now, DENIAL_HISTORY_DAYS))
    .orderBy('occurredAt', 'desc')
    .limit(MAX_DENIAL_COUNT)
    .execute();
  return denials.map((denial) => ({ ...denial, occurredAt: toGymTime(denial.occurredAt, settings.timeZone) }));
}
