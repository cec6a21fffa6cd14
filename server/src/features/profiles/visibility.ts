import { hasRole } from '@gym/contract/roles';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Actor } from '../../http/server.ts';

// The SQL conditions that decide who sees whom. Every query that returns a member's content filters by one of them.

type UserId = string | Expression<string>;

/** The id of the enclosing query's `users` row. */
export const USER_ID = sql.ref<string>('users.id');

export function isFollowing(followerId: UserId, followeeId: UserId): RawBuilder<boolean> {
  return sql`exists (
    select from follows as approved_follows
    where approved_follows.follower_id = ${followerId} and approved_follows.followee_id = ${followeeId}
      and approved_follows.is_approved
  )`;
}

export function hasBlocked(blockerId: UserId, blockedId: UserId): RawBuilder<boolean> {
  return sql`exists (select from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId})`;
}

export function hasNoBlockBetween(firstUserId: UserId, secondUserId: UserId): RawBuilder<boolean> {
  return sql`(not ${hasBlocked(firstUserId, secondUserId)} and not ${hasBlocked(secondUserId, firstUserId)})`;
}

/** Whether the viewer may read the posts and follower lists of the `users` row. */
export function isContentVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql`(
    users.id = ${viewerId}
    or ((users.is_profile_public or ${isFollowing(viewerId, USER_ID)}) and ${hasNoBlockBetween(viewerId, USER_ID)})
  )`;
}

/** Employees see every avatar and everyone sees theirs. A private member also shows it to those they follow or ask to. */
export function isAvatarVisibleTo(viewer: Actor): RawBuilder<boolean> {
  if (hasRole(viewer.role, 'trainer')) {
    return sql`true`;
  }
  return sql`(
    users.role <> 'member' or ${isContentVisibleTo(viewer.id)}
    or exists (select from follows as own_follows where own_follows.follower_id = users.id and own_follows.followee_id = ${viewer.id})
  )`;
}

/** Requires `posts` joined to its author as `users`. */
export function isPostVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql`(
    posts.deleted_at is null
    and (posts.hidden_at is null or posts.author_id = ${viewerId})
    and (posts.is_news or ${isContentVisibleTo(viewerId)})
  )`;
}

/** Requires `comments`. The caller checks the comment's post. */
export function isCommentVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql`(
    comments.deleted_at is null
    and (comments.hidden_at is null or comments.author_id = ${viewerId})
    and ${hasNoBlockBetween(viewerId, sql.ref<string>('comments.authorId'))}
  )`;
}
