import { FAKE_SIGNATURE_HEADER } from '@gym/dev/fakePayments.ts';
import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { getNotifications, runPeriodicJob, runQueuedJobs, setTime } from '../../factories/gym.ts';
import {
  buyPlans,
  createClassPack,
  createProduct,
  getFakeCharges,
  getMemberOrder,
  getStockCount,
  sendChargeWebhook,
  settleFakeCharge,
} from '../../factories/shop.ts';
import { createMember, createOwner, getCreditBalance, updateUser } from '../../factories/users.ts';
import { clock, dependencies, server } from '../../testServer.ts';

async function startPayment(card = 'late') {
  const member = await createMember();
  const pack = await createClassPack();
  return { member, pack, order: await buyPlans(member, [pack], { card }) };
}

async function reconcileAfter(minuteCount) {
  setTime(addMinutes(clock.now(), minuteCount));
  await runPeriodicJob('reconcile-orders');
}

describe('webhooks', () => {
  test('leaves an order pending until the gateway confirms it', async () => {
    const { member, order } = await startPayment();

    expect(order.status).toBe('pending');
    expect(await getCreditBalance(member)).toBe(0);
  });

  test('adds 10 credits for a pack confirmed three times, two at once', async () => {
    const { member, order } = await startPayment();

    await Promise.all([sendChargeWebhook(order), sendChargeWebhook(order)]);
    await sendChargeWebhook(order);

    expect(await getCreditBalance(member)).toBe(10);
  });

  test('honours a confirmation that arrives 20 minutes late', async () => {
    const { member, order } = await startPayment();
    await reconcileAfter(20);

    await settleFakeCharge(order);

    expect(await getCreditBalance(member)).toBe(10);
  });

  test('honours a confirmation that follows a failure', async () => {
    const { member, order } = await startPayment('declined');

    await sendChargeWebhook(order);

    expect(await getMemberOrder(member, order)).toMatchObject({ status: 'paid', failureReason: null });
  });

  test('never moves a paid order back to failed', async () => {
    const { member, order } = await startPayment('approved');

    await sendChargeWebhook(order, { status: 'failed', failureReason: 'declined' });

    expect((await getMemberOrder(member, order)).status).toBe('paid');
  });

  test('keeps the order paid when the webhook precedes a charge response that says processing', async () => {
    const { paymentGateway } = dependencies;
    const { createCharge } = paymentGateway;
    paymentGateway.createCharge = async (amountCents, orderId, token) => {
      const processingCharge = await createCharge(amountCents, orderId, token);
      await paymentGateway.settleCharge(orderId, true);
      return processingCharge;
    };

    const { member, order } = await startPayment();

    expect(order.status).toBe('paid');
    expect(await getCreditBalance(member)).toBe(10);
  });

  test('rejects a webhook with a wrong signature', async () => {
    const { member, order } = await startPayment();
    const charge = {
      status: 'succeeded',
      id: 'forged',
      orderId: order.id,
      amountCents: 8900,
      currency: 'eur',
      refundedCents: 0,
    };

    const response = await server.inject({
      method: 'POST',
      url: '/payments/webhook',
      headers: { [FAKE_SIGNATURE_HEADER]: 'forged' },
      body: { type: 'chargeChanged', id: 'forged', charge },
    });

    expect(response.statusCode).toBe(400);
    expect(await getCreditBalance(member)).toBe(0);
  });

  test.each([{ amountCents: 100 }, { currency: 'usd' }])(
    'grants nothing and starts a refund for a charge with %o',
    async (overrides) => {
      const { member, order } = await startPayment();

      await sendChargeWebhook(order, overrides);

      expect(await getMemberOrder(member, order)).toMatchObject({
        status: 'refunding',
        refundReason: 'wrongAmount',
        refundedCents: overrides.amountCents ?? 8900,
      });
      expect(await getCreditBalance(member)).toBe(0);
    },
  );

  test('refunds a payment that is confirmed after the account was deleted', async () => {
    const { member, order } = await startPayment();
    await updateUser(member, { deletedAt: clock.now() });

    await settleFakeCharge(order);
    await runQueuedJobs();

    expect(getFakeCharges()).toMatchObject([{ refundedCents: 8900 }]);
  });

  test('notifies the member of a failure that comes after the app has stopped polling', async () => {
    const { member, order } = await startPayment();
    setTime(addMinutes(clock.now(), 5));

    await settleFakeCharge(order, false);

    expect(await getNotifications(member)).toMatchObject([{ title: `Payment for order #${order.orderNumber} failed` }]);
  });

  test('tells the owner of a dispute once, however often the event is sent', async () => {
    const owner = await createOwner();
    const { order } = await startPayment('approved');
    const event = { type: 'disputeOpened', id: 'event_1', chargeId: getFakeCharges()[0].id };

    await dependencies.paymentGateway.sendEvent(event);
    await dependencies.paymentGateway.sendEvent(event);

    expect(await getNotifications(owner)).toMatchObject([
      { title: `A payment is disputed: order #${order.orderNumber}` },
    ]);
  });
});

