import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Job } from '../../jobs/job.ts';
import type { PushMessage } from '../../ports/Notifier.ts';
import { deleteDeviceToken } from './deviceTokens.ts';
import { isPushEnabled } from './preferences.ts';

/** One message per notification and device, unless it is expired, switched off or already sent. */
async function getPendingMessages(database: Database, notificationIds: string[], now: Date): Promise<PushMessage[]> {
  const rows = await database
    .selectFrom('notifications')
    .innerJoin('authSessions', 'authSessions.userId', 'notifications.userId')
    .innerJoin('deviceTokens', 'deviceTokens.authSessionId', 'authSessions.id')
    .leftJoin('notificationPreferences', 'notificationPreferences.userId', 'notifications.userId')
    .leftJoin('pushDeliveries', (join) =>
      join
        .onRef('pushDeliveries.notificationId', '=', 'notifications.id')
        .onRef('pushDeliveries.token', '=', 'deviceTokens.token'),
    )
    .select([
      'notifications.id as notificationId',
      'notifications.userId',
      'deviceTokens.token',
      'workflow',
      'title',
      'body',
      'path',
      'notifications.expiresAt',
    ])
    .select([
      'areRemindersEnabled',
      'areNewClassesEnabled',
      'arePromotionsEnabled',
      'areScheduleChangesEnabled',
      'areMessagesEnabled',
    ])
    .where('notifications.id', 'in', notificationIds)
    .where((eb) => eb('notifications.expiresAt', 'is', null).or('notifications.expiresAt', '>', now))
    .where('pushDeliveries.token', 'is', null)
    .orderBy('sequenceNumber')
    .execute();
  return rows.filter((row) => isPushEnabled(row.workflow, row));
}

async function recordDelivery(
  { database, clock }: Dependencies,
  { notificationId, token }: PushMessage,
  ticketId: string | null,
): Promise<void> {
  // Selects the referenced rows, because a sign-out or a deletion may have removed them during the send.
  // Rows that are being deleted are skipped: waiting for them can deadlock, and a failed job repeats its pushes.
  await database
    .insertInto('pushDeliveries')
    .columns(['notificationId', 'token', 'ticketId', 'createdAt'])
    .expression(
      database
        .selectFrom(['notifications', 'deviceTokens'])
        .select((eb) => ['id', 'token', eb.val(ticketId).as('ticketId'), eb.val(clock.now()).as('createdAt')])
        .where('id', '=', notificationId)
        .where('token', '=', token)
        .forKeyShare()
        .skipLocked(),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function reportRejectedPush({ logger, errorReporter }: Dependencies, reason: string): void {
  const error = new Error(`Push was rejected with ${reason}`);
  logger.error({ err: error }, 'Push failed');
  errorReporter.reportError(error, { source: 'push-notifications', role: null });
}

/** Fails while any message is worth another attempt, so that the queue retries it with backoff. */
export const pushNotificationsJob: Job<{ notificationIds: string[] }> = {
  name: 'push-notifications',
  async run(dependencies, { notificationIds }) {
    const { database, clock, notifier } = dependencies;
    const messages = await getPendingMessages(database, notificationIds, clock.now());
    const tickets = await notifier.sendMessages(messages);

    for (const [index, message] of messages.entries()) {
      const ticket = tickets[index];
      if (ticket?.status === 'queued') {
        await recordDelivery(dependencies, message, ticket.ticketId);
      } else if (ticket?.status === 'unregistered') {
        await deleteDeviceToken(database, message.token);
      } else if (ticket?.status === 'rejected') {
        reportRejectedPush(dependencies, ticket.reason);
        await recordDelivery(dependencies, message, null);
      }
    }

    const reasons = tickets.flatMap((ticket) => (ticket.status === 'retryable' ? [ticket.reason] : []));
    if (reasons.length > 0) {
      throw new Error(`${reasons.length} of ${messages.length} pushes failed, the first with ${reasons[0]}`);
    }
  },
};
