import type { Database } from '../../database/database.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';

/** Going public approves the waiting follow requests. Going private keeps the current followers. */
export function setProfilePrivacy(database: Database, userId: string, isProfilePublic: boolean): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ isProfilePublic }).where('id', '=', userId).execute();
    if (isProfilePublic) {
      const approvedFollows = await transaction
        .updateTable('follows')
        .set({ isApproved: true })
        .where('followeeId', '=', userId)
        .where('isApproved', '=', false)
        .returning('followerId')
        .execute();
      await publishUserDataChange(
        transaction,
        approvedFollows.map((follow) => follow.followerId),
        ['profiles', 'posts'],
      );
    }
  });
}
