import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { downloadImage, uploadImage } from '../../factories/media.ts';
import { buyPlans, getStockCount } from '../../factories/shop.ts';
import { createMember, createStaff, createTrainer } from '../../factories/users.ts';
import { database } from '../../testServer.ts';

const BOTTLE = {
  kind: 'product',
  name: 'Steel bottle',
  description: '',
  priceCents: 1800,
  vatBasisPoints: 2100,
  artworkName: 'shop-bottle',
  imageId: null,
  stockCount: 5,
  previousStockCount: 5,
};

let staff;
beforeEach(async () => {
  staff = await createStaff();
});

function savePlan(overrides = {}, planId = randomUUID()) {
  return callApi(staff, 'PUT', `/catalogue/${planId}`, { ...BOTTLE, ...overrides });
}

function setArchived(plan, isArchived) {
  return callApi(staff, 'PUT', `/catalogue/${plan.id}/archival`, { isArchived });
}

async function getShopPlans() {
  return (await callApi(await createMember(), 'GET', '/shop')).plans;
}

async function getAuditSummaries() {
  const entries = await database.selectFrom('auditEntries').select('summary').orderBy('sequenceNumber').execute();
  return entries.map((entry) => entry.summary);
}

test.each([
  { kind: 'membership', durationDays: 30, hasUnlimitedClasses: true },
  { kind: 'classPack', creditCount: 10, durationDays: null },
  { kind: 'massage' },
  { kind: 'nutrition' },
  { kind: 'product', stockCount: 5 },
])('a new $kind is on sale in the shop', async (fields) => {
  await savePlan(fields);

  expect(await getShopPlans()).toMatchObject([{ stockCount: null, priceCents: 1800, ...fields }]);
});

test.each([
  ['name', { name: ' ' }],
  ['priceCents', { priceCents: 49 }],
  ['priceCents', { priceCents: 18.5 }],
  ['vatBasisPoints', { vatBasisPoints: 10_001 }],
  ['stockCount', { stockCount: -1 }],
  ['durationDays', { kind: 'membership', hasUnlimitedClasses: true, durationDays: null }],
  ['creditCount', { kind: 'classPack', durationDays: null, creditCount: 0 }],
])('names %s when it refuses %o', async (field, overrides) => {
  await expect(savePlan(overrides)).rejects.toMatchObject({ status: 400, details: { field } });
});

test('a retried creation adds one plan and one audit entry', async () => {
  const plan = await savePlan();

  await savePlan({}, plan.id);

  expect((await callApi(staff, 'GET', '/catalogue')).plans).toHaveLength(1);
  expect(await getAuditSummaries()).toEqual(['Shop item “Steel bottle”: added at €18.00']);
});

test('an edit is audited with the previous and the new values', async () => {
  const plan = await savePlan();

  await savePlan({ priceCents: 2000, stockCount: 12 }, plan.id);

  expect((await getAuditSummaries()).at(-1)).toBe('Shop item “Steel bottle”: price €18.00 to €20.00, stock 5 to 12');
});

test('an edit that leaves the stock alone keeps a sale made meanwhile', async () => {
  const plan = await savePlan();
  await buyPlans(await createMember(), [plan]);

  await savePlan({ priceCents: 2000 }, plan.id);

  expect(await getStockCount(plan)).toBe(4);
});

test('an edit of the stock is refused after a sale made meanwhile', async () => {
  const plan = await savePlan();
  await buyPlans(await createMember(), [plan]);

  await expect(savePlan({ stockCount: 15 }, plan.id)).rejects.toMatchObject({
    code: 'catalogue_stock_changed',
    details: { stockCount: 4 },
  });
  expect(await getStockCount(plan)).toBe(4);
});

test('the kind of a plan cannot change', async () => {
  const plan = await savePlan();

  await expect(savePlan({ kind: 'massage' }, plan.id)).rejects.toMatchObject({ code: 'catalogue_kind_fixed' });
});

test('members can download the photo of a plan', async () => {
  const plan = await savePlan({ imageId: await uploadImage(staff) });

  expect((await downloadImage(await createMember(), plan.imageId)).status).toBe(200);
});

test('an archived plan leaves the shop and stays in the catalogue', async () => {
  const plan = await savePlan();

  await setArchived(plan, true);

  expect(await getShopPlans()).toEqual([]);
  expect((await callApi(staff, 'GET', '/catalogue')).plans).toMatchObject([{ id: plan.id, isArchived: true }]);
});

test('an archived plan can go back on sale', async () => {
  const plan = await savePlan();
  await setArchived(plan, true);

  await setArchived(plan, false);

  expect(await getShopPlans()).toMatchObject([{ id: plan.id }]);
});

test('a trainer cannot edit the catalogue', async () => {
  expect((await sendRequest(await createTrainer(), 'PUT', `/catalogue/${randomUUID()}`, BOTTLE)).status).toBe(403);
});
