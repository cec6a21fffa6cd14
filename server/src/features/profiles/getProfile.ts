import type { Profile } from '@gym/contract/profiles';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { buildMemberJson } from './memberQueries.ts';
import { hasBlocked, isContentVisibleTo, USER_ID } from './visibility.ts';

/** A member who has blocked the viewer, or who has never used the app, has no profile. */
export async function getProfile(database: Database, viewer: Actor, userId: string): Promise<Profile> {
  const { member, role, ...profile } = await database
    .selectFrom('users')
    .select([
      'role',
      buildMemberJson(viewer).as('member'),
      hasBlocked(viewer.id, USER_ID).as('isBlocked'),
      isContentVisibleTo(viewer.id).as('isContentVisible'),
      sql<number>`(
        select count(*) from posts
        where author_id = users.id and not is_news and deleted_at is null and (hidden_at is null or author_id = ${viewer.id})
      )`.as('postCount'),
      sql<number>`(select count(*) from follows where followee_id = users.id and is_approved)`.as('followerCount'),
      sql<number>`(select count(*) from follows where follower_id = users.id and is_approved)`.as('followingCount'),
      sql<number>`(
        select count(*) from follows where followee_id = users.id and not is_approved and users.id = ${viewer.id}
      )`.as('followRequestCount'),
    ])
    .where('id', '=', userId)
    .where((eb) =>
      eb.or([eb('onboardedAt', 'is not', null), eb('role', '<>', 'member'), eb('deletedAt', 'is not', null)]),
    )
    .where((eb) => eb.not(hasBlocked(USER_ID, viewer.id)))
    .executeTakeFirstOrThrow(() => new NotFoundError('profile', userId));
  return { ...member, ...profile, isEmployee: role !== 'member' };
}
