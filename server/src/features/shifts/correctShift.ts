import type { CorrectShiftRequest } from '@gym/contract/shifts';
import { max } from 'date-fns/max';
import type { Dependencies } from '../../dependencies.ts';
import { formatDayAndTime, toInstant } from '../../gymTime.ts';
import { BadRequestError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { assertNoOtherOpenShift, lockShift, publishShiftChange } from './shiftQueries.ts';
import { getEndInstant } from './shiftRules.ts';

function assertNotInFuture(instant: Date, field: string, now: Date): void {
  if (instant > now) {
    throw new BadRequestError('time_in_future', `${field} gives ${instant.toISOString()}, which is in the future`, {
      field,
    });
  }
}

/** Replaces the clock times and keeps the previous ones with the reason. Repeating the request changes nothing. */
export function correctShift(
  { database, clock }: Dependencies,
  actorId: string,
  shiftId: string,
  { id, date, clockInTime, clockOutTime, reason }: CorrectShiftRequest,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const shift = await lockShift(transaction, shiftId);
    if (
      await transaction
        .selectFrom('shiftCorrections')
        .select('id')
        .where('id', '=', id)
        .where('shiftId', '=', shiftId)
        .executeTakeFirst()
    ) {
      return;
    }

    const { settings, now } = await getGymContext(transaction, clock);
    const clockedInAt = toInstant(date, clockInTime, settings.timeZone);
    const clockedOutAt =
      clockOutTime === null
        ? null
        : max([clockedInAt, getEndInstant(date, clockInTime, clockOutTime, settings.timeZone)]);
    assertNotInFuture(clockedInAt, 'clockInTime', now);
    if (clockedOutAt) {
      assertNotInFuture(clockedOutAt, 'clockOutTime', now);
    } else {
      await assertNoOtherOpenShift(transaction, shift);
    }

    await transaction
      .insertInto('shiftCorrections')
      .values({
        id,
        shiftId,
        actorId,
        reason,
        previousClockedInAt: shift.clockedInAt,
        previousClockedOutAt: shift.clockedOutAt,
        createdAt: now,
      })
      .execute();
    await transaction
      .updateTable('shifts')
      .set({ status: clockedOutAt ? 'closed' : 'open', clockedInAt, clockedOutAt })
      .where('id', '=', shiftId)
      .execute();
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: shift.userId,
      category: 'shift',
      summary: `Corrected the shift of ${formatDayAndTime(shift.plannedStartsAt, settings.timeZone)} to ${clockInTime}–${clockOutTime ?? 'open'}`,
      createdAt: now,
    });
    await publishShiftChange(transaction, [shift.userId]);
  });
}
