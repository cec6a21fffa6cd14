import { idParamsSchema, pageQuerySchema } from '@gym/contract/common';
import {
  collectionRequestSchema,
  deskOrdersQuerySchema,
  deskSaleRequestSchema,
  orderPageSchema,
  orderSchema,
  refundRequestSchema,
  withdrawalRefusalRequestSchema,
} from '@gym/contract/orders';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { collectItems } from './collectItems.ts';
import { getOrder, getOrdersPage } from './getOrders.ts';
import { assertBuyerExists } from './orderQueries.ts';
import { refundOrder } from './refundOrder.ts';
import { sellAtDesk } from './sellAtDesk.ts';
import { declineWithdrawal } from './withdrawals.ts';

export function registerDeskOrderRoutes(server: Server, dependencies: Dependencies): void {
  const config = { access: 'staff' } as const;
  const response = { 200: orderSchema };

  server.get(
    '/desk/orders',
    { config, schema: { querystring: deskOrdersQuerySchema, response: { 200: orderPageSchema } } },
    ({ query }) => getOrdersPage(dependencies, query),
  );

  server.get('/desk/orders/:id', { config, schema: { params: idParamsSchema, response } }, ({ params }) =>
    getOrder(dependencies, params.id),
  );

  server.get(
    '/desk/members/:id/orders',
    { config, schema: { params: idParamsSchema, querystring: pageQuerySchema, response: { 200: orderPageSchema } } },
    async ({ params, query }) => {
      await assertBuyerExists(dependencies.database, params.id);
      return getOrdersPage(dependencies, { userId: params.id, cursor: query.cursor });
    },
  );

  server.post('/desk/sales', { config, schema: { body: deskSaleRequestSchema, response } }, async ({ actor, body }) => {
    await sellAtDesk(dependencies, actor.id, body);
    return getOrder(dependencies, body.id);
  });

  server.post(
    '/desk/orders/:id/collection',
    { config, schema: { params: idParamsSchema, body: collectionRequestSchema, response } },
    async ({ actor, params, body }) => {
      await collectItems(dependencies, actor.id, params.id, body.itemIds);
      return getOrder(dependencies, params.id);
    },
  );

  server.post(
    '/desk/orders/:id/refund',
    { config, schema: { params: idParamsSchema, body: refundRequestSchema, response } },
    async ({ actor, params, body }) => {
      await refundOrder(dependencies, actor.id, params.id, body.amountCents);
      return getOrder(dependencies, params.id);
    },
  );

  server.post(
    '/desk/orders/:id/withdrawal-refusal',
    { config, schema: { params: idParamsSchema, body: withdrawalRefusalRequestSchema, response } },
    async ({ actor, params, body }) => {
      await declineWithdrawal(dependencies, actor.id, params.id, body.reply);
      return getOrder(dependencies, params.id);
    },
  );
}
