import type { BookSessionRequest } from '@gym/contract/bookings';
import type { Dependencies } from '../../dependencies.ts';
import { bookSession } from '../bookings/bookSession.ts';
import { getUnsuspendedMember, publishMemberChange } from './memberQueries.ts';

/** Books under the rules that apply to the member's own booking. */
export async function bookForMember(
  dependencies: Dependencies,
  staffId: string,
  userId: string,
  request: BookSessionRequest,
): Promise<void> {
  await getUnsuspendedMember(dependencies.database, userId);
  await bookSession(dependencies, userId, { ...request, staffId });
  await publishMemberChange(dependencies.database, userId);
}
