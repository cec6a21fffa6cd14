import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createStripePaymentGateway } from '@gym/server/adapters/stripePaymentGateway';
import { buildServer } from '@gym/server/buildServer';
import Stripe from 'stripe';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buyPlans, createClassPack } from '../../factories/shop.ts';
import { createMember, getCreditBalance } from '../../factories/users.ts';
import { dependencies } from '../../testServer.ts';

const ORDER_ID = '3f0c7c1e-58b1-4f0e-9a55-0d6c1f1b7a10';
const WEBHOOK_SECRET = 'whsec_example';

function createIntent(overrides = {}) {
  return {
    id: 'pi_1',
    status: 'succeeded',
    amount_received: 8900,
    currency: 'eur',
    latest_charge: 'ch_1',
    metadata: { order_id: ORDER_ID },
    ...overrides,
  };
}

/** A loopback server that answers the real Stripe client with `responses` in order. A null response drops the connection. */
async function startGateway(...responses) {
  const requests = [];
  const stripeServer = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    requests.push({ method: request.method, url: decodeURIComponent(request.url), headers: request.headers, form });
    const nextResponse = responses.shift();
    if (nextResponse) {
      response
        .writeHead(nextResponse.status ?? 200, { 'content-type': 'application/json' })
        .end(JSON.stringify(nextResponse.body));
    } else {
      response.destroy();
    }
  });
  await once(stripeServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => stripeServer.close().closeAllConnections());

  const connection = { host: '127.0.0.1', port: stripeServer.address().port, protocol: 'http' };
  const gateway = createStripePaymentGateway({
    secretKey: 'sk_test_example',
    webhookSecret: WEBHOOK_SECRET,
    logger: dependencies.logger,
    connection,
  });
  return { gateway, requests };
}

function signEvent(type, object, options = {}) {
  const body = JSON.stringify({ id: 'evt_1', object: 'event', type, data: { object } }, null, 2);
  return {
    body,
    headers: {
      'stripe-signature': Stripe.webhooks.generateTestHeaderString({
        payload: body,
        secret: WEBHOOK_SECRET,
        ...options,
      }),
    },
  };
}

describe('createCharge', () => {
  test('confirms a card PaymentIntent that carries the order id', async () => {
    const { gateway, requests } = await startGateway({ body: createIntent() });

    await gateway.createCharge(8900, ORDER_ID, 'pm_1');

    expect(requests[0].form).toEqual({
      amount: '8900',
      currency: 'eur',
      payment_method: 'pm_1',
      'allowed_payment_method_types[0]': 'card',
      confirm: 'true',
      use_stripe_sdk: 'true',
      return_url: 'gym://payment-return',
      'metadata[order_id]': ORDER_ID,
    });
  });

  test.each([
    ['succeeded', { status: 'succeeded', amountCents: 8900, currency: 'eur' }],
    ['processing', { status: 'processing' }],
    ['requires_action', { status: 'requiresAuthentication', authenticationSecret: 'pi_1_secret' }],
    ['canceled', { status: 'failed', failureReason: 'cancelled' }],
  ])('maps the status %s', async (status, expectedCharge) => {
    const { gateway } = await startGateway({ body: createIntent({ status, client_secret: 'pi_1_secret' }) });

    expect(await gateway.createCharge(8900, ORDER_ID, 'pm_1')).toMatchObject({ id: 'pi_1', ...expectedCharge });
  });

  test('resolves a decline to a failed charge with its reason', async () => {
    const error = {
      type: 'card_error',
      code: 'card_declined',
      decline_code: 'insufficient_funds',
      payment_intent: { id: 'pi_1' },
    };
    const { gateway } = await startGateway({ status: 402, body: { error } });

    expect(await gateway.createCharge(8900, ORDER_ID, 'pm_1')).toMatchObject({
      status: 'failed',
      id: 'pi_1',
      failureReason: 'insufficientFunds',
    });
  });

  test('resolves an unknown payment method to a failed charge', async () => {
    const { gateway } = await startGateway({
      status: 400,
      body: { error: { type: 'invalid_request_error', code: 'resource_missing' } },
    });

    expect(await gateway.createCharge(8900, ORDER_ID, 'pm_1')).toMatchObject({ status: 'failed', id: null });
  });

  test('retries a dropped connection under the same idempotency key', async () => {
    const { gateway, requests } = await startGateway(null, { body: createIntent() });

    await gateway.createCharge(8900, ORDER_ID, 'pm_1');

    expect(requests.map((request) => request.headers['idempotency-key'])).toEqual([
      `charge-${ORDER_ID}`,
      `charge-${ORDER_ID}`,
    ]);
  });

  test('rejects after server errors, because the outcome is unknown', async () => {
    const serverError = { status: 500, body: { error: { type: 'api_error' } } };
    const { gateway } = await startGateway(serverError, serverError);

    await expect(gateway.createCharge(8900, ORDER_ID, 'pm_1')).rejects.toMatchObject({ type: 'StripeAPIError' });
  });
});

