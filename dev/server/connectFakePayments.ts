import { PAYMENT_WEBHOOK_PATH } from '@gym/server/features/orders/paymentWebhookRoutes';
import type { Server } from '@gym/server/http/server';
import { z } from 'zod';
import { FAKE_AUTHENTICATION_PATH, type FakePaymentGateway } from '../fakePayments.ts';

/** Sends the fake's webhooks to the real webhook route, and serves the fake bank's 3-D Secure endpoint. */
export function connectFakePayments(server: Server, paymentGateway: FakePaymentGateway): void {
  paymentGateway.sendWebhook = async (body, headers) => {
    await server.inject({
      method: 'POST',
      url: PAYMENT_WEBHOOK_PATH,
      headers: { ...headers, 'content-type': 'application/json' },
      body,
    });
  };

  server.post(
    FAKE_AUTHENTICATION_PATH,
    {
      config: { access: 'public' },
      schema: { hide: true, body: z.object({ authenticationSecret: z.uuid(), isApproved: z.boolean() }) },
    },
    async ({ body }, reply) => {
      await paymentGateway.settleCharge(body.authenticationSecret, body.isApproved);
      return reply.status(204).send();
    },
  );
}

const LATE_CONFIRMATION_DELAY_MS = 20_000;

/** For the dev server. Tests call `settleCharge` themselves. */
export function confirmLateChargesAfterDelay(paymentGateway: FakePaymentGateway): void {
  paymentGateway.onLateCharge = (orderId) => {
    setTimeout(() => void paymentGateway.settleCharge(orderId, true), LATE_CONFIRMATION_DELAY_MS).unref();
  };
}
