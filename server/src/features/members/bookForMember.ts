import type { BookSessionRequest } from '@gym/contract/bookings';
import type { Dependencies } from '../../dependencies.ts';
import { bookSession } from '../bookings/bookSession.ts';
import { publishMemberChange } from './memberQueries.ts';

/** Books under the rules that apply to the member's own booking. */
export async function bookForMember(
  dependencies: Dependencies,
  staffId: string,
  userId: string,
  request: BookSessionRequest,
): Promise<void> {
  await bookSession(dependencies, userId, { ...request, staffId });
  await publishMemberChange(dependencies.database, userId);
}
