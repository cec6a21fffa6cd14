import { database } from '../testServer.ts';
import { callApi } from './api.ts';
import { createMember, createPlan } from './users.ts';

const JANUARY = { startsOn: '2027-01-01', endsOn: '2027-01-31' };

/** Inserts a paid order of one item without fulfilling it. */
export async function createSaleRow({ paidAt, cents = 1000, itemName = 'Towel', ...columns }) {
  const [member, plan] = [await createMember(), await createPlan({ kind: 'product', name: itemName })];
  const order = await database
    .insertInto('orders')
    .values({
      userId: member.id,
      status: 'paid',
      paymentMethod: 'cash',
      totalCents: cents,
      paidCents: cents,
      paidAt,
      createdAt: paidAt,
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await database
    .insertInto('orderItems')
    .values({
      orderId: order.id,
      lineNumber: 1,
      planId: plan.id,
      kind: 'product',
      name: itemName,
      quantity: 1,
      unitCents: cents,
      vatBasisPoints: 2100,
    })
    .execute();
  return order;
}

export async function createRefundRow(order, { amountCents, refundedAt }) {
  await database.insertInto('refunds').values({ orderId: order.id, amountCents, refundedAt }).execute();
}

export function getGymReport(user, period = JANUARY) {
  return callApi(user, 'GET', `/reports?${new URLSearchParams(period)}`);
}

export async function getCsvExport(user, name) {
  return (await callApi(user, 'GET', `/reports/exports/${name}?${new URLSearchParams(JANUARY)}`)).text;
}
