import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { lockSchedule } from '../schedule/scheduleLocks.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { getAppointmentRow, publishAppointmentChange, toAppointment } from './appointmentQueries.ts';
import { isMemberFree, isProviderFree, selectSlots } from './slotQueries.ts';

/** Gives an appointment its first time, or moves it. Repeating the request changes nothing. */
export function scheduleAppointment(
  { database, clock }: Dependencies,
  userId: string,
  appointmentId: string,
  slotId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockSchedule(transaction);
    // The share lock keeps staff from deleting the slot meanwhile; the provider's lock serializes overlapping slots.
    const slot = await transaction
      .selectFrom('appointmentSlots')
      .selectAll()
      .where('id', '=', slotId)
      .forKeyShare()
      .executeTakeFirst();
    if (!slot) {
      throw new NotFoundError('slot', slotId);
    }
    await lockUsers(transaction, [userId, slot.providerId]);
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
