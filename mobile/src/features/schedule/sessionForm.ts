import { sessionDetailsSchema, type SessionDetails, type StaffSession } from '@gym/contract/schedule';
import { formatClockTime, getGymDate } from '../../format';
import { wholeNumberTextSchema } from '../../ui/form/wholeNumberTextSchema';

export type SessionValues = Record<keyof SessionDetails, string>;

const { durationMinutes, capacity, creditCost } = sessionDetailsSchema.shape;

export const sessionFormSchema = sessionDetailsSchema.extend({
  durationMinutes: wholeNumberTextSchema.pipe(durationMinutes),
  capacity: wholeNumberTextSchema.pipe(capacity),
  creditCost: wholeNumberTextSchema.pipe(creditCost),
});

export function toSessionValues(session: StaffSession): SessionValues {
  return {
    classTypeId: session.classType.id,
    trainerId: session.trainer.id,
    roomId: session.roomId,
    date: getGymDate(session.startsAt),
    startTime: formatClockTime(session.startsAt),
    durationMinutes: String(session.durationMinutes),
    capacity: String(session.capacity),
    creditCost: String(session.creditCost),
  };
}
