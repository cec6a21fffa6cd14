import { randomUUID } from 'node:crypto';
import { freezeMembership } from '@gym/server/features/memberships/freezeMembership';
import { describe, expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { bookSession, createSession } from '../../factories/bookings.ts';
import { getNotifications, runPeriodicJob, runQueuedJobs, setTime } from '../../factories/gym.ts';
import {
  buyPlans,
  createClassPack,
  createProduct,
  createService,
  getFakeCharges,
  getMemberOrder,
  getStockCount,
  refundAsStaff,
  sendChargeWebhook,
} from '../../factories/shop.ts';
import { createMember, createPlan, createStaff, getCreditBalance, getMembership } from '../../factories/users.ts';
import { database, dependencies } from '../../testServer.ts';

async function buyAsNewMember(plan, memberOptions = {}) {
  const member = await createMember(memberOptions);
  return { member, staff: await createStaff(), order: await buyPlans(member, [plan]) };
}

async function getPeriods(member) {
  const rows = await database
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', member.id)
    .orderBy('startsOn')
    .execute();
  return rows.map(({ startsOn, endsOn }) => `${startsOn}/${endsOn}`);
}

async function getUpcomingCount(member) {
  return (await callApi(member, 'GET', '/bookings/upcoming')).sessions.length;
}

describe('money', () => {
  test('refunds the card once when staff repeat the request', async () => {
    const { member, staff, order } = await buyAsNewMember(await createClassPack());

    await Promise.all([refundAsStaff(staff, order), refundAsStaff(staff, order)]);
    await runQueuedJobs();

    expect(getFakeCharges()).toMatchObject([{ refundedCents: 8900 }]);
    expect((await getMemberOrder(member, order)).status).toBe('refunded');
  });

  test('refunds the amount that staff choose', async () => {
    const { member, staff, order } = await buyAsNewMember(await createClassPack());

    await refundAsStaff(staff, order, { amountCents: 5000 });
    await runQueuedJobs();

    expect(getFakeCharges()).toMatchObject([{ refundedCents: 5000 }]);
    expect(await getMemberOrder(member, order)).toMatchObject({ status: 'refunded', refundedCents: 5000 });
  });

  test('refuses more than was paid', async () => {
    const { staff, order } = await buyAsNewMember(await createClassPack());

    await expect(refundAsStaff(staff, order, { amountCents: 8901 })).rejects.toMatchObject({
      code: 'refund_too_large',
    });
  });

  test('refuses an order that is not paid', async () => {
    const order = await buyPlans(await createMember(), [await createClassPack()], { card: 'late' });

    await expect(refundAsStaff(await createStaff(), order)).rejects.toMatchObject({ code: 'order_not_paid' });
  });

  test('completes the refund once the gateway is back', async () => {
    const { member, staff, order } = await buyAsNewMember(await createClassPack());
    dependencies.paymentGateway.fault = 'down';
    await refundAsStaff(staff, order);
    await expect(runQueuedJobs()).rejects.toThrow('is down');
    dependencies.paymentGateway.fault = null;

    setTime('2027-01-11T12:00:00+01:00');
    await runPeriodicJob('reconcile-orders');

    expect((await getMemberOrder(member, order)).status).toBe('refunded');
  });

  test('records the refund and the staff member in the audit log', async () => {
    const { staff, order } = await buyAsNewMember(await createClassPack());

    await refundAsStaff(staff, order);
    await runQueuedJobs();

    expect(await database.selectFrom('auditEntries').selectAll().execute()).toMatchObject([
      { actorId: staff.id, summary: `Refunded €89.00 of order #${order.orderNumber}` },
    ]);
  });
});

describe('what is taken back', () => {
  test("takes the order's unused credits and no others", async () => {
    const { member, staff, order } = await buyAsNewMember(await createClassPack(), { creditCount: 3 });

    await refundAsStaff(staff, order);

    expect(await getCreditBalance(member)).toBe(3);
  });

  test('cancels a booking that its credits paid for, and returns no credit', async () => {
    const { member, staff, order } = await buyAsNewMember(await createClassPack());
    await bookSession(member, await createSession());

    await refundAsStaff(staff, order);
    await runQueuedJobs();

    expect(await getUpcomingCount(member)).toBe(0);
    expect(await getCreditBalance(member)).toBe(0);
  });

  test('cancels a booking that its membership covered', async () => {
    const { member, staff, order } = await buyAsNewMember(await createPlan({ hasUnlimitedClasses: true }));
    await bookSession(member, await createSession());

    await refundAsStaff(staff, order);
    await runQueuedJobs();

    expect(await getUpcomingCount(member)).toBe(0);
  });

  test('restores the end date from before a renewal', async () => {
    const { member, staff, order } = await buyAsNewMember(await createPlan(), { membership: { endsOn: '2027-01-31' } });

    await refundAsStaff(staff, order);

    expect((await getMembership(member)).endsOn).toBe('2027-01-31');
  });

  test('ends a running period yesterday and moves the next one up to today', async () => {
    const plan = await createPlan();
    const { member, staff, order } = await buyAsNewMember(plan);
    await buyPlans(member, [plan]);
    setTime('2027-01-21T10:00:00+01:00');

    await refundAsStaff(staff, order);

    expect(await getPeriods(member)).toEqual(['2027-01-11/2027-01-20', '2027-01-21/2027-02-19']);
  });

  test('extends a period that moves up by the freeze that it now contains', async () => {
    const plan = await createPlan();
    const { member, staff, order } = await buyAsNewMember(plan);
    await buyPlans(member, [plan]);
    await freezeMembership(dependencies, staff.id, {
      id: randomUUID(),
      userId: member.id,
      startsOn: '2027-01-20',
      endsOn: '2027-01-29',
    });

    await refundAsStaff(staff, order);

    expect(await getPeriods(member)).toEqual(['2027-01-11/2027-02-19']);
  });

  test('cancels its appointments', async () => {
    const { staff, order } = await buyAsNewMember(await createService());

    const { appointments } = await refundAsStaff(staff, order);

    expect(appointments).toMatchObject([{ status: 'cancelled' }]);
  });

  test('returns an uncollected product to stock', async () => {
    const product = await createProduct({ stockCount: 5 });
    const { staff, order } = await buyAsNewMember(product);

    await refundAsStaff(staff, order);

    expect(await getStockCount(product)).toBe(5);
  });

  test('does not return a collected product to stock', async () => {
    const product = await createProduct({ stockCount: 5 });
    const { staff, order } = await buyAsNewMember(product);
    await callApi(staff, 'POST', `/desk/orders/${order.id}/collection`, { itemIds: [order.items[0].id] });

    await refundAsStaff(staff, order);

    expect(await getStockCount(product)).toBe(4);
  });
});

describe("refunds in the gateway's dashboard", () => {
  test('a full refund takes back the credits', async () => {
    const { member, order } = await buyAsNewMember(await createClassPack());

    await sendChargeWebhook(order, { refundedCents: 8900 });

    expect(await getMemberOrder(member, order)).toMatchObject({ status: 'refunded', refundReason: 'gateway' });
    expect(await getCreditBalance(member)).toBe(0);
  });

  test('a partial refund is recorded and takes nothing back', async () => {
    const { member, order } = await buyAsNewMember(await createClassPack());

    await sendChargeWebhook(order, { refundedCents: 1000 });

    expect(await getMemberOrder(member, order)).toMatchObject({ status: 'paid', refundedCents: 1000 });
    expect(await getCreditBalance(member)).toBe(10);
  });

  test('a refund event that precedes the confirmation leaves nothing granted', async () => {
    const member = await createMember();
    const order = await buyPlans(member, [await createClassPack()], { card: 'late' });

    await sendChargeWebhook(order, { refundedCents: 8900 });
    await sendChargeWebhook(order);

    expect((await getMemberOrder(member, order)).status).toBe('refunded');
    expect(await getCreditBalance(member)).toBe(0);
  });
});

describe('withdrawal', () => {
  function requestWithdrawal(member, order) {
    return callApi(member, 'POST', `/orders/${order.id}/withdrawal`, { reason: 'Moving away' });
  }

  test('can be requested until the end of the 14th day', async () => {
    const { member, order } = await buyAsNewMember(await createClassPack());
    setTime('2027-01-25T23:59:00+01:00');

    expect((await requestWithdrawal(member, order)).withdrawal).toMatchObject({
      status: 'requested',
      reason: 'Moving away',
    });
  });

  test('is refused on the 15th day', async () => {
    const { member, order } = await buyAsNewMember(await createClassPack());
    setTime('2027-01-26T00:00:00+01:00');

    await expect(requestWithdrawal(member, order)).rejects.toMatchObject({ code: 'withdrawal_closed' });
  });

  test('is listed for staff until they settle it', async () => {
    const { member, staff, order } = await buyAsNewMember(await createClassPack());
    await requestWithdrawal(member, order);
    expect((await callApi(staff, 'GET', '/desk/orders?filter=withdrawals')).items).toMatchObject([{ id: order.id }]);

    await refundAsStaff(staff, order);

    expect((await callApi(staff, 'GET', '/desk/orders?filter=withdrawals')).items).toEqual([]);
  });

  test("sends the member the staff's reply when it is declined", async () => {
    const { member, staff, order } = await buyAsNewMember(await createClassPack());
    await requestWithdrawal(member, order);

    await callApi(staff, 'POST', `/desk/orders/${order.id}/withdrawal-refusal`, { reply: 'The pack is used up.' });

    expect((await getNotifications(member)).at(-1).body).toBe('The pack is used up.');
  });
});
