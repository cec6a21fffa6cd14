import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { clock, database } from '../testServer.ts';
import { callApi } from './api.ts';

/** Inserts a 4-hour shift that starts in 10 minutes, without applying any rule. */
export function createShift(employee, { plannedStartsAt = addMinutes(clock.now(), 10), ...columns } = {}) {
  return database
    .insertInto('shifts')
    .values({
      userId: employee.id,
      plannedStartsAt: new Date(plannedStartsAt),
      plannedEndsAt: addHours(plannedStartsAt, 4),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Adds a shift through the planner's API: Tuesday 2027-01-12 from 09:00 to 14:00. */
export async function planShift(staff, employee, overrides = {}) {
  const body = {
    id: randomUUID(),
    userId: employee.id,
    date: '2027-01-12',
    startTime: '09:00',
    endTime: '14:00',
    isWeekly: false,
    ...overrides,
  };
  return (await callApi(staff, 'POST', '/shifts', body)).shift;
}

/** `position` overrides a precise position at the gym. */
export function clockIn(employee, shift, position = {}) {
  return callApi(employee, 'POST', `/work/shifts/${shift.id}/clock-in`, {
    latitude: 40.4168,
    longitude: -3.7038,
    accuracyMeters: 10,
    ...position,
  });
}

export function clockOut(employee, shift) {
  return callApi(employee, 'POST', `/work/shifts/${shift.id}/clock-out`);
}

/** The employee's shift rows, in start order. */
export function getShiftRows(employee) {
  return database
    .selectFrom('shifts')
    .selectAll()
    .where('userId', '=', employee.id)
    .orderBy('plannedStartsAt')
    .execute();
}
