import type { NewPromotion } from '@gym/contract/promotions';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { notifyPromotionJob } from './promotionJobs.ts';
import { countPushRecipients } from './promotionQueries.ts';

/** Stores the promotion; jobs notify the members. Repeating the request changes nothing. */
export function sendPromotion(dependencies: Dependencies, authorId: string, promotion: NewPromotion): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const pushRecipientCount = await countPushRecipients(transaction);
    const createdPromotion = await transaction
      .insertInto('promotions')
      .values({ ...promotion, authorId, pushRecipientCount, createdAt: dependencies.clock.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (createdPromotion) {
      await enqueueJobs(dependencies, transaction, notifyPromotionJob, [{ promotionId: promotion.id }]);
      await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['promotions'], audience: 'staff' });
    }
  });
}
