import { isDeepStrictEqual } from 'node:util';
import type { SeriesScope } from '@gym/contract/planning';
import type { CreateShiftRequest, ShiftDetails } from '@gym/contract/shifts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, formatDayAndTime, toGymTime } from '../../gymTime.ts';
import { ConflictError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { findUnavailableOption, getPlanningOptions } from '../schedule/planningOptions.ts';
import { assertInFuture, assertWithinPlanningRange, getWeeklyDates } from '../schedule/planningRules.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { findOverlappingShift, toPlannedShift, type PlannedShift } from './plannedShift.ts';
import { findAndLockShift, lockShift, publishShiftChange } from './shiftQueries.ts';
import { getShiftStatus, type ShiftRow } from './shiftRules.ts';

/** Resolves to the shift's columns, or rejects with the reason why it cannot be planned. */
async function validateShift(
  transaction: Transaction,
  shiftId: string,
  details: ShiftDetails,
  gym: GymContext,
): Promise<PlannedShift> {
  const { timeZone } = gym.settings;
  const plannedShift = toPlannedShift(details, timeZone);
  assertWithinPlanningRange(details.date, gym);
  const unavailableError = findUnavailableOption(
    'userId',
    details.userId,
    (await getPlanningOptions(transaction)).employees,
  );
  if (unavailableError) {
    throw unavailableError;
  }
  await assertNoOverlap(transaction, plannedShift, timeZone, shiftId);
  return plannedShift;
}

async function assertNoOverlap(
  transaction: Transaction,
  shift: PlannedShift,
  timeZone: string,
  ignoredId?: string,
): Promise<void> {
  const other = await findOverlappingShift(transaction, shift, ignoredId);
  if (other) {
    throw new ConflictError('shift_overlap', `user ${shift.userId} has shift ${other.id} at that time`, {
      field: 'userId',
      startsAt: toGymTime(other.plannedStartsAt, timeZone),
    });
  }
}

function assertPlanned(shift: ShiftRow, gym: GymContext): void {
  const status = getShiftStatus(shift, gym);
  if (status !== 'planned') {
    throw new ConflictError('shift_not_planned', `shift ${shift.id} has status ${status}`);
  }
}

async function recordPlanChange(
  transaction: Transaction,
  actorId: string,
  action: string,
  shift: PlannedShift,
  { settings, now }: GymContext,
): Promise<void> {
  const summary = `${action} ${formatDayAndTime(shift.plannedStartsAt, settings.timeZone)}`;
  await recordAuditEntry(transaction, {
    actorId,
    subjectUserId: shift.userId,
    category: 'shift',
    summary,
    createdAt: now,
  });
  await publishShiftChange(transaction, [shift.userId]);
}

/** Creates the series and its shifts after `date`. Resolves to the series id. */
async function createSeries(
  transaction: Transaction,
  { date, ...template }: ShiftDetails,
  gym: GymContext,
): Promise<string> {
  const { timeZone } = gym.settings;
  const { dates, nextDate } = getWeeklyDates(addDaysToDate(date, 7), gym);
  const series = await transaction
    .insertInto('shiftSeries')
    .values({ ...template, nextDate })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const laterDate of dates) {
    const plannedShift = toPlannedShift({ ...template, date: laterDate }, timeZone);
    await assertNoOverlap(transaction, plannedShift, timeZone);
    await transaction
      .insertInto('shifts')
      .values({ ...plannedShift, seriesId: series.id })
      .execute();
  }
  return series.id;
}

/** A single shift may be in the past, so that unplanned work can be recorded by correcting it. */
export function createShift(
  { database, clock }: Dependencies,
  actorId: string,
  { id, isWeekly, ...details }: CreateShiftRequest,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [details.userId]);
    if (await transaction.selectFrom('shifts').select('id').where('id', '=', id).executeTakeFirst()) {
      return;
    }

    const gym = await getGymContext(transaction, clock);
    const plannedShift = await validateShift(transaction, id, details, gym);
    if (isWeekly) {
      assertInFuture(plannedShift.plannedEndsAt, 'date', gym);
    }
    const seriesId = isWeekly ? await createSeries(transaction, details, gym) : null;
    await transaction
      .insertInto('shifts')
      .values({ ...plannedShift, id, seriesId })
      .execute();
    await recordPlanChange(
      transaction,
      actorId,
      isWeekly ? 'Planned a weekly shift from' : 'Planned a shift on',
      plannedShift,
      gym,
    );
  });
}

/** Changes one planned shift. A shift that goes to another employee leaves its series. */
export function updateShift(
  { database, clock }: Dependencies,
  actorId: string,
  shiftId: string,
  details: ShiftDetails,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const shift = await lockShift(transaction, shiftId, [details.userId]);
    const gym = await getGymContext(transaction, clock);
    const plannedShift = await validateShift(transaction, shiftId, details, gym);
    const { userId, plannedStartsAt, plannedEndsAt } = shift;
    if (isDeepStrictEqual(plannedShift, { userId, plannedStartsAt, plannedEndsAt })) {
      return;
    }
    assertPlanned(shift, gym);

    const seriesId = details.userId === userId ? shift.seriesId : null;
    await transaction
      .updateTable('shifts')
      .set({ ...plannedShift, seriesId })
      .where('id', '=', shiftId)
      .execute();
    const action = `Changed the shift of ${formatDayAndTime(plannedStartsAt, gym.settings.timeZone)}; it now starts on`;
    await recordPlanChange(transaction, actorId, action, plannedShift, gym);
    await publishShiftChange(transaction, [userId]);
  });
}

/** Only planned shifts can be deleted; the others are working-time records. Repeating the request changes nothing. */
export function deleteShifts(
  { database, clock }: Dependencies,
  actorId: string,
  shiftId: string,
  scope: SeriesScope,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const shift = await findAndLockShift(transaction, shiftId);
    if (!shift) {
      return;
    }
    const gym = await getGymContext(transaction, clock);
    assertPlanned(shift, gym);

    if (scope === 'following' && shift.seriesId) {
      await transaction
        .deleteFrom('shifts')
        .where('seriesId', '=', shift.seriesId)
        .where('plannedStartsAt', '>=', shift.plannedStartsAt)
        .where('status', '=', 'planned')
        .execute();
      await transaction.updateTable('shiftSeries').set({ nextDate: null }).where('id', '=', shift.seriesId).execute();
      await recordPlanChange(transaction, actorId, 'Removed a weekly shift from', shift, gym);
    } else {
      await transaction.deleteFrom('shifts').where('id', '=', shiftId).execute();
      await recordPlanChange(transaction, actorId, 'Removed the shift on', shift, gym);
    }
  });
}
