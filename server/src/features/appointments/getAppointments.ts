import type { Appointment, AppointmentDetail, ServiceKind, Slot } from '@gym/contract/appointments';
import type { Dependencies } from '../../dependencies.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getAppointmentRow, selectAppointments, toAppointment } from './appointmentQueries.ts';
import { getAvailableSlots, toSlot } from './slotQueries.ts';

export async function getOpenAppointments({ database, clock }: Dependencies, userId: string): Promise<Appointment[]> {
  const gym = await getGymContext(database, clock);
  const rows = await selectAppointments(database)
    .where('userId', '=', userId)
    .where((eb) =>
      eb.or([eb('status', '=', 'unscheduled'), eb('status', '=', 'scheduled').and('endsAt', '>', gym.now)]),
    )
    .orderBy('startsAt', (order) => order.asc().nullsFirst())
    .orderBy('sequenceNumber')
    .execute();
  return rows.map((row) => toAppointment(row, gym));
}

export async function getAppointmentDetail(
  { database, clock }: Dependencies,
  userId: string,
  appointmentId: string,
): Promise<AppointmentDetail> {
  const gym = await getGymContext(database, clock);
  const row = await getAppointmentRow(database, appointmentId, userId);
  const appointment = toAppointment(row, gym);
  const slots = appointment.canSchedule
    ? await getAvailableSlots(database, { kind: row.kind, userId, now: gym.now, appointmentId })
    : [];
  return {
    appointment,
    slots: slots.filter((slot) => slot.id !== row.slotId).map((slot) => toSlot(slot, gym.settings.timeZone)),
  };
}

export async function getOfferedSlots(
  { database, clock }: Dependencies,
  userId: string,
  kind: ServiceKind,
): Promise<Slot[]> {
  const { settings, now } = await getGymContext(database, clock);
  const slots = await getAvailableSlots(database, { kind, userId, now });
  return slots.map((slot) => toSlot(slot, settings.timeZone));
}