describe('the last item', () => {
  async function startPayments(product) {
    const members = [await createMember(), await createMember()];
    const pack = await createClassPack();
    const orders = await Promise.all(members.map((member) => buyPlans(member, [product, pack], { card: 'late' })));
    return { members, orders };
  }

  test('goes to one of two simultaneous buyers, and the other is refunded in full', async () => {
    const product = await createProduct({ stockCount: 1 });
    const { orders } = await startPayments(product);

    await Promise.all(orders.map((order) => settleFakeCharge(order)));
    await runQueuedJobs();

    expect(new Set(getFakeCharges().map((charge) => charge.refundedCents))).toEqual(new Set([0, 10_700]));
    expect(await getStockCount(product)).toBe(0);
  });

  test('leaves the later buyer with nothing granted and tells them why', async () => {
    const { members, orders } = await startPayments(await createProduct({ stockCount: 1 }));
    await settleFakeCharge(orders[0]);

    await settleFakeCharge(orders[1]);

    expect(await getCreditBalance(members[1])).toBe(0);
    expect(await getNotifications(members[1])).toMatchObject([{ body: expect.stringContaining('sold out') }]);
  });
});

describe('3-D Secure', () => {
  test('fails the order when the member cancels', async () => {
    const { member, order } = await startPayment('authentication');

    const cancelledOrder = await callApi(member, 'POST', `/orders/${order.id}/cancellation`);

    expect(cancelledOrder).toMatchObject({ status: 'failed', failureReason: 'cancelled' });
  });

  test('fulfils the order when the cancellation comes after the charge succeeded', async () => {
    const { member, order } = await startPayment('authentication');
    dependencies.paymentGateway.sendWebhook = null;
    await settleFakeCharge(order);

    await callApi(member, 'POST', `/orders/${order.id}/cancellation`);

    expect(await getCreditBalance(member)).toBe(10);
  });

  test('cancels the charge of a challenge abandoned for 15 minutes', async () => {
    const { member, order } = await startPayment('authentication');

    await reconcileAfter(15);

    expect(getFakeCharges()).toMatchObject([{ status: 'failed' }]);
    expect((await getMemberOrder(member, order)).status).toBe('failed');
  });
});

describe('gateway faults', () => {
  async function payDuringFault(fault) {
    Object.assign(dependencies.paymentGateway, { fault, sendWebhook: null });
    const payment = await startPayment('approved');
    dependencies.paymentGateway.fault = null;
    return payment;
  }

  test('keeps the order pending after a timeout', async () => {
    const { order } = await payDuringFault('timeout');

    expect(order.status).toBe('pending');
  });

  test('charges once when the request is repeated after a timeout', async () => {
    const { member, pack, order } = await payDuringFault('timeout');

    await buyPlans(member, [pack], { id: order.id });

    expect(getFakeCharges()).toHaveLength(1);
    expect(await getCreditBalance(member)).toBe(10);
  });

  test('recovers a payment whose response and webhook were both lost', async () => {
    const { member } = await payDuringFault('timeout');

    await reconcileAfter(1);

    expect(await getCreditBalance(member)).toBe(10);
  });

  test('fails an order that never reached the gateway after 15 minutes', async () => {
    const { member, order } = await payDuringFault('down');

    await reconcileAfter(15);

    expect((await getMemberOrder(member, order)).status).toBe('failed');
  });

  test('keeps the order pending for as long as the gateway is down', async () => {
    const { member, order } = await payDuringFault('timeout');
    dependencies.paymentGateway.fault = 'down';

    await reconcileAfter(120);

    expect((await getMemberOrder(member, order)).status).toBe('pending');
  });

  test('acknowledges an event for an unknown order', async () => {
    const statusCodes = [];
    dependencies.paymentGateway.sendWebhook = async (body, headers) => {
      statusCodes.push(
        (await server.inject({ method: 'POST', url: '/payments/webhook', headers, body: JSON.parse(body) })).statusCode,
      );
    };

    await sendChargeWebhook({ id: randomUUID(), totalCents: 100 });

    expect(statusCodes).toEqual([204]);
  });
});
