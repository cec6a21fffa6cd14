import type { PublishSlotsRequest } from '@gym/contract/appointments';
import { addMinutes } from 'date-fns/addMinutes';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, formatDate, formatDayAndTime, toInstant } from '../../gymTime.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { lockUsers } from '../users/lockUsers.ts';

function getSlotTimes(request: PublishSlotsRequest, timeZone: string): { startsAt: Date; endsAt: Date }[] {
  const { durationMinutes, intervalMinutes } = request;
  const times = [];
  for (let weekIndex = 0; weekIndex < request.weekCount; weekIndex += 1) {
    const date = addDaysToDate(request.date, weekIndex * 7);
    const lastStartsAt = addMinutes(toInstant(date, request.endTime, timeZone), -durationMinutes);
    for (
      let startsAt = toInstant(date, request.startTime, timeZone);
      startsAt <= lastStartsAt;
      startsAt = addMinutes(startsAt, intervalMinutes)
    ) {
      times.push({ startsAt, endsAt: addMinutes(startsAt, durationMinutes) });
    }
  }
  return times;
}

async function recordSlotChange(
  transaction: Transaction,
  actorId: string,
  providerId: string,
  summary: string,
  createdAt: Date,
): Promise<void> {
  await recordAuditEntry(transaction, { actorId, subjectUserId: providerId, category: 'settings', summary, createdAt });
  await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['slots'], audience: 'everyone' });
}

/** Resolves to the number of new slots. Slots that exist or are in the past are skipped. */
export function publishSlots(
  { database, clock }: Dependencies,
  actorId: string,
  request: PublishSlotsRequest,
): Promise<number> {
  const { kind, providerId } = request;

  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [providerId]);
    const provider = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', providerId)
      .where('role', '<>', 'member')
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    if (!provider) {
      throw new NotFoundError('employee', providerId);
    }
    const { settings, now } = await getGymContext(transaction, clock);
    const times = getSlotTimes(request, settings.timeZone).filter(({ startsAt }) => startsAt > now);
    if (times.length === 0) {
      throw new ConflictError('slot_in_past', `every slot from date ${request.date} is in the past`, { field: 'date' });
    }

    const slots = await transaction
      .insertInto('appointmentSlots')
      .values(times.map((time) => ({ ...time, kind, providerId })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    if (slots.length > 0) {
      await recordSlotChange(
        transaction,
        actorId,
        providerId,
        `Published ${kind} slots from ${formatDate(request.date)} (${slots.length})`,
        now,
      );
    }
    return slots.length;
  });
}

/** Deleting a slot that is already gone succeeds. */
export function deleteSlot({ database, clock }: Dependencies, actorId: string, slotId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const slot = await transaction
      .selectFrom('appointmentSlots')
      .selectAll()
      .where('id', '=', slotId)
      .forUpdate()
      .executeTakeFirst();
    if (!slot) {
      return;
    }
    const appointment = await transaction
      .selectFrom('appointments')
      .select('id')
      .where('slotId', '=', slotId)
      .where('status', '=', 'scheduled')
      .executeTakeFirst();
    if (appointment) {
      throw new ConflictError('slot_booked', `slot ${slotId} is held by appointment ${appointment.id}`);
    }

    const { settings, now } = await getGymContext(transaction, clock);
    await transaction.deleteFrom('appointmentSlots').where('id', '=', slotId).execute();
    await recordSlotChange(
      transaction,
      actorId,
      slot.providerId,
      `Removed the ${slot.kind} slot on ${formatDayAndTime(slot.startsAt, settings.timeZone)}`,
      now,
    );
  });
}
