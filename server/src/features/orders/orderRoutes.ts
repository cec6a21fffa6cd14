import { idParamsSchema, pageQuerySchema } from '@gym/contract/common';
import {
  checkoutRequestSchema,
  checkoutResultSchema,
  orderPageSchema,
  orderSchema,
  withdrawalRequestSchema,
} from '@gym/contract/orders';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { cancelPayment } from './cancelPayment.ts';
import { checkOut } from './checkOut.ts';
import { registerDeskOrderRoutes } from './deskOrderRoutes.ts';
import { getOrder, getOrdersPage } from './getOrders.ts';
import { registerPaymentWebhookRoutes } from './paymentWebhookRoutes.ts';
import { requestWithdrawal } from './withdrawals.ts';

// Slows down the testing of stolen cards.
const CHECKOUTS_PER_MINUTE = 20;

export function registerOrderRoutes(server: Server, dependencies: Dependencies): void {
  registerDeskOrderRoutes(server, dependencies);
  registerPaymentWebhookRoutes(server, dependencies);

  server.post(
    '/orders',
    {
      config: { rateLimit: { max: CHECKOUTS_PER_MINUTE } },
      schema: { body: checkoutRequestSchema, response: { 200: checkoutResultSchema } },
    },
    async ({ actor, body }) => {
      const authenticationSecret = await checkOut(dependencies, actor.id, body);
      const order = await getOrder(dependencies, body.id, actor.id);
      return { order, authenticationSecret: order.status === 'pending' ? authenticationSecret : null };
    },
  );

  server.get(
    '/orders',
    { schema: { querystring: pageQuerySchema, response: { 200: orderPageSchema } } },
    ({ actor, query }) => getOrdersPage(dependencies, { userId: actor.id, cursor: query.cursor }),
  );

  server.get(
    '/orders/:id',
    { schema: { params: idParamsSchema, response: { 200: orderSchema } } },
    ({ actor, params }) => getOrder(dependencies, params.id, actor.id),
  );

  server.post(
    '/orders/:id/cancellation',
    { schema: { params: idParamsSchema, response: { 200: orderSchema } } },
    async ({ actor, params }) => {
      await cancelPayment(dependencies, actor.id, params.id);
      return getOrder(dependencies, params.id, actor.id);
    },
  );

  server.post(
    '/orders/:id/withdrawal',
    { schema: { params: idParamsSchema, body: withdrawalRequestSchema, response: { 200: orderSchema } } },
    async ({ actor, params, body }) => {
      await requestWithdrawal(dependencies, actor.id, params.id, body.reason);
      return getOrder(dependencies, params.id, actor.id);
    },
  );
}
