import { addMinutes } from 'date-fns/addMinutes';
import { database, dependencies } from '../testServer.ts';
import { callApi } from './api.ts';
import { createPlan, createTrainer } from './users.ts';

export function createProduct(overrides = {}) {
  return createPlan({
    kind: 'product',
    name: 'Steel bottle',
    priceCents: 1800,
    durationDays: null,
    stockCount: 5,
    artworkName: 'shop-bottle',
    ...overrides,
  });
}

export function createClassPack(overrides = {}) {
  return createPlan({
    kind: 'classPack',
    name: '10-class pack',
    priceCents: 8900,
    durationDays: 90,
    creditCount: 10,
    artworkName: 'shop-class-pack',
    ...overrides,
  });
}

export function createService(overrides = {}) {
  return createPlan({
    kind: 'massage',
    name: 'Sports massage',
    priceCents: 4500,
    durationDays: null,
    artworkName: 'shop-massage',
    ...overrides,
  });
}

export async function updatePlanRow(plan, columns) {
  await database.updateTable('plans').set(columns).where('id', '=', plan.id).execute();
}

export async function getStockCount(plan) {
  return (await database.selectFrom('plans').select('stockCount').where('id', '=', plan.id).executeTakeFirstOrThrow())
    .stockCount;
}

/** A plan may carry a `quantity`. */
export function toOrderLines(plans) {
  return plans.map(({ id, priceCents, quantity = 1 }) => ({ planId: id, quantity, unitCents: priceCents }));
}

/** Checks out and resolves to the order. `card` is a key of `testCards`. */
export async function buyPlans(member, plans, { card = 'approved', id = crypto.randomUUID() } = {}) {
  return (await callApi(member, 'POST', '/orders', { id, lines: toOrderLines(plans), paymentMethodToken: card })).order;
}

export function getMemberOrder(member, order) {
  return callApi(member, 'GET', `/orders/${order.id}`);
}

export function refundAsStaff(staff, order, body = {}) {
  return callApi(staff, 'POST', `/desk/orders/${order.id}/refund`, body);
}

/** The bank's answer to a payment with the `late` or `authentication` card. */
export function settleFakeCharge(order, isApproved = true) {
  return dependencies.paymentGateway.settleCharge(order.id, isApproved);
}

export function getFakeCharges() {
  return [...dependencies.paymentGateway.charges.values()];
}

/** Delivers a signed webhook that reports a successful charge for `order`. */
export function sendChargeWebhook(order, overrides = {}, eventId = crypto.randomUUID()) {
  const charge = {
    status: 'succeeded',
    id: `fake_${order.id}`,
    orderId: order.id,
    amountCents: order.totalCents,
    currency: 'eur',
    refundedCents: 0,
    ...overrides,
  };
  return dependencies.paymentGateway.sendEvent({ type: 'chargeChanged', id: eventId, charge });
}

/** One hour long. */
export async function createAppointmentSlot({ startsAt, kind = 'massage', provider = undefined }) {
  const providerId = (provider ?? (await createTrainer())).id;
  return database
    .insertInto('appointmentSlots')
    .values({ kind, providerId, startsAt: new Date(startsAt), endsAt: addMinutes(new Date(startsAt), 60) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function buyAppointment(member, planOverrides = {}) {
  return (await buyPlans(member, [await createService(planOverrides)])).appointments[0];
}

export async function chooseSlot(member, appointment, slot) {
  return (await callApi(member, 'PUT', `/appointments/${appointment.id}/slot`, { slotId: slot.id })).appointment;
}
