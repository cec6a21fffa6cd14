import type { Page } from '@gym/contract/common';
import type { MarkReadRequest, Notification } from '@gym/contract/notifications';
import type { Database } from '../../database/database.ts';
import { createPage, isAfterCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getGymSettings } from '../gym/gymQueries.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';

export async function getNotificationPage(
  database: Database,
  userId: string,
  cursor?: string,
): Promise<Page<Notification>> {
  const query = database
    .selectFrom('notifications')
    .select(['id', 'workflow', 'title', 'body', 'path', 'readAt', 'createdAt'])
    .where('userId', '=', userId)
    .where(isAfterCursor('notifications', cursor))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT);

  const [{ timeZone }, rows] = await Promise.all([getGymSettings(database), query.execute()]);
  return createPage(
    rows.map(({ readAt, createdAt, ...row }) => ({
      ...row,
      isRead: readAt !== null,
      createdAt: toGymTime(createdAt, timeZone),
    })),
  );
}

export function getUnreadCount(database: Database, userId: string): Promise<{ unreadCount: number }> {
  return database
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function markNotificationsRead(
  { database, clock }: Dependencies,
  userId: string,
  { id, includesOlder }: MarkReadRequest,
): Promise<void> {
  const { sequenceNumber } = await database
    .selectFrom('notifications')
    .select('sequenceNumber')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('notification', id));
  await database
    .updateTable('notifications')
    .set({ readAt: clock.now() })
    .where('userId', '=', userId)
    .where('sequenceNumber', includesOlder ? '<=' : '=', sequenceNumber)
    .where('readAt', 'is', null)
    .execute();
  await publishUserDataChange(database, [userId], ['notifications']);
}
