import type { Selectable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { DB } from '../../database/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { lockSchedule } from '../schedule/scheduleLocks.ts';
import { lockActor } from '../users/lockUsers.ts';
import { getAppointmentRow, publishAppointmentChange, toAppointment } from './appointmentQueries.ts';
import { isMemberFree, isProviderFree, selectSlots } from './slotQueries.ts';

/**
 * The provider's lock serializes overlapping slots, and the share lock keeps staff from deleting the slot meanwhile.
 * Users come first, because deleting the provider's account deletes their slots under the user's lock.
 */
async function lockSlot(
  transaction: Transaction,
  userId: string,
  slotId: string,
): Promise<Selectable<DB['appointmentSlots']>> {
  const slotQuery = transaction.selectFrom('appointmentSlots').selectAll().where('id', '=', slotId);
  const createError = (): Error => new NotFoundError('slot', slotId);
  const { providerId } = await slotQuery.executeTakeFirstOrThrow(createError);
  await lockActor(transaction, userId, [providerId]);
  return slotQuery.forKeyShare().executeTakeFirstOrThrow(createError);
}

/** Gives an appointment its first time, or moves it. Repeating the request changes nothing. */
export function scheduleAppointment(
  { database, clock }: Dependencies,
  userId: string,
  appointmentId: string,
  slotId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockSchedule(transaction);
    const slot = await lockSlot(transaction, userId, slotId);
    const appointment = await getAppointmentRow(transaction, appointmentId, userId);
    if (appointment.status === 'done' || appointment.status === 'cancelled') {
      throw new ConflictError('appointment_closed', `appointment ${appointmentId} has status ${appointment.status}`);
    }
    if (appointment.slotId === slotId) {
      return;
    }
    if (appointment.kind !== slot.kind) {
      throw new NotFoundError(`${appointment.kind} slot`, slotId);
    }

    const gym = await getGymContext(transaction, clock);
    if (!toAppointment(appointment, gym).canSchedule) {
      throw new ConflictError(
        'reschedule_closed',
        `appointment ${appointmentId} starts in under ${gym.settings.rescheduleHours} hours`,
      );
    }
    if (slot.startsAt <= gym.now) {
      throw new ConflictError('slot_in_past', `slot ${slotId} started at ${slot.startsAt.toISOString()}`);
    }
    const availability = await selectSlots(transaction)
      .select([
        isProviderFree(appointmentId).as('isProviderFree'),
        isMemberFree(userId, appointmentId).as('isMemberFree'),
      ])
      .where('slots.id', '=', slotId)
      .executeTakeFirstOrThrow();
    if (!availability.isProviderFree) {
      throw new ConflictError('slot_taken', `provider ${slot.providerId} is not free during slot ${slotId}`);
    }
    if (!availability.isMemberFree) {
      throw new ConflictError('appointment_overlap', `user ${userId} has another appointment during slot ${slotId}`);
    }

    const { providerId, startsAt, endsAt } = slot;
    await transaction
      .updateTable('appointments')
      .set({ status: 'scheduled', slotId, providerId, startsAt, endsAt })
      .where('id', '=', appointmentId)
      .execute();
    await publishAppointmentChange(transaction, userId);
  });
}
