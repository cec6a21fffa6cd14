import type { PlanningOptions } from '@gym/contract/planning';
import type { SessionDetails } from '@gym/contract/schedule';
import type { Database } from '../../database/database.ts';
import { HttpError } from '../../http/errors.ts';
import { getEmployees } from '../team/getEmployees.ts';

export async function getPlanningOptions(database: Database): Promise<PlanningOptions> {
  const [classTypes, rooms, employees] = await Promise.all([
    database
      .selectFrom('classTypes')
      .select(['id', 'name', 'description', 'artworkName', 'imageId'])
      .where('archivedAt', 'is', null)
      .orderBy('name')
      .execute(),
    database
      .selectFrom('rooms')
      .select(['id', 'name', 'defaultCapacity'])
      .where('archivedAt', 'is', null)
      .orderBy('name')
      .execute(),
    getEmployees(database),
  ]);
  return { classTypes, rooms, employees };
}

/** The refusal for an `id` that is not among `options`, or null. */
export function findUnavailableOption(field: string, id: string, options: { id: string }[]): HttpError | null {
  return options.some((option) => option.id === id)
    ? null
    : new HttpError(404, 'assignment_unavailable', `${field} ${id} is unknown, archived or not an employee`, { field });
}

export async function findUnavailableAssignment(
  database: Database,
  { classTypeId, roomId, trainerId }: Pick<SessionDetails, 'classTypeId' | 'roomId' | 'trainerId'>,
): Promise<HttpError | null> {
  const { classTypes, rooms, employees } = await getPlanningOptions(database);
  return (
    findUnavailableOption('classTypeId', classTypeId, classTypes) ??
    findUnavailableOption('roomId', roomId, rooms) ??
    findUnavailableOption('trainerId', trainerId, employees)
  );
}
