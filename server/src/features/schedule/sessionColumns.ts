import type { SessionDetails } from '@gym/contract/schedule';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { toGymClockTime, toGymDate, toInstant } from '../../gymTime.ts';

/** The columns of `sessions` that staff edit. */
export interface SessionColumns {
  classTypeId: string;
  trainerId: string;
  roomId: string;
  startsAt: Date;
  endsAt: Date;
  capacity: number;
  creditCost: number;
}

export function toSessionColumns(details: SessionDetails, timeZone: string): SessionColumns {
  const { classTypeId, trainerId, roomId, capacity, creditCost } = details;
  const startsAt = toInstant(details.date, details.startTime, timeZone);
  return {
    classTypeId,
    trainerId,
    roomId,
    startsAt,
    endsAt: addMinutes(startsAt, details.durationMinutes),
    capacity,
    creditCost,
  };
}

export function toSessionDetails(columns: SessionColumns, timeZone: string): SessionDetails {
  const { classTypeId, trainerId, roomId, startsAt, endsAt, capacity, creditCost } = columns;
  return {
    classTypeId,
    trainerId,
    roomId,
    date: toGymDate(startsAt, timeZone),
    startTime: toGymClockTime(startsAt, timeZone),
    durationMinutes: differenceInMinutes(endsAt, startsAt),
    capacity,
    creditCost,
  };
}
