import type { ClockInRequest } from '@gym/contract/shifts';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { getDistance } from 'geolib';
import type { Selectable } from 'kysely';
import type { Shifts, ShiftStatus } from '../../database/schema.ts';
import { addDaysToDate, toInstant } from '../../gymTime.ts';
import { ConflictError } from '../../http/errors.ts';
import type { GymContext, GymSettings } from '../gym/gymQueries.ts';

export type ShiftRow = Selectable<Shifts>;

/** `opensAt` is inclusive; at `closesAt` the shift is missed. */
export function getClockInWindow(plannedStartsAt: Date, settings: GymSettings): { opensAt: Date; closesAt: Date } {
  return {
    opensAt: subMinutes(plannedStartsAt, settings.clockInEarlyMinutes),
    closesAt: addMinutes(plannedStartsAt, settings.missedShiftMinutes),
  };
}

/** Derived from the clock, so a late job never admits a late clock-in. */
export function getShiftStatus({ status, plannedStartsAt }: ShiftRow, { settings, now }: GymContext): ShiftStatus {
  return status === 'planned' && now >= getClockInWindow(plannedStartsAt, settings).closesAt ? 'missed' : status;
}

/** An `endTime` before `startTime` is on the next day. */
export function getEndInstant(date: string, startTime: string, endTime: string, timeZone: string): Date {
  return toInstant(endTime < startTime ? addDaysToDate(date, 1) : date, endTime, timeZone);
}

export function assertAtGym(position: ClockInRequest, { latitude, longitude, clockInRadiusMeters }: GymSettings): void {
  if (latitude === null || longitude === null) {
    throw new ConflictError('gym_location_missing', 'gym_settings has no latitude and longitude');
  }
  if (position.accuracyMeters !== null && position.accuracyMeters > clockInRadiusMeters) {
    throw new ConflictError(
      'location_imprecise',
      `accuracyMeters ${position.accuracyMeters} exceeds clockInRadiusMeters ${clockInRadiusMeters}`,
    );
  }
  const distanceMeters = getDistance(position, { latitude, longitude });
  if (distanceMeters > clockInRadiusMeters) {
    throw new ConflictError(
      'clock_in_too_far',
      `distanceMeters ${distanceMeters} exceeds clockInRadiusMeters ${clockInRadiusMeters}`,
    );
  }
}
