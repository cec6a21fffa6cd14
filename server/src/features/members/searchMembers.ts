import { PAGE_SIZE } from '@gym/contract/common';
import type { MemberSearchResult } from '@gym/contract/members';
import type { Database } from '../../database/database.ts';
import { matchesMemberNumber, matchesMemberSearch } from './memberSearchConditions.ts';

/** The first PAGE_SIZE matches by name, after the holder of the member number. */
export async function searchMembers(database: Database, searchText: string): Promise<MemberSearchResult[]> {
  const users = await database
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName', 'avatarImageId', 'memberNumber', 'phone', 'role', 'suspendedAt'])
    .where(matchesMemberSearch(searchText))
    .where('deletedAt', 'is', null)
    // A sign-in that never finished onboarding may have no name.
    .where('firstName', '<>', '')
    .orderBy(matchesMemberNumber(searchText), 'desc')
    .orderBy('searchName')
    .limit(PAGE_SIZE)
    .execute();
  return users.map(({ suspendedAt, ...user }) => ({ ...user, isSuspended: suspendedAt !== null }));
}
