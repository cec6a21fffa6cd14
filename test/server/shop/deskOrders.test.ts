import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import {
  buyPlans,
  createClassPack,
  createProduct,
  getFakeCharges,
  getStockCount,
  refundAsStaff,
  toOrderLines,
} from '../../factories/shop.ts';
import { createMember, createStaff, createTrainer, getCreditBalance } from '../../factories/users.ts';
import { database } from '../../testServer.ts';

function sellAtDesk(staff, member, plans, id = randomUUID()) {
  return callApi(staff, 'POST', '/desk/sales', {
    id,
    userId: member.id,
    paymentMethod: 'cash',
    lines: toOrderLines(plans),
  });
}

test('a desk sale grants credits without the gateway', async () => {
  const member = await createMember();

  await sellAtDesk(await createStaff(), member, [await createClassPack()]);

  expect(await getCreditBalance(member)).toBe(10);
  expect(getFakeCharges()).toEqual([]);
});

test('a repeated desk sale takes stock once', async () => {
  const [staff, member, product] = [await createStaff(), await createMember(), await createProduct({ stockCount: 5 })];
  const id = randomUUID();

  await Promise.all([sellAtDesk(staff, member, [product], id), sellAtDesk(staff, member, [product], id)]);

  expect(await getStockCount(product)).toBe(4);
});

test('a desk sale hands its products over at once', async () => {
  const order = await sellAtDesk(await createStaff(), await createMember(), [await createProduct()]);

  expect(order.items).toMatchObject([{ fulfilmentStatus: 'collected' }]);
});

test('a desk sale is written to the audit log', async () => {
  const [staff, member] = [await createStaff(), await createMember()];

  await sellAtDesk(staff, member, [await createProduct()]);

  expect(await database.selectFrom('auditEntries').selectAll().execute()).toMatchObject([
    { actorId: staff.id, subjectUserId: member.id, category: 'money' },
  ]);
});

test('a desk sale to an unknown member is not found', async () => {
  await expect(sellAtDesk(await createStaff(), { id: randomUUID() }, [await createProduct()])).rejects.toMatchObject({
    status: 404,
  });
});

test('a trainer cannot sell', async () => {
  await expect(sellAtDesk(await createTrainer(), await createMember(), [await createProduct()])).rejects.toMatchObject({
    status: 403,
  });
});

test.each([1800, 0])('the refund of a cash sale of %i cents is complete at once', async (priceCents) => {
  const staff = await createStaff();
  const order = await sellAtDesk(staff, await createMember(), [await createProduct({ priceCents })]);

  expect(await refundAsStaff(staff, order)).toMatchObject({ status: 'refunded', refundedCents: priceCents });
});

test('an order is listed under pickups until it is collected', async () => {
  const staff = await createStaff();
  const order = await buyPlans(await createMember(), [await createProduct()]);
  expect((await callApi(staff, 'GET', '/desk/orders?filter=pickups')).items).toMatchObject([{ id: order.id }]);

  await callApi(staff, 'POST', `/desk/orders/${order.id}/collection`, { itemIds: [order.items[0].id] });

  expect((await callApi(staff, 'GET', '/desk/orders?filter=pickups')).items).toEqual([]);
});

test('a refunded product cannot be collected', async () => {
  const staff = await createStaff();
  const order = await buyPlans(await createMember(), [await createProduct()]);
  await refundAsStaff(staff, order);

  await expect(
    callApi(staff, 'POST', `/desk/orders/${order.id}/collection`, { itemIds: [order.items[0].id] }),
  ).rejects.toMatchObject({ code: 'order_not_paid' });
});

test("a member's order list holds only their orders", async () => {
  const [member, product] = [await createMember(), await createProduct()];
  const order = await buyPlans(member, [product]);
  await buyPlans(await createMember(), [product]);

  const { items } = await callApi(await createStaff(), 'GET', `/desk/members/${member.id}/orders`);

  expect(items).toMatchObject([{ id: order.id }]);
});
