import type { Shift } from '@gym/contract/shifts';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { DB } from '../../database/schema.ts';
import { toGymTime } from '../../gymTime.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { getClockInWindow, getShiftStatus, type ShiftRow } from './shiftRules.ts';

export type ShiftFilter = (eb: ExpressionBuilder<DB, 'shifts'>) => Expression<SqlBool>;

/** The shifts that match `filter`, in start order. */
export async function getShifts(database: Database, filter: ShiftFilter, gym: GymContext): Promise<Shift[]> {
  const { timeZone } = gym.settings;
  const rows = await database
    .selectFrom('shifts')
    .where(filter)
    .innerJoin('users', 'users.id', 'shifts.userId')
    .leftJoin('formerEmployees', 'formerEmployees.userId', 'shifts.userId')
    .selectAll('shifts')
    .select(({ fn }) => [
      fn.coalesce('formerEmployees.firstName', 'users.firstName').as('firstName'),
      fn.coalesce('formerEmployees.lastName', 'users.lastName').as('lastName'),
      'avatarImageId',
    ])
    .orderBy('plannedStartsAt')
    .orderBy('searchName')
    .execute();

  return rows.map((row) => {
    const { userId, firstName, lastName, avatarImageId, clockedInAt, clockedOutAt } = row;
    const { opensAt, closesAt } = getClockInWindow(row.plannedStartsAt, gym.settings);
    return {
      id: row.id,
      employee: { id: userId, firstName, lastName, avatarImageId },
      status: getShiftStatus(row, gym),
      plannedStartsAt: toGymTime(row.plannedStartsAt, timeZone),
      plannedEndsAt: toGymTime(row.plannedEndsAt, timeZone),
      clockInOpensAt: toGymTime(opensAt, timeZone),
      clockInClosesAt: toGymTime(closesAt, timeZone),
      clockedInAt: clockedInAt && toGymTime(clockedInAt, timeZone),
      clockedOutAt: clockedOutAt && toGymTime(clockedOutAt, timeZone),
      workedMinutes: clockedInAt && clockedOutAt ? differenceInMinutes(clockedOutAt, clockedInAt) : 0,
      isWeekly: row.seriesId !== null,
    };
  });
}

/**
 * Takes the lock of the shift's employee, which serializes every change to their shifts. `otherUserIds` are locked in
 * the same statement. Resolves to undefined for an unknown id.
 */
export async function findAndLockShift(
  transaction: Transaction,
  shiftId: string,
  otherUserIds: string[] = [],
): Promise<ShiftRow | undefined> {
  const query = transaction.selectFrom('shifts').selectAll().where('id', '=', shiftId);
  const shift = await query.executeTakeFirst();
  if (!shift) {
    return undefined;
  }
  await lockUsers(transaction, [shift.userId, ...otherUserIds]);
  return query.forUpdate().executeTakeFirst();
}

export async function lockShift(
  transaction: Transaction,
  shiftId: string,
  otherUserIds: string[] = [],
): Promise<ShiftRow> {
  const shift = await findAndLockShift(transaction, shiftId, otherUserIds);
  if (!shift) {
    throw new NotFoundError('shift', shiftId);
  }
  return shift;
}

export async function assertNoOtherOpenShift(database: Database, { id, userId }: ShiftRow): Promise<void> {
  const openShift = await database
    .selectFrom('shifts')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'open')
    .where('id', '<>', id)
    .executeTakeFirst();
  if (openShift) {
    throw new ConflictError('shift_already_open', `shift ${openShift.id} of user ${userId} has no clock-out`);
  }
}

/** Refreshes the screens of these employees and of staff. */
export async function publishShiftChange(database: Database, userIds: string[]): Promise<void> {
  await publishUserDataChange(database, userIds, ['shifts']);
  await publishLiveEvent(database, { type: 'dataChanged', topics: ['shifts', 'desk'], audience: 'staff' });
}
