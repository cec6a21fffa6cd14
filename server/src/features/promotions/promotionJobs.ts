import { promotionDestinationSchema, type PromotionDestination } from '@gym/contract/promotions';
import { enqueueJobs, type FeatureJobs, type Job } from '../../jobs/job.ts';
import { createNotifications } from '../notifications/createNotifications.ts';

const RECIPIENTS_PER_JOB = 500;

const DESTINATION_PATHS: Record<PromotionDestination, string> = {
  memberships: '/shop?tab=memberships',
  packs: '/shop?tab=packs',
  services: '/shop?tab=services',
  products: '/shop?tab=products',
  timetable: '/timetable',
  feed: '/feed',
};

/** Notifies the next RECIPIENTS_PER_JOB users in id order and enqueues itself for the rest, so other jobs run in between. */
export const notifyPromotionJob: Job<{ promotionId: string; afterUserId: string | null }> = {
  name: 'notify-promotion',
  run(dependencies, { promotionId, afterUserId }) {
    return dependencies.database.transaction().execute(async (transaction) => {
      const { title, body, destination } = await transaction
        .selectFrom('promotions')
        .select(['title', 'body', 'destination'])
        .where('id', '=', promotionId)
        .executeTakeFirstOrThrow();
      let recipientQuery = transaction
        .selectFrom('users')
        .select('id')
        .where('onboardedAt', 'is not', null)
        .where('suspendedAt', 'is', null)
        .where('deletedAt', 'is', null)
        .orderBy('id')
        .limit(RECIPIENTS_PER_JOB);
      if (afterUserId) {
        recipientQuery = recipientQuery.where('id', '>', afterUserId);
      }
      const recipients = await recipientQuery.execute();

      const path = DESTINATION_PATHS[promotionDestinationSchema.parse(destination)];
      await createNotifications(
        dependencies,
        transaction,
        recipients.map(({ id }) => ({
          userId: id,
          workflow: 'promotion',
          title,
          body,
          path,
          deduplicationKey: `promotion:${promotionId}`,
        })),
      );

      const lastRecipient = recipients.at(RECIPIENTS_PER_JOB - 1);
      if (lastRecipient) {
        await enqueueJobs(dependencies, transaction, notifyPromotionJob, [
          { promotionId, afterUserId: lastRecipient.id },
        ]);
      }
    });
  },
};

export const promotionJobs: FeatureJobs = { queued: [notifyPromotionJob], periodic: [] };
