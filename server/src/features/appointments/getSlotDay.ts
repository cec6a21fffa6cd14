import type { SlotDay } from '@gym/contract/appointments';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, toInstant } from '../../gymTime.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getEmployees } from '../team/getEmployees.ts';
import { selectAppointments, toAppointment } from './appointmentQueries.ts';
import { isProviderFree, selectSlots, toSlot } from './slotQueries.ts';

export async function getSlotDay({ database, clock }: Dependencies, date: string): Promise<SlotDay> {
  const gym = await getGymContext(database, clock);
  const { timeZone } = gym.settings;
  const dayStart = toInstant(date, '00:00', timeZone);
  const dayEnd = toInstant(addDaysToDate(date, 1), '00:00', timeZone);

  const slots = await selectSlots(database)
    .select(isProviderFree(null).as('isProviderFree'))
    .where('startsAt', '>=', dayStart)
    .where('startsAt', '<', dayEnd)
    .execute();
  const appointments = await selectAppointments(database)
    .innerJoin('users as members', 'members.id', 'appointments.userId')
    .select(['members.firstName', 'members.lastName', 'members.avatarImageId'])
    .where('startsAt', '>=', dayStart)
    .where('startsAt', '<', dayEnd)
    .orderBy('startsAt')
    .execute();
  const providers = await getEmployees(database);

  const heldSlotIds = new Set(appointments.filter(({ status }) => status !== 'cancelled').map(({ slotId }) => slotId));
  return {
    date,
    slots: slots
      .filter((slot) => !heldSlotIds.has(slot.id))
      .map((slot) => ({
        ...toSlot(slot, timeZone),
        kind: slot.kind,
        isAvailable: slot.isProviderFree && slot.startsAt > gym.now,
      })),
    appointments: appointments.map(({ firstName, lastName, avatarImageId, ...row }) => ({
      ...toAppointment(row, gym),
      member: { id: row.userId, firstName, lastName, avatarImageId },
    })),
    providers,
  };
}
