import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { runQueuedJobs, setTime } from '../../factories/gym.ts';
import {
  buyPlans,
  createClassPack,
  createProduct,
  createService,
  getFakeCharges,
  getMemberOrder,
  getStockCount,
  settleFakeCharge,
  toOrderLines,
  updatePlanRow,
} from '../../factories/shop.ts';
import { createMember, createPlan, getCreditBalance, getMembership } from '../../factories/users.ts';
import { clock, dependencies } from '../../testServer.ts';

describe('fulfilment', () => {
  test('adds the credits of a class pack, valid for its duration', async () => {
    const member = await createMember();

    await buyPlans(member, [await createClassPack()]);

    expect((await getMembership(member)).nextCreditExpiry).toEqual({ creditCount: 10, expiresOn: '2027-04-11' });
  });

  test.each(['2027-01-11T00:00:00+01:00', '2027-01-31T23:59:00+01:00'])(
    'renews a membership ending 2027-01-31 to 2027-03-02 when bought at %s',
    async (time) => {
      const member = await createMember({ membership: { endsOn: '2027-01-31' } });
      setTime(time);

      await buyPlans(member, [await createPlan({ durationDays: 30 })]);

      expect((await getMembership(member)).endsOn).toBe('2027-03-02');
    },
  );

  test('renews a lapsed membership bought on 2027-01-11 to 2027-02-10', async () => {
    const member = await createMember({ membership: { endsOn: '2026-12-31' } });

    await buyPlans(member, [await createPlan({ durationDays: 30 })]);

    expect(await getMembership(member)).toMatchObject({ status: 'active', endsOn: '2027-02-10' });
  });

  test('shows in the shop the period that buying a membership gives', async () => {
    const member = await createMember({ membership: { endsOn: '2027-01-31' } });
    await createPlan({ durationDays: 30 });

    const { plans } = await callApi(member, 'GET', '/shop');

    expect(plans).toMatchObject([{ period: { startsOn: '2027-02-01', endsOn: '2027-03-02' } }]);
  });

  test('takes stock at confirmation, not when the charge starts', async () => {
    const product = await createProduct({ stockCount: 5 });
    const order = await buyPlans(await createMember(), [{ ...product, quantity: 2 }], { card: 'late' });
    expect(await getStockCount(product)).toBe(5);

    await settleFakeCharge(order);

    expect(await getStockCount(product)).toBe(3);
  });

  test('gives each item its own fulfilment status', async () => {
    const order = await buyPlans(await createMember(), [await createClassPack(), await createProduct()]);

    expect(order.items.map((item) => item.fulfilmentStatus)).toEqual(['granted', 'readyForPickup']);
  });

  test('creates one unscheduled appointment per unit of a service', async () => {
    const order = await buyPlans(await createMember(), [{ ...(await createService()), quantity: 2 }]);

    expect(order.appointments.map((appointment) => appointment.status)).toEqual(['unscheduled', 'unscheduled']);
  });

  test('grants nothing for a declined card', async () => {
    const member = await createMember();

    const order = await buyPlans(member, [await createClassPack()], { card: 'declined' });

    expect(order).toMatchObject({ status: 'failed', failureReason: 'declined' });
    expect(await getCreditBalance(member)).toBe(0);
  });
});

describe('orders', () => {
  test('computes the total and its VAT', async () => {
    const order = await buyPlans(await createMember(), [await createClassPack(), await createProduct()]);

    expect(order).toMatchObject({ totalCents: 10_700, vatCents: 1857 });
  });

  test('numbers orders sequentially', async () => {
    const member = await createMember();
    const product = await createProduct();
    const firstOrder = await buyPlans(member, [product]);

    const secondOrder = await buyPlans(member, [product]);

    expect(secondOrder.orderNumber).toBe(firstOrder.orderNumber + 1);
  });

  test('keeps the name, price and VAT of an item after its plan changes', async () => {
    const member = await createMember();
    const product = await createProduct();
    const order = await buyPlans(member, [product]);

    await updatePlanRow(product, { name: 'Flask', priceCents: 2500, vatBasisPoints: 0 });

    expect(await getMemberOrder(member, order)).toMatchObject({
      vatCents: 312,
      items: [{ name: 'Steel bottle', unitCents: 1800 }],
    });
  });

  test('continues the list after a cursor', async () => {
    const member = await createMember();
    const product = await createProduct();
    const olderOrder = await buyPlans(member, [product]);
    const newerOrder = await buyPlans(member, [product]);

    const page = await callApi(member, 'GET', `/orders?cursor=${newerOrder.id}`);

    expect(page.items).toMatchObject([{ id: olderOrder.id }]);
  });

  test("hides another member's order", async () => {
    const order = await buyPlans(await createMember(), [await createProduct()]);

    await expect(getMemberOrder(await createMember(), order)).rejects.toMatchObject({ status: 404 });
  });
});

