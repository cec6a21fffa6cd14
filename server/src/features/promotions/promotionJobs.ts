import { promotionDestinationSchema, type PromotionDestination } from '@gym/contract/promotions';
import { enqueueJobs, type FeatureJobs, type Job } from '../../jobs/job.ts';
import { notifyUserBatch, type BroadcastNotification } from '../notifications/notifyUserBatch.ts';

const DESTINATION_PATHS: Record<PromotionDestination, string> = {
  memberships: '/shop?tab=memberships',
  packs: '/shop?tab=packs',
  services: '/shop?tab=services',
  products: '/shop?tab=products',
  timetable: '/timetable',
  feed: '/feed',
};

export const notifyPromotionJob: Job<{ promotionId: string; afterUserId?: string }> = {
  name: 'notify-promotion',
  run(dependencies, { promotionId, afterUserId }) {
    return dependencies.database.transaction().execute(async (transaction) => {
      const { title, body, destination } = await transaction
        .selectFrom('promotions')
        .select(['title', 'body', 'destination'])
        .where('id', '=', promotionId)
        .executeTakeFirstOrThrow();
      const notification: BroadcastNotification = {
        workflow: 'promotion',
        title,
        body,
        path: DESTINATION_PATHS[promotionDestinationSchema.parse(destination)],
        deduplicationKey: `promotion:${promotionId}`,
      };

      const lastUserId = await notifyUserBatch(dependencies, transaction, notification, afterUserId);
      if (lastUserId) {
        await enqueueJobs(dependencies, transaction, notifyPromotionJob, [{ promotionId, afterUserId: lastUserId }]);
      }
    });
  },
};

export const promotionJobs: FeatureJobs = { queued: [notifyPromotionJob], periodic: [] };
