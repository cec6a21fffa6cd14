import type { Report } from '@gym/contract/reports';
import { sql } from 'kysely';
import type { ReportScope } from './reportScope.ts';

const HOURS_PER_DAY = 24;

/** Counts the sessions that have ended and were not cancelled. */
export function getClassReport({ database, startsAt, endsAt, now }: ReportScope): Promise<Report['classes']> {
  return database
    .selectFrom('sessions')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('bookings')
        .select(({ fn }) => [
          fn.countAll<number>().as('bookedCount'),
          fn.countAll<number>().filterWhere('bookings.status', '=', 'attended').as('attendedCount'),
          fn.countAll<number>().filterWhere('bookings.status', '=', 'noShow').as('noShowCount'),
        ])
        .whereRef('bookings.sessionId', '=', 'sessions.id')
        .where('bookings.status', 'in', ['booked', 'attended', 'noShow'])
        .as('counts'),
    )
    .select(({ fn }) => [
      'classTypes.id',
      'classTypes.name',
      fn.countAll<number>().as('sessionCount'),
      fn.sum<number>('sessions.capacity').as('spotCount'),
      sql<number>`sum(counts.booked_count)::int`.as('bookedCount'),
      sql<number>`sum(counts.attended_count)::int`.as('attendedCount'),
      sql<number>`sum(counts.no_show_count)::int`.as('noShowCount'),
    ])
    .where('sessions.status', '<>', 'cancelled')
    .where('sessions.startsAt', '>=', startsAt)
    .where('sessions.startsAt', '<', endsAt)
    .where('sessions.endsAt', '<=', now)
    .groupBy('classTypes.id')
    .orderBy('bookedCount', 'desc')
    .orderBy('classTypes.name')
    .execute();
}

/** A visit is a granted entry or a check-in at the desk. */
export async function getVisitReport({ database, timeZone, startsAt, endsAt }: ReportScope): Promise<Report['visits']> {
  const rows = await database
    .selectFrom('accessEvents')
    .select(({ fn }) => [
      sql<number>`date_part('hour', occurred_at at time zone ${timeZone})`.as('hour'),
      fn.countAll<number>().as('visitCount'),
    ])
    .where('result', '=', 'granted')
    .where('occurredAt', '>=', startsAt)
    .where('occurredAt', '<', endsAt)
    .groupBy('hour')
    .execute();
  return Array.from(
    { length: HOURS_PER_DAY },
    (_, hour) => rows.find((row) => row.hour === hour) ?? { hour, visitCount: 0 },
  );
}

/** Only shifts with a clock-out count as worked. A shift belongs to the day of its planned start. */
export function getEmployeeHours({ database, startsAt, endsAt }: ReportScope): Promise<Report['employeeHours']> {
  return database
    .selectFrom('shifts')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .leftJoin('formerEmployees', 'formerEmployees.userId', 'users.id')
    .select(({ fn }) => [
      'users.id',
      fn.coalesce('formerEmployees.firstName', 'users.firstName').as('firstName'),
      fn.coalesce('formerEmployees.lastName', 'users.lastName').as('lastName'),
      'avatarImageId',
      fn.countAll<number>().filterWhere('status', '=', 'closed').as('shiftCount'),
      fn.countAll<number>().filterWhere('status', '=', 'missed').as('missedShiftCount'),
      sql<number>`coalesce(sum(floor(extract(epoch from clocked_out_at - clocked_in_at) / 60)), 0)::int`.as(
        'workedMinutes',
      ),
    ])
    .where('status', 'in', ['closed', 'missed'])
    .where('plannedStartsAt', '>=', startsAt)
    .where('plannedStartsAt', '<', endsAt)
    .groupBy(['users.id', 'formerEmployees.userId'])
    .orderBy('workedMinutes', 'desc')
    .orderBy('firstName')
    .execute();
}
