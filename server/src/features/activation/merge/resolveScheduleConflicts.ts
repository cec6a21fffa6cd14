import type { Transaction } from '../../../database/database.ts';
import { ConflictError } from '../../../http/errors.ts';
import type { AccountPair } from './accountPair.ts';

/**
 * A member has one live booking per session. Cancelling a future one needs the session's lock and may cost a credit, so
 * that is left to the member. Of two past ones, the source's is recorded as cancelled.
 */
export async function resolveBookingConflicts(
  transaction: Transaction,
  { sourceId, targetId }: AccountPair,
  now: Date,
): Promise<void> {
  const duplicates = await transaction
    .selectFrom('bookings')
    .innerJoin('bookings as targetBookings', 'targetBookings.sessionId', 'bookings.sessionId')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['bookings.id', 'bookings.sessionId', 'sessions.startsAt', 'classTypes.name as className'])
    .where('bookings.userId', '=', sourceId)
    .where('bookings.status', 'not in', ['cancelled', 'expired'])
    .where('targetBookings.userId', '=', targetId)
    .where('targetBookings.status', 'not in', ['cancelled', 'expired'])
    .execute();

  for (const { id, sessionId, startsAt, className } of duplicates) {
    if (startsAt > now) {
      throw new ConflictError(
        'activation_booking_conflict',
        `users ${sourceId} and ${targetId} both have a booking for session ${sessionId}`,
        { className },
      );
    }
    await transaction
      .updateTable('bookings')
      .set({ status: 'cancelled', cancellationReason: 'member', cancelledAt: now })
      .where('id', '=', id)
      .execute();
  }
}

/** Of two appointments at the same time, the source's becomes one to schedule again. */
export async function resolveAppointmentConflicts(
  transaction: Transaction,
  { sourceId, targetId }: AccountPair,
): Promise<void> {
  await transaction
    .updateTable('appointments')
    .set({ status: 'unscheduled', slotId: null, providerId: null, startsAt: null, endsAt: null })
    .where('userId', '=', sourceId)
    .where('status', '=', 'scheduled')
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('appointments as other')
          .select('other.id')
          .where('other.userId', '=', targetId)
          .where('other.status', '=', 'scheduled')
          .whereRef('other.startsAt', '<', 'appointments.endsAt')
          .whereRef('other.endsAt', '>', 'appointments.startsAt'),
      ),
    )
    .execute();
}
