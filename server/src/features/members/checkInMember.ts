import type { Dependencies } from '../../dependencies.ts';
import { recordManualCheckIn } from '../door/accessEvents.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { getUnsuspendedMember } from './memberQueries.ts';

/** Staff decide who comes in, so no plan is required. Repeating `checkInId` records nothing more. */
export function checkInMember({ database, clock }: Dependencies, userId: string, checkInId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    await getUnsuspendedMember(transaction, userId);
    await recordManualCheckIn(transaction, { id: checkInId, userId, occurredAt: clock.now() });
  });
}