describe('refusals', () => {
  test('charges nothing when the price has changed since the plan was added to the cart', async () => {
    const pack = await createClassPack();
    await updatePlanRow(pack, { priceCents: 9900 });

    await expect(buyPlans(await createMember(), [pack])).rejects.toMatchObject({
      code: 'price_changed',
      details: { priceCents: 9900 },
    });
    expect(getFakeCharges()).toEqual([]);
  });

  test('charges nothing when the quantity exceeds the stock', async () => {
    const product = await createProduct({ stockCount: 1 });

    await expect(buyPlans(await createMember(), [{ ...product, quantity: 2 }])).rejects.toMatchObject({
      code: 'out_of_stock',
    });
    expect(getFakeCharges()).toEqual([]);
  });

  test('refuses an archived plan', async () => {
    const product = await createProduct({ archivedAt: clock.now() });

    await expect(buyPlans(await createMember(), [product])).rejects.toMatchObject({ code: 'plan_unavailable' });
  });

  test("refuses a total below the gateway's minimum", async () => {
    const product = await createProduct({ priceCents: 49 });

    await expect(buyPlans(await createMember(), [product])).rejects.toMatchObject({ code: 'total_out_of_range' });
  });

  test('refuses a plan that is listed twice', async () => {
    const product = await createProduct();
    const body = { id: randomUUID(), lines: toOrderLines([product, product]), paymentMethodToken: 'approved' };

    const response = await sendRequest(await createMember(), 'POST', '/orders', body);

    expect(response).toMatchObject({ status: 400, body: { details: { field: 'lines' } } });
  });

  test("refuses the id of another member's order", async () => {
    const product = await createProduct();
    const { id } = await buyPlans(await createMember(), [product]);

    await expect(buyPlans(await createMember(), [product], { id })).rejects.toMatchObject({ code: 'id_conflict' });
  });

  test('refuses a second payment while one is pending', async () => {
    const member = await createMember();
    const pack = await createClassPack();
    const order = await buyPlans(member, [pack], { card: 'late' });

    await expect(buyPlans(member, [pack])).rejects.toMatchObject({
      code: 'payment_pending',
      details: { orderId: order.id },
    });
  });

  test('charges and grants once for a double tap on Pay', async () => {
    const member = await createMember();
    const pack = await createClassPack();
    const id = randomUUID();

    await Promise.all([buyPlans(member, [pack], { id }), buyPlans(member, [pack], { id })]);

    expect(getFakeCharges()).toHaveLength(1);
    expect(await getCreditBalance(member)).toBe(10);
  });
});

describe('confirmation mail', () => {
  test('lists the items and the total', async () => {
    const order = await buyPlans(await createMember({ email: 'marta@example.com' }), [await createClassPack()]);

    await runQueuedJobs();

    expect(dependencies.mailer.mails).toMatchObject([
      {
        to: 'marta@example.com',
        subject: `Order confirmation #${order.orderNumber}`,
        text: expect.stringContaining('1 × 10-class pack: €89.00\nTotal: €89.00'),
      },
    ]);
  });

  test('is not sent to a member without an address', async () => {
    await buyPlans(await createMember(), [await createClassPack()]);

    await runQueuedJobs();

    expect(dependencies.mailer.mails).toEqual([]);
  });

  test('does not block the purchase when it fails', async () => {
    const member = await createMember({ email: 'marta@example.com' });
    dependencies.mailer.isDown = true;

    await buyPlans(member, [await createClassPack()]);

    await expect(runQueuedJobs()).rejects.toThrow('Fake mailer is down');
    expect(await getCreditBalance(member)).toBe(10);
  });
});
