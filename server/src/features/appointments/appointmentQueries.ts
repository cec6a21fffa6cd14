import type { Appointment } from '@gym/contract/appointments';
import type { Person } from '@gym/contract/common';
import { subHours } from 'date-fns/subHours';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Transaction } from '../../database/database.ts';
import type { DB } from '../../database/schema.ts';
import { toGymTime } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';

type AppointmentRow = Selectable<DB['appointments']> &
  Pick<Appointment, 'orderId' | 'name' | 'artworkName' | 'imageId'> & { provider: Person | null };

export function selectAppointments(
  database: Database,
): SelectQueryBuilder<DB, 'appointments' | 'orderItems' | 'plans', AppointmentRow> {
  return database
    .selectFrom('appointments')
    .innerJoin('orderItems', 'orderItems.id', 'appointments.orderItemId')
    .innerJoin('plans', 'plans.id', 'orderItems.planId')
    .selectAll('appointments')
    .select(['orderId', 'orderItems.name', 'artworkName', 'imageId'])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('users')
          .select(['users.id', 'firstName', 'lastName', 'avatarImageId'])
          .whereRef('users.id', '=', 'appointments.providerId'),
      ).as('provider'),
    );
}

/** Changes to an appointment are serialized by its member's lock. With `userId`, another member's is not found. */
export async function getAppointmentRow(
  database: Database,
  appointmentId: string,
  userId?: string,
): Promise<AppointmentRow> {
  const row = await selectAppointments(database).where('appointments.id', '=', appointmentId).executeTakeFirst();
  if (!row || (userId && row.userId !== userId)) {
    throw new NotFoundError('appointment', appointmentId);
  }
  return row;
}

export function toAppointment(row: AppointmentRow, { settings, now }: GymContext): Appointment {
  const { status, startsAt, endsAt, provider } = row;
  const { timeZone } = settings;
  const rescheduleDeadline = status === 'scheduled' && startsAt ? subHours(startsAt, settings.rescheduleHours) : null;

  return {
    ...row,
    slot:
      startsAt && endsAt && provider
        ? { startsAt: toGymTime(startsAt, timeZone), endsAt: toGymTime(endsAt, timeZone), provider }
        : null,
    canSchedule: status === 'unscheduled' || (rescheduleDeadline !== null && now <= rescheduleDeadline),
    reschedulableUntil: rescheduleDeadline && toGymTime(rescheduleDeadline, timeZone),
  };
}

export async function publishAppointmentChange(transaction: Transaction, userId: string): Promise<void> {
  await publishUserDataChange(transaction, [userId], ['appointments', 'orders']);
  await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['slots'], audience: 'everyone' });
}
