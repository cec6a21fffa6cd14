import type { DeskOverview } from '@gym/contract/desk';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, toGymTime, toInstant } from '../../gymTime.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { countShiftsToCorrect } from '../shifts/shiftsToCorrect.ts';
import { getSessionRows } from '../timetable/sessionQueries.ts';
import { getHourlyVisits } from './getHourlyVisits.ts';

async function getTodaySessions(
  database: Database,
  actorId: string,
  { settings, today }: GymContext,
): Promise<DeskOverview['sessions']> {
  const { timeZone } = settings;
  const rows = await getSessionRows(database, actorId, (eb) =>
    eb.and([
      eb('startsAt', '>=', toInstant(today, '00:00', timeZone)),
      eb('startsAt', '<', toInstant(addDaysToDate(today, 1), '00:00', timeZone)),
      eb('sessions.status', '<>', 'cancelled'),
    ]),
  );
  return rows.map((row) => ({
    id: row.id,
    className: row.className,
    artworkName: row.artworkName,
    imageId: row.imageId,
    startsAt: toGymTime(row.startsAt, timeZone),
    endsAt: toGymTime(row.endsAt, timeZone),
    capacity: row.capacity,
    bookedCount: row.bookedCount,
    waitlistCount: row.waitlistCount,
  }));
}

function countQueueEntries(database: Database): Promise<Omit<DeskOverview['pendingCounts'], 'shifts'>> {
  const rowCount = database.fn.countAll<number>().as('rowCount');
  return database
    .selectFrom([
      database.selectFrom('conversations').select(rowCount).where('isAwaitingReply', '=', true).as('conversations'),
      database
        .selectFrom('orderItems')
        .select((eb) => eb.fn.count<number>('orderId').distinct().as('rowCount'))
        .where('fulfilmentStatus', '=', 'readyForPickup')
        .as('pickups'),
      database.selectFrom('orders').select(rowCount).where('withdrawalStatus', '=', 'requested').as('withdrawals'),
      database.selectFrom('moderationCases').select(rowCount).where('status', '=', 'open').as('cases'),
    ])
    .select([
      'conversations.rowCount as conversations',
      'pickups.rowCount as pickups',
      'withdrawals.rowCount as withdrawals',
      'cases.rowCount as moderationCases',
    ])
    .executeTakeFirstOrThrow();
}

export async function getDeskOverview({ database, clock }: Dependencies, actorId: string): Promise<DeskOverview> {
  const gym = await getGymContext(database, clock);
  const [hourlyVisits, sessions, queueCounts, shiftCount] = await Promise.all([
    getHourlyVisits(database, gym),
    getTodaySessions(database, actorId, gym),
    countQueueEntries(database),
    countShiftsToCorrect(database, gym),
  ]);
  return {
    currentHour: Number(toGymTime(gym.now, gym.settings.timeZone).slice(11, 13)),
    hourlyVisits,
    sessions,
    pendingCounts: { ...queueCounts, shifts: shiftCount },
  };
}
