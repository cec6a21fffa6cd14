import type { Dependencies } from '../../dependencies.ts';
import { recordManualCheckIn } from '../door/accessEvents.ts';
import { getUnsuspendedMember } from './memberQueries.ts';

/** Staff decide who comes in, so no plan is required. Repeating `checkInId` records nothing more. */
export async function checkInMember(
  { database, clock }: Dependencies,
  userId: string,
  checkInId: string,
): Promise<void> {
  await getUnsuspendedMember(database, userId);
  await recordManualCheckIn(database, { id: checkInId, userId, occurredAt: clock.now() });
}
