import type { Facilities, SaveClassTypeRequest, SaveRoomRequest } from '@gym/contract/facilities';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { replaceImage } from '../media/attachImages.ts';
import { lockSchedule } from '../schedule/scheduleLocks.ts';

const isArchivedColumn = sql<boolean>`archived_at is not null`.as('isArchived');

export async function getFacilities(database: Database): Promise<Facilities> {
  const [rooms, classTypes] = await Promise.all([
    database
      .selectFrom('rooms')
      .select(['id', 'name', 'defaultCapacity', isArchivedColumn])
      .orderBy('isArchived')
      .orderBy('name')
      .execute(),
    database
      .selectFrom('classTypes')
      .select(['id', 'name', 'description', 'artworkName', 'imageId', isArchivedColumn])
      .orderBy('isArchived')
      .orderBy('name')
      .execute(),
  ]);
  return { rooms, classTypes };
}

async function assertNameIsFree(
  database: Database,
  tableName: 'rooms' | 'classTypes',
  id: string,
  name: string,
): Promise<void> {
  const other = await database
    .selectFrom(tableName)
    .select('id')
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .where('archivedAt', 'is', null)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (other) {
    throw new ConflictError('facility_name_taken', `name "${name}" is used by ${other.id} in ${tableName}`, {
      field: 'name',
    });
  }
}

async function assertNotOnTimetable(
  database: Database,
  column: 'roomId' | 'classTypeId',
  id: string,
  now: Date,
): Promise<void> {
  const usage = await database
    .selectFrom('sessions')
    .select('id')
    .where(column, '=', id)
    .where('status', '=', 'scheduled')
    .where('endsAt', '>', now)
    .unionAll(
      database.selectFrom('sessionSeries').select('id').where(column, '=', id).where('nextDate', 'is not', null),
    )
    .limit(1)
    .executeTakeFirst();
  if (usage) {
    throw new ConflictError('facility_in_use', `${column} ${id} is used by session or series ${usage.id}`);
  }
}

function publishFacilityChange(transaction: Transaction): Promise<void> {
  return publishLiveEvent(transaction, {
    type: 'dataChanged',
    topics: ['facilities', 'sessions'],
    audience: 'everyone',
  });
}

/** Creates or replaces the room `id`. Rooms are archived, never deleted, so past sessions keep theirs. */
export function saveRoom(
  { database, clock }: Dependencies,
  id: string,
  { isArchived, ...room }: SaveRoomRequest,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockSchedule(transaction);
    if (isArchived) {
      await assertNotOnTimetable(transaction, 'roomId', id, clock.now());
    } else {
      await assertNameIsFree(transaction, 'rooms', id, room.name);
    }

    const columns = { ...room, archivedAt: isArchived ? clock.now() : null };
    await transaction
      .insertInto('rooms')
      .values({ id, ...columns })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
    await publishFacilityChange(transaction);
  });
}

/** Creates or replaces the class type `id`. Like rooms, class types are archived and never deleted. */
export function saveClassType(
  dependencies: Dependencies,
  actorId: string,
  id: string,
  { isArchived, ...classType }: SaveClassTypeRequest,
): Promise<void> {
  const { database, clock } = dependencies;

  return database.transaction().execute(async (transaction) => {
    await lockSchedule(transaction);
    if (isArchived) {
      await assertNotOnTimetable(transaction, 'classTypeId', id, clock.now());
    } else {
      await assertNameIsFree(transaction, 'classTypes', id, classType.name);
    }

    const previous = await transaction
      .selectFrom('classTypes')
      .select('imageId')
      .where('id', '=', id)
      .executeTakeFirst();
    await replaceImage(dependencies, transaction, {
      uploaderId: actorId,
      purpose: 'artwork',
      previousImageId: previous?.imageId ?? null,
      nextImageId: classType.imageId,
    });
    const columns = { ...classType, archivedAt: isArchived ? clock.now() : null };
    await transaction
      .insertInto('classTypes')
      .values({ id, ...columns })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
    await publishFacilityChange(transaction);
  });
}