describe('other calls', () => {
  test('getChargeStatus reports the refunded amount', async () => {
    const { gateway } = await startGateway({ body: createIntent({ latest_charge: { amount_refunded: 1000 } }) });

    expect(await gateway.getChargeStatus(ORDER_ID, 'pi_1')).toMatchObject({ refundedCents: 1000 });
  });

  test('getChargeStatus searches by order id when the charge id is unknown', async () => {
    const { gateway, requests } = await startGateway(
      { body: { data: [createIntent({ status: 'processing' })] } },
      { body: createIntent() },
    );

    expect(await gateway.getChargeStatus(ORDER_ID, null)).toMatchObject({ status: 'succeeded' });
    expect(requests[0].url).toBe(`/v1/payment_intents/search?query=metadata['order_id']:'${ORDER_ID}'`);
  });

  test('cancelCharge returns the succeeded charge when it is too late to cancel', async () => {
    const error = { type: 'invalid_request_error', code: 'payment_intent_unexpected_state' };
    const { gateway } = await startGateway({ status: 400, body: { error } }, { body: createIntent() });

    expect(await gateway.cancelCharge(ORDER_ID, 'pi_1')).toMatchObject({ status: 'succeeded' });
  });

  test('refundCharge refunds the amount under an idempotency key', async () => {
    const { gateway, requests } = await startGateway({ body: { id: 're_1', status: 'succeeded' } });

    await gateway.refundCharge('pi_1', 5000);

    expect(requests).toMatchObject([
      {
        url: '/v1/refunds',
        form: { payment_intent: 'pi_1', amount: '5000' },
        headers: { 'idempotency-key': 'refund-pi_1-5000' },
      },
    ]);
  });
});

describe('webhooks', () => {
  async function parseEvent(...args) {
    const { body, headers } = signEvent(...args);
    return (await startGateway()).gateway.parseWebhook(body, headers);
  }

  test('a signed event pays its order through the webhook route', async () => {
    const member = await createMember();
    const order = await buyPlans(member, [await createClassPack()], { card: 'late' });
    const stripeServer = await buildServer({ ...dependencies, paymentGateway: (await startGateway()).gateway });
    onTestFinished(() => stripeServer.close());
    const { body, headers } = signEvent(
      'payment_intent.succeeded',
      createIntent({ description: 'Muñoz', metadata: { order_id: order.id } }),
    );

    await stripeServer.inject({
      method: 'POST',
      url: '/payments/webhook',
      body,
      headers: { ...headers, 'content-type': 'application/json; charset=utf-8' },
    });

    expect(await getCreditBalance(member)).toBe(10);
  });

  test('rejects an event signed with another secret', async () => {
    expect(await parseEvent('payment_intent.succeeded', createIntent(), { secret: 'whsec_other' })).toBeNull();
  });

  test('rejects an event whose signature has expired', async () => {
    expect(await parseEvent('payment_intent.succeeded', createIntent(), { timestamp: 1 })).toBeNull();
  });

  test('rejects an event without a signature', async () => {
    expect((await startGateway()).gateway.parseWebhook('{}', {})).toBeNull();
  });

  test('reads a failed 3-D Secure challenge', async () => {
    const intent = createIntent({
      status: 'requires_payment_method',
      last_payment_error: { code: 'payment_intent_authentication_failure' },
    });

    expect((await parseEvent('payment_intent.payment_failed', intent)).charge).toMatchObject({
      status: 'failed',
      failureReason: 'authenticationFailed',
    });
  });

  test('reads a refund made in the dashboard', async () => {
    const charge = {
      payment_intent: 'pi_1',
      amount: 8900,
      amount_refunded: 8900,
      currency: 'eur',
      metadata: { order_id: ORDER_ID },
    };

    expect((await parseEvent('charge.refunded', charge)).charge).toMatchObject({
      id: 'pi_1',
      orderId: ORDER_ID,
      refundedCents: 8900,
    });
  });

  test('ignores a payment of another integration', async () => {
    expect((await parseEvent('payment_intent.succeeded', createIntent({ metadata: {} }))).type).toBe('irrelevant');
  });
});
