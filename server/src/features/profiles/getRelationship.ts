import type { Database } from '../../database/database.ts';
import { hasBlocked, isFollowing } from './visibility.ts';

interface Relationship {
  /** Either user has blocked the other. */
  isBlocked: boolean;
  isMutualFollow: boolean;
}

export function getRelationship(database: Database, userId: string, otherUserId: string): Promise<Relationship> {
  return database
    .selectNoFrom((eb) => [
      eb
        .or([hasBlocked(userId, otherUserId), hasBlocked(otherUserId, userId)])
        .$castTo<boolean>()
        .as('isBlocked'),
      eb
        .and([isFollowing(userId, otherUserId), isFollowing(otherUserId, userId)])
        .$castTo<boolean>()
        .as('isMutualFollow'),
    ])
    .executeTakeFirstOrThrow();
}
