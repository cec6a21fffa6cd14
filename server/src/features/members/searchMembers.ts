import { PAGE_SIZE } from '@gym/contract/common';
import type { MemberSearchResult } from '@gym/contract/members';
import type { Database } from '../../database/database.ts';
import { matchesMemberNumber, matchesMemberSearch } from './memberSearchConditions.ts';

/** The first PAGE_SIZE matches by name, after the holder of the member number. */
export async function searchMembers(database: Database, searchText: string): Promise<MemberSearchResult[]> {
  let query = database
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName', 'avatarImageId', 'memberNumber', 'phone', 'role', 'suspendedAt'])
    .where(matchesMemberSearch(searchText))
    .where('deletedAt', 'is', null)
    // A sign-in that never finished onboarding may have no name.
    .where('firstName', '<>', '')
    .limit(PAGE_SIZE);
  // Ordering by name alone lets a search for one letter stop at the first PAGE_SIZE index entries.
  if (/\d/.test(searchText)) {
    query = query.orderBy(matchesMemberNumber(searchText), 'desc');
  }

  const users = await query.orderBy('searchName').execute();
  return users.map(({ suspendedAt, ...user }) => ({ ...user, isSuspended: suspendedAt !== null }));
}
