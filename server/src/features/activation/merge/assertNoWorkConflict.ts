import type { Transaction } from '../../../database/database.ts';
import { ConflictError } from '../../../http/errors.ts';
import type { AccountPair } from './accountPair.ts';

/** An employee has one open shift, and provides one appointment at a time. Staff have to resolve a conflict first. */
export async function assertNoWorkConflict(
  transaction: Transaction,
  { sourceId, targetId }: AccountPair,
): Promise<void> {
  const openShifts = await transaction
    .selectFrom('shifts')
    .select('id')
    .where('userId', 'in', [sourceId, targetId])
    .where('status', '=', 'open')
    .execute();
  if (openShifts.length > 1) {
    throw new ConflictError('activation_shift_conflict', `users ${sourceId} and ${targetId} both have an open shift`);
  }

  const overlappingAppointment = await transaction
    .selectFrom(['appointments', 'appointments as other'])
    .select('appointments.id')
    .where('appointments.providerId', '=', sourceId)
    .where('appointments.status', '=', 'scheduled')
    .where('other.providerId', '=', targetId)
    .where('other.status', '=', 'scheduled')
    .whereRef('other.startsAt', '<', 'appointments.endsAt')
    .whereRef('other.endsAt', '>', 'appointments.startsAt')
    .executeTakeFirst();
  if (overlappingAppointment) {
    throw new ConflictError(
      'activation_appointment_conflict',
      `appointment ${overlappingAppointment.id} of provider ${sourceId} overlaps one of provider ${targetId}`,
    );
  }
}
