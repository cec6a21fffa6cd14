import type { Transaction } from '../../database/database.ts';
import { changeGrantBalance, grantCredits } from './creditLedger.ts';

interface BookingRefund {
  bookingId: string;
  userId: string;
  description: string;
  /** Credits whose grant expires before this date are returned as a new grant that expires on it. */
  minimumExpiresOn: string;
  createdAt: Date;
}

/** Returns each credit to the grant that paid it. The caller holds the user's lock and refunds a booking once. */
export async function refundBookingCredits(
  transaction: Transaction,
  { minimumExpiresOn, ...refund }: BookingRefund,
): Promise<void> {
  const charges = await transaction
    .selectFrom('creditLedgerEntries')
    .innerJoin('creditGrants', 'creditGrants.id', 'creditLedgerEntries.grantId')
    .select(['grantId', 'creditChange', 'expiresOn', 'orderItemId'])
    .where('bookingId', '=', refund.bookingId)
    .where('reason', '=', 'booking')
    .where('revokedAt', 'is', null)
    .execute();

  const cause = { ...refund, reason: 'cancellation' } as const;
  for (const { grantId, creditChange, expiresOn, orderItemId } of charges) {
    if (expiresOn !== null && expiresOn < minimumExpiresOn) {
      await grantCredits(transaction, { creditCount: -creditChange, expiresOn: minimumExpiresOn, orderItemId }, cause);
    } else {
      await changeGrantBalance(transaction, grantId, -creditChange, cause);
    }
  }
}
