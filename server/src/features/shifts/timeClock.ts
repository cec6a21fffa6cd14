import type { ClockInRequest } from '@gym/contract/shifts';
import { max } from 'date-fns/max';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { assertNoOtherOpenShift, lockShift, publishShiftChange } from './shiftQueries.ts';
import { assertAtGym, getClockInWindow, getShiftStatus, type ShiftRow } from './shiftRules.ts';

async function lockOwnShift(transaction: Transaction, userId: string, shiftId: string): Promise<ShiftRow> {
  const shift = await lockShift(transaction, shiftId);
  if (shift.userId !== userId) {
    throw new NotFoundError('shift', shiftId);
  }
  return shift;
}

/** Repeating the request keeps the first clock-in. */
export function clockIn(
  { database, clock }: Dependencies,
  userId: string,
  shiftId: string,
  position: ClockInRequest,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const shift = await lockOwnShift(transaction, userId, shiftId);
    if (shift.clockedInAt) {
      return;
    }

    const gym = await getGymContext(transaction, clock);
    const { opensAt } = getClockInWindow(shift.plannedStartsAt, gym.settings);
    if (gym.now < opensAt) {
      throw new ConflictError('clock_in_too_early', `clock-in for shift ${shiftId} opens at ${opensAt.toISOString()}`, {
        opensAt: toGymTime(opensAt, gym.settings.timeZone),
      });
    }
    if (getShiftStatus(shift, gym) === 'missed') {
      throw new ConflictError('shift_missed', `shift ${shiftId} has status missed`);
    }
    await assertNoOtherOpenShift(transaction, shift);
    assertAtGym(position, gym.settings);

    await transaction
      .updateTable('shifts')
      .set({
        status: 'open',
        clockedInAt: gym.now,
        clockInLatitude: position.latitude,
        clockInLongitude: position.longitude,
      })
      .where('id', '=', shiftId)
      .execute();
    await publishShiftChange(transaction, [userId]);
  });
}

/** Repeating the request keeps the first clock-out. */
export function clockOut({ database, clock }: Dependencies, userId: string, shiftId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { clockedInAt, clockedOutAt } = await lockOwnShift(transaction, userId, shiftId);
    if (clockedOutAt) {
      return;
    }
    if (!clockedInAt) {
      throw new ConflictError('shift_not_open', `shift ${shiftId} has no clock-in`);
    }

    // The clock of the process that recorded the clock-in may be ahead of this one's.
    await transaction
      .updateTable('shifts')
      .set({ status: 'closed', clockedOutAt: max([clock.now(), clockedInAt]) })
      .where('id', '=', shiftId)
      .execute();
    await publishShiftChange(transaction, [userId]);
  });
}
