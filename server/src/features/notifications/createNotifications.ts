import type { Workflow } from '@gym/contract/notifications';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';
import { pushNotificationsJob } from './pushNotificationsJob.ts';

export interface NewNotification {
  userId: string;
  workflow: Workflow;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
  /** The user whose name or words the text holds. Deleting that account deletes the notification. */
  senderId?: string;
  /** A user gets one notification per key. */
  deduplicationKey?: string;
  /** The push is dropped after this instant. */
  expiresAt?: Date;
}

const BATCH_SIZE = 100;

/** A deleted user keeps their bookings until a job cancels them, so callers can still name that user. */
async function omitDeletedUsers(
  transaction: Transaction,
  notifications: NewNotification[],
): Promise<NewNotification[]> {
  const userIds = notifications.map(({ userId }) => userId);
  const deletedUsers = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('deletedAt', 'is not', null)
    .execute();
  return notifications.filter(({ userId }) => !deletedUsers.some(({ id }) => id === userId));
}

/** Stores the notifications and enqueues their pushes. */
export async function createNotifications(
  dependencies: Pick<Dependencies, 'jobQueue' | 'clock'>,
  transaction: Transaction,
  notifications: NewNotification[],
): Promise<void> {
  const createdAt = dependencies.clock.now();

  for (let index = 0; index < notifications.length; index += BATCH_SIZE) {
    const batch = await omitDeletedUsers(transaction, notifications.slice(index, index + BATCH_SIZE));
    if (batch.length === 0) {
      continue;
    }
    const createdRows = await transaction
      .insertInto('notifications')
      .values(batch.map((notification) => ({ ...notification, createdAt })))
      .onConflict((conflict) => conflict.columns(['userId', 'deduplicationKey']).doNothing())
      .returning(['id', 'userId'])
      .execute();
    if (createdRows.length > 0) {
      await enqueueJobs(dependencies, transaction, pushNotificationsJob, [
        { notificationIds: createdRows.map((row) => row.id) },
      ]);
      await publishUserDataChange(
        transaction,
        createdRows.map((row) => row.userId),
        ['notifications'],
      );
    }
  }
}
