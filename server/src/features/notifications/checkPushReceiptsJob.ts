import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs, type PeriodicJob } from '../../jobs/job.ts';
import { deleteDeviceToken } from './deviceTokens.ts';
import { pushNotificationsJob, reportRejectedPush } from './pushNotificationsJob.ts';

// Expo has a receipt ready after about 15 minutes and deletes it after 24 hours.
const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_RETENTION_HOURS = 24;
const MAX_RECEIPTS_PER_RUN = 10_000;

function resendPush(dependencies: Dependencies, ticketId: string, notificationId: string): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('pushDeliveries').where('ticketId', '=', ticketId).execute();
    await enqueueJobs(dependencies, transaction, pushNotificationsJob, [{ notificationIds: [notificationId] }]);
  });
}

export const checkPushReceiptsJob: PeriodicJob = {
  name: 'check-push-receipts',
  cron: '*/15 * * * *',
  async run(dependencies) {
    const { database, clock, notifier } = dependencies;
    await database
      .deleteFrom('pushDeliveries')
      .where('createdAt', '<', subHours(clock.now(), RECEIPT_RETENTION_HOURS))
      .execute();

    const deliveries = await database
      .selectFrom('pushDeliveries')
      .select(['ticketId', 'token', 'notificationId'])
      .where('ticketId', 'is not', null)
      .$narrowType<{ ticketId: string }>()
      .where('createdAt', '<=', subMinutes(clock.now(), RECEIPT_DELAY_MINUTES))
      .orderBy('createdAt')
      .limit(MAX_RECEIPTS_PER_RUN)
      .execute();
    const receipts = await notifier.getReceipts(deliveries.map((delivery) => delivery.ticketId));

    for (const { ticketId, token, notificationId } of deliveries) {
      const receipt = receipts.get(ticketId);
      if (receipt?.status === 'unregistered') {
        await deleteDeviceToken(database, token);
      } else if (receipt?.status === 'retryable') {
        await resendPush(dependencies, ticketId, notificationId);
      } else if (receipt?.status === 'rejected') {
        reportRejectedPush(dependencies, receipt.reason);
      }
    }
    if (receipts.size > 0) {
      await database
        .updateTable('pushDeliveries')
        .set({ ticketId: null })
        .where('ticketId', 'in', [...receipts.keys()])
        .execute();
    }
  },
};
