import type { ProfileRequest } from '@gym/contract/account';
import type { CurrentUser } from '@gym/contract/users';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';
import { replaceImage } from '../media/attachImages.ts';
import { assertMinimumAge } from '../users/assertMinimumAge.ts';
import { getCurrentUser } from '../users/getCurrentUser.ts';

export async function updateProfile(
  { database, clock }: Dependencies,
  userId: string,
  request: ProfileRequest,
): Promise<CurrentUser> {
  assertMinimumAge(request.birthDate, await getGymContext(database, clock));
  // A request that races with the account's deletion must not restore the data.
  await database.updateTable('users').set(request).where('id', '=', userId).where('deletedAt', 'is', null).execute();
  await publishUserDataChange(database, [userId], ['me']);
  return getCurrentUser(database, clock, userId);
}

export function updateAvatar(dependencies: Dependencies, userId: string, imageId: string | null): Promise<CurrentUser> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select('avatarImageId')
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new NotFoundError('user', userId));
    await replaceImage(dependencies, transaction, {
      uploaderId: userId,
      purpose: 'avatar',
      previousImageId: user.avatarImageId,
      nextImageId: imageId,
    });
    await transaction.updateTable('users').set({ avatarImageId: imageId }).where('id', '=', userId).execute();
    await publishUserDataChange(transaction, [userId], ['me']);
    return getCurrentUser(transaction, dependencies.clock, userId);
  });
}
