import type { ServiceKind, Slot } from '@gym/contract/appointments';
import type { Person } from '@gym/contract/common';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/schema.ts';
import { toGymTime } from '../../gymTime.ts';

const MAX_OFFERED_SLOT_COUNT = 400;

type SlotRow = Selectable<DB['appointmentSlots']> & Omit<Person, 'id'>;

export function selectSlots(
  database: Database,
): SelectQueryBuilder<DB & { slots: DB['appointmentSlots'] }, 'slots' | 'users', SlotRow> {
  return database
    .selectFrom('appointmentSlots as slots')
    .innerJoin('users', 'users.id', 'slots.providerId')
    .selectAll('slots')
    .select(['firstName', 'lastName', 'avatarImageId'])
    .orderBy('slots.startsAt')
    .orderBy('firstName');
}

export function toSlot(
  { id, startsAt, endsAt, providerId, firstName, lastName, avatarImageId }: SlotRow,
  timeZone: string,
): Slot {
  return {
    id,
    startsAt: toGymTime(startsAt, timeZone),
    endsAt: toGymTime(endsAt, timeZone),
    provider: { id: providerId, firstName, lastName, avatarImageId },
  };
}

/** For `selectSlots`: whether a scheduled appointment that meets `condition`, other than `ignoredId`, overlaps the slot. */
function hasOverlappingAppointment(condition: RawBuilder<unknown>, ignoredId: string | null): RawBuilder<boolean> {
  return sql`exists (
    select from appointments
    where ${condition} and status = 'scheduled' and appointments.id is distinct from ${ignoredId}::uuid
      and tstzrange(appointments.starts_at, appointments.ends_at) && tstzrange(slots.starts_at, slots.ends_at)
  )`;
}

/** For `selectSlots`: the provider is still an employee and has neither an appointment nor a class during the slot. */
export function isProviderFree(ignoredAppointmentId: string | null): RawBuilder<boolean> {
  return sql`(
    users.role <> 'member' and users.deleted_at is null
    and not ${hasOverlappingAppointment(sql`appointments.provider_id = slots.provider_id`, ignoredAppointmentId)}
    and not exists (
      select from sessions
      where trainer_id = slots.provider_id and sessions.status = 'scheduled'
        and sessions.starts_at between slots.starts_at - interval '1 day' and slots.ends_at
        and sessions.starts_at < slots.ends_at and sessions.ends_at > slots.starts_at
    )
  )`;
}

/** For `selectSlots`: the member has no other appointment during the slot. */
export function isMemberFree(userId: string, ignoredAppointmentId: string | null): RawBuilder<boolean> {
  return sql`not ${hasOverlappingAppointment(sql`appointments.user_id = ${userId}`, ignoredAppointmentId)}`;
}

interface SlotSearch {
  kind: ServiceKind;
  userId: string;
  now: Date;
  /** The appointment that is being moved: its present time blocks nothing. */
  appointmentId?: string;
  limit?: number;
}

/** Earliest first. */
export function getAvailableSlots(
  database: Database,
  { kind, userId, now, appointmentId, limit = MAX_OFFERED_SLOT_COUNT }: SlotSearch,
): Promise<SlotRow[]> {
  return selectSlots(database)
    .where('kind', '=', kind)
    .where('slots.startsAt', '>', now)
    .where(isProviderFree(appointmentId ?? null))
    .where(isMemberFree(userId, appointmentId ?? null))
    .limit(limit)
    .execute();
}
