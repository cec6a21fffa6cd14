import type { Database } from '@gym/server/database/database';
import type { GymContext } from '@gym/server/features/gym/gymQueries';
import { findRangeOn } from '@gym/server/features/memberships/entitlements';
import { getWeeklyDates } from '@gym/server/features/schedule/planningRules';
import { toSessionColumns } from '@gym/server/features/schedule/sessionColumns';
import { addDaysToDate } from '@gym/server/gymTime';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { demoClasses, demoSlots } from './demoClasses.ts';
import { pickCyclically } from './demoGym.ts';

const HISTORY_DAY_COUNT = 49;

function getIdByName(rows: { id: string; name: string }[], name: string): string {
  const row = rows.find((candidate) => candidate.name === name);
  if (!row) {
    throw new Error(`No demo row has the name "${name}"`);
  }
  return row.id;
}

/** One series per slot and weekday, starting in the past. */
async function createSeries(database: Database, { today }: GymContext): Promise<void> {
  const classes = Object.values(demoClasses);
  const classTypes = await database
    .insertInto('classTypes')
    .values(classes.map(({ name, description, artworkName }) => ({ name, description, artworkName })))
    .returning(['id', 'name'])
    .execute();
  const capacitiesByRoom = new Map(classes.map(({ roomName, capacity }) => [roomName, capacity]));
  const rooms = await database
    .insertInto('rooms')
    .values([...capacitiesByRoom].map(([name, defaultCapacity]) => ({ name, defaultCapacity })))
    .returning(['id', 'name'])
    .execute();
  const trainers = await database
    .selectFrom('users')
    .select(['id', 'firstName as name'])
    .where('role', '=', 'trainer')
    .execute();

  const firstDates = Array.from({ length: 7 }, (_, index) => addDaysToDate(today, index - HISTORY_DAY_COUNT));
  const series = firstDates.flatMap((nextDate) =>
    demoSlots.map((slot) => {
      const { name, roomName, trainerFirstName, durationMinutes, capacity } = pickCyclically(
        slot.classes,
        getISODay(parseISO(nextDate)) - 1,
      );
      return {
        classTypeId: getIdByName(classTypes, name),
        roomId: getIdByName(rooms, roomName),
        trainerId: getIdByName(trainers, trainerFirstName),
        startTime: slot.time,
        durationMinutes,
        capacity,
        creditCost: 1,
        nextDate,
      };
    }),
  );
  await database.insertInto('sessionSeries').values(series).execute();
}

/** Unlike the server's job, this also creates the sessions of past weeks. */
export async function extendDemoSeries(database: Database, gym: GymContext): Promise<void> {
  if (!(await database.selectFrom('classTypes').select('id').limit(1).executeTakeFirst())) {
    await createSeries(database, gym);
  }
  const closures = await database.selectFrom('closures').selectAll().execute();
  const allSeries = await database
    .selectFrom('sessionSeries')
    .selectAll()
    .where('nextDate', 'is not', null)
    .$narrowType<{ nextDate: string }>()
    .execute();

  for (const series of allSeries) {
    const { dates, nextDate } = getWeeklyDates(series.nextDate, gym);
    const sessions = dates
      .filter((date) => !findRangeOn(closures, date))
      .map((date) => toSessionColumns({ ...series, date }, gym.settings.timeZone))
      .map((columns) => ({
        ...columns,
        seriesId: series.id,
        status: columns.endsAt < gym.now ? ('done' as const) : ('scheduled' as const),
      }));
    if (sessions.length > 0) {
      await database.insertInto('sessions').values(sessions).execute();
    }
    await database.updateTable('sessionSeries').set({ nextDate }).where('id', '=', series.id).execute();
  }
}
