import type { Database } from '../../database/database.ts';
import { toGymDate, toGymTime } from '../../gymTime.ts';
import { ConflictError } from '../../http/errors.ts';
import type { SessionColumns } from './sessionColumns.ts';

export async function isClosedOn(database: Database, date: string): Promise<boolean> {
  const closure = await database
    .selectFrom('closures')
    .select('id')
    .where('startsOn', '<=', date)
    .where('endsOn', '>=', date)
    .executeTakeFirst();
  return closure !== undefined;
}

async function findSessionConflict(
  database: Database,
  { roomId, trainerId, startsAt, endsAt }: SessionColumns,
  timeZone: string,
  ignoredIds: string[],
): Promise<ConflictError | null> {
  const overlappingSessions = await database
    .selectFrom('sessions')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['sessions.id', 'roomId', 'startsAt', 'name as className'])
    .where('status', '=', 'scheduled')
    .where('startsAt', '<', endsAt)
    .where('endsAt', '>', startsAt)
    .where((eb) => eb('roomId', '=', roomId).or('trainerId', '=', trainerId))
    .orderBy('startsAt')
    .execute();
  const other = overlappingSessions.find(({ id }) => !ignoredIds.includes(id));
  if (!other) {
    return null;
  }

  const details = { className: other.className, startsAt: toGymTime(other.startsAt, timeZone) };
  return other.roomId === roomId
    ? new ConflictError('room_conflict', `roomId ${roomId} is used by session ${other.id}`, {
        ...details,
        field: 'roomId',
      })
    : new ConflictError('trainer_conflict', `trainerId ${trainerId} teaches session ${other.id}`, {
        ...details,
        field: 'trainerId',
      });
}

async function findAppointmentConflict(
  database: Database,
  { trainerId, startsAt, endsAt }: SessionColumns,
  timeZone: string,
): Promise<ConflictError | null> {
  const appointment = await database
    .selectFrom('appointments')
    .select(['id', 'kind', 'startsAt'])
    .where('providerId', '=', trainerId)
    .where('status', '=', 'scheduled')
    .where('startsAt', '<', endsAt)
    .where('endsAt', '>', startsAt)
    .orderBy('startsAt')
    .executeTakeFirst();
  if (!appointment?.startsAt) {
    return null;
  }

  return new ConflictError('trainer_appointment_conflict', `trainerId ${trainerId} has appointment ${appointment.id}`, {
    field: 'trainerId',
    kind: appointment.kind,
    startsAt: toGymTime(appointment.startsAt, timeZone),
  });
}

/**
 * The refusal for a session that overlaps another in its room, or a session or an appointment of its trainer; else null.
 * A session may start at the instant at which another ends. `ignoredIds` names the sessions that the same edit rewrites.
 */
export async function findConflict(
  database: Database,
  columns: SessionColumns,
  timeZone: string,
  ignoredIds: string[] = [],
): Promise<ConflictError | null> {
  return (
    (await findSessionConflict(database, columns, timeZone, ignoredIds)) ??
    findAppointmentConflict(database, columns, timeZone)
  );
}

export async function assertNoConflict(
  database: Database,
  columns: SessionColumns,
  timeZone: string,
  ignoredIds: string[] = [],
): Promise<void> {
  const date = toGymDate(columns.startsAt, timeZone);
  if (await isClosedOn(database, date)) {
    throw new ConflictError('closure_conflict', `date ${date} is within a closure`, { field: 'date', date });
  }
  const conflict = await findConflict(database, columns, timeZone, ignoredIds);
  if (conflict) {
    throw conflict;
  }
}
