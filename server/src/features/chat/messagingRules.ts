import type { MessagingRestriction } from '@gym/contract/chat';
import type { Person } from '@gym/contract/common';
import type { Database } from '../../database/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { hasCommunityAccess } from '../profiles/communityAccess.ts';
import { getRelationship } from '../profiles/getRelationship.ts';
import type { ChatSide } from './chatSide.ts';

/** Resolves to null for reception. Only staff reach a member record that has never used the app. */
export async function getPeer(database: Database, { ownerId, peerId }: ChatSide): Promise<Person | null> {
  if (peerId === null) {
    return null;
  }
  const peer = await database
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName', 'avatarImageId'])
    .where('id', '=', peerId)
    .$if(ownerId !== null, (query) =>
      query.where((eb) => eb('onboardedAt', 'is not', null).or('deletedAt', 'is not', null)),
    )
    .executeTakeFirst();
  if (!peer || peerId === ownerId) {
    throw new NotFoundError('peer', peerId);
  }
  return peer;
}

/** Why `actor` cannot write to the peer of `side`, which must exist, or null if they can. */
export async function findMessagingRestriction(
  database: Database,
  actor: Actor,
  { ownerId, peerId }: ChatSide,
  { isNewChat }: { isNewChat: boolean },
): Promise<MessagingRestriction | null> {
  if (peerId === null) {
    return null;
  }
  const { deletedAt, isProfilePublic, postingSuspendedAt } = await database
    .selectFrom(['users as peer', 'users as sender'])
    .select(['peer.deletedAt', 'peer.isProfilePublic', 'sender.postingSuspendedAt'])
    .where('peer.id', '=', peerId)
    .where('sender.id', '=', actor.id)
    .executeTakeFirstOrThrow();
  if (deletedAt) {
    return 'chat_former_member';
  }
  if (ownerId === null) {
    return null;
  }

  if (postingSuspendedAt) {
    return 'posting_suspended';
  }
  const { isBlocked, isMutualFollow } = await getRelationship(database, ownerId, peerId);
  if (isBlocked) {
    return 'chat_blocked';
  }
  if (isNewChat && !(await hasCommunityAccess(database, actor))) {
    return 'community_access_required';
  }
  return isProfilePublic || isMutualFollow ? null : 'chat_mutual_follow_required';
}
