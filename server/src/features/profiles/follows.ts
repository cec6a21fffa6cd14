import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError, ConflictError, NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { lockActor } from '../users/lockUsers.ts';
import { getProfile } from './getProfile.ts';

interface Follow {
  followerId: string;
  followeeId: string;
}

/** Follows a public profile at once, and sends a request to a private one. */
export function followMember(dependencies: Dependencies, follower: Actor, followeeId: string): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    // Serializes the follow with a block or a privacy change by either user.
    await lockActor(transaction, follower.id, [followeeId]);
    const followee = await getProfile(transaction, follower, followeeId);
    if (followee.id === follower.id) {
      throw new BadRequestError('invalid_request', `user ${follower.id} cannot follow themself`, { field: 'id' });
    }
    if (followee.isFormerMember) {
      throw new NotFoundError('profile', followeeId);
    }
    if (followee.isBlocked) {
      throw new ConflictError('member_blocked', `user ${follower.id} has blocked user ${followeeId}`);
    }
    if (followee.followStatus !== 'none') {
      return;
    }

    await transaction
      .insertInto('follows')
      .values({
        followerId: follower.id,
        followeeId,
        isApproved: !followee.isPrivate,
        createdAt: dependencies.clock.now(),
      })
      .execute();
    await publishUserDataChange(transaction, [followee.id], ['profiles']);
    if (followee.isPrivate) {
      const { firstName, lastName } = await getProfile(transaction, follower, follower.id);
      await createNotifications(dependencies, transaction, [
        {
          userId: followee.id,
          senderId: follower.id,
          workflow: 'account-update',
          title: 'Follow request',
          body: `${firstName} ${lastName} asked to follow you.`,
          path: '/account/follow-requests',
          deduplicationKey: `follow-request:${follower.id}`,
        },
      ]);
    }
  });
}

/** Unfollows, withdraws or declines a request, or removes a follower. */
export async function deleteFollow(database: Database, { followerId, followeeId }: Follow): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    await publishUserDataChange(database, [followerId, followeeId], ['profiles', 'posts']);
  }
}

export async function approveFollowRequest(database: Database, { followerId, followeeId }: Follow): Promise<void> {
  await database
    .updateTable('follows')
    .set({ isApproved: true })
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .returning('followerId')
    .executeTakeFirstOrThrow(() => new NotFoundError('follow request of user', followerId));
  await publishUserDataChange(database, [followerId], ['profiles', 'posts']);
}
