import type { Page } from '@gym/contract/common';
import type { Member } from '@gym/contract/profiles';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { getMembersPage } from './memberQueries.ts';
import { hasNoBlockBetween, isContentVisibleTo, isFollowing, USER_ID } from './visibility.ts';

interface FollowsRequest {
  userId: string;
  direction: 'followers' | 'following';
  cursor?: string;
}

export async function getFollowsPage(
  database: Database,
  viewer: Actor,
  { userId, direction, cursor }: FollowsRequest,
): Promise<Page<Member>> {
  await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(isContentVisibleTo(viewer.id))
    .executeTakeFirstOrThrow(() => new NotFoundError('profile', userId));

  const isListed = direction === 'followers' ? isFollowing(USER_ID, userId) : isFollowing(userId, USER_ID);
  return getMembersPage(database, viewer, sql`${isListed} and ${hasNoBlockBetween(viewer.id, USER_ID)}`, cursor);
}

export function getFollowRequestsPage(database: Database, viewer: Actor, cursor?: string): Promise<Page<Member>> {
  const hasRequested = sql<boolean>`users.id in (select follower_id from follows where followee_id = ${viewer.id} and not is_approved)`;
  return getMembersPage(database, viewer, hasRequested, cursor);
}
