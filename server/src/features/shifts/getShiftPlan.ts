import type { ShiftPlan, ShiftRecord } from '@gym/contract/shifts';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime, toInstant } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getShifts } from './shiftQueries.ts';
import { createShiftsToCorrectFilter } from './shiftsToCorrect.ts';

/** Every employee's shifts that start on `date`. */
export async function getShiftPlan({ database, clock }: Dependencies, date: string): Promise<ShiftPlan> {
  const gym = await getGymContext(database, clock);
  const { timeZone } = gym.settings;
  const [shifts, shiftsToCorrect] = await Promise.all([
    getShifts(
      database,
      (eb) =>
        eb('plannedStartsAt', '>=', toInstant(date, '00:00', timeZone)).and(
          'plannedStartsAt',
          '<',
          toInstant(date, '24:00', timeZone),
        ),
      gym,
    ),
    getShifts(database, createShiftsToCorrectFilter(gym), gym),
  ]);
  return { shifts, shiftsToCorrect };
}

/** A shift with its corrections, latest first. */
export async function getShiftRecord({ database, clock }: Dependencies, shiftId: string): Promise<ShiftRecord> {
  const gym = await getGymContext(database, clock);
  const { timeZone } = gym.settings;
  const [[shift], rows] = await Promise.all([
    getShifts(database, (eb) => eb('shifts.id', '=', shiftId), gym),
    database
      .selectFrom('shiftCorrections')
      .innerJoin('users', 'users.id', 'shiftCorrections.actorId')
      .selectAll('shiftCorrections')
      .select(['firstName', 'lastName', 'avatarImageId'])
      .where('shiftId', '=', shiftId)
      .orderBy('sequenceNumber', 'desc')
      .execute(),
  ]);
  if (!shift) {
    throw new NotFoundError('shift', shiftId);
  }

  const corrections = rows.map(({ actorId, firstName, lastName, avatarImageId, ...row }) => ({
    id: row.id,
    actor: { id: actorId, firstName, lastName, avatarImageId },
    reason: row.reason,
    previousClockedInAt: row.previousClockedInAt && toGymTime(row.previousClockedInAt, timeZone),
    previousClockedOutAt: row.previousClockedOutAt && toGymTime(row.previousClockedOutAt, timeZone),
    createdAt: toGymTime(row.createdAt, timeZone),
  }));
  return { shift, corrections };
}
