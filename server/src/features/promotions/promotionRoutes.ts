import { pageQuerySchema } from '@gym/contract/common';
import { newPromotionSchema, promotionAudienceSchema, promotionPageSchema } from '@gym/contract/promotions';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { countPushRecipients, getPromotionsPage } from './promotionQueries.ts';
import { sendPromotion } from './sendPromotion.ts';

export function registerPromotionRoutes(server: Server, dependencies: Dependencies): void {
  const config = { access: 'staff' } as const;

  server.get(
    '/desk/promotions',
    { config, schema: { querystring: pageQuerySchema, response: { 200: promotionPageSchema } } },
    ({ query }) => getPromotionsPage(dependencies.database, query.cursor),
  );

  server.get(
    '/desk/promotions/audience',
    { config, schema: { response: { 200: promotionAudienceSchema } } },
    async () => ({
      pushRecipientCount: await countPushRecipients(dependencies.database),
    }),
  );

  server.post('/desk/promotions', { config, schema: { body: newPromotionSchema } }, async ({ actor, body }, reply) => {
    await sendPromotion(dependencies, actor.id, body);
    return reply.status(204).send();
  });
}
