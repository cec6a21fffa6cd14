import type { Page } from '@gym/contract/common';
import type { Promotion } from '@gym/contract/promotions';
import type { Database } from '../../database/database.ts';
import { createPage, isAfterCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { toGymTime } from '../../gymTime.ts';
import { getGymSettings } from '../gym/gymQueries.ts';

/** Members who have opted in to promotions and are signed in on a device that receives pushes. */
export async function countPushRecipients(database: Database): Promise<number> {
  const { recipientCount } = await database
    .selectFrom('notificationPreferences')
    .innerJoin('authSessions', 'authSessions.userId', 'notificationPreferences.userId')
    .innerJoin('deviceTokens', 'deviceTokens.authSessionId', 'authSessions.id')
    .select((eb) => eb.fn.count<number>('authSessions.userId').distinct().as('recipientCount'))
    .where('arePromotionsEnabled', '=', true)
    .where(
      'authSessions.userId',
      'not in',
      database.selectFrom('users').select('id').where('suspendedAt', 'is not', null),
    )
    .executeTakeFirstOrThrow();
  return recipientCount;
}

/** Latest first. */
export async function getPromotionsPage(database: Database, cursor?: string): Promise<Page<Promotion>> {
  const query = database
    .selectFrom('promotions')
    .innerJoin('users', 'users.id', 'promotions.authorId')
    .select([
      'promotions.id',
      'title',
      'body',
      'pushRecipientCount',
      'promotions.createdAt',
      'firstName as authorFirstName',
    ])
    .where(isAfterCursor('promotions', cursor))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT);

  const [{ timeZone }, promotions] = await Promise.all([getGymSettings(database), query.execute()]);
  return createPage(
    promotions.map((promotion) => ({ ...promotion, createdAt: toGymTime(promotion.createdAt, timeZone) })),
  );
}
