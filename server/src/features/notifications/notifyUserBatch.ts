import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotifications, type NewNotification } from './createNotifications.ts';

export type BroadcastNotification = Omit<NewNotification, 'userId'>;

const RECIPIENTS_PER_BATCH = 500;

/**
 * One step of notifying every active user: notifies the next batch in id order, and resolves to the `afterUserId` of the
 * following batch, if any. A job enqueues itself for that batch, so other jobs run in between.
 */
export async function notifyUserBatch(
  dependencies: Dependencies,
  transaction: Transaction,
  notification: BroadcastNotification,
  afterUserId?: string,
): Promise<string | undefined> {
  let query = transaction
    .selectFrom('users')
    .select('id')
    .where('onboardedAt', 'is not', null)
    .where('suspendedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .limit(RECIPIENTS_PER_BATCH);
  if (afterUserId) {
    query = query.where('id', '>', afterUserId);
  }
  const recipients = await query.execute();

  await createNotifications(
    dependencies,
    transaction,
    recipients.map(({ id }) => ({ ...notification, userId: id })),
  );
  return recipients.at(RECIPIENTS_PER_BATCH - 1)?.id;
}
