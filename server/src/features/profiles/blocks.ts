import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError, NotFoundError } from '../../http/errors.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';
import { lockActor } from '../users/lockUsers.ts';
import { deleteFollow } from './follows.ts';

interface Block {
  blockerId: string;
  blockedId: string;
}

function publishBlockChange(database: Database, { blockerId, blockedId }: Block): Promise<void> {
  return publishUserDataChange(database, [blockerId, blockedId], ['profiles', 'posts', 'comments', 'conversations']);
}

/** Also ends the follows and follow requests in both directions. */
export function blockMember({ database, clock }: Dependencies, block: Block): Promise<void> {
  const { blockerId, blockedId } = block;

  return database.transaction().execute(async (transaction) => {
    await lockActor(transaction, blockerId, [blockedId]);
    const blockedUser = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(() => new NotFoundError('profile', blockedId));
    if (blockedUser.id === blockerId) {
      throw new BadRequestError('invalid_request', `user ${blockerId} cannot block themself`, { field: 'id' });
    }

    await transaction
      .insertInto('blocks')
      .values({ ...block, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await deleteFollow(transaction, { followerId: blockerId, followeeId: blockedId });
    await deleteFollow(transaction, { followerId: blockedId, followeeId: blockerId });
    await publishBlockChange(transaction, block);
  });
}

export async function unblockMember(database: Database, block: Block): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('blocks')
    .where('blockerId', '=', block.blockerId)
    .where('blockedId', '=', block.blockedId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    await publishBlockChange(database, block);
  }
}
