import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { bookSession, createSession, getBooking, joinWaitlist } from '../../factories/bookings.ts';
import { runPeriodicJob, runQueuedJobs } from '../../factories/gym.ts';
import { createNotification } from '../../factories/push.ts';
import {
  buyPlans,
  createClassPack,
  createProduct,
  getFakeCharges,
  getMemberOrder,
  getStockCount,
  sendChargeWebhook,
  toOrderLines,
} from '../../factories/shop.ts';
import { createMember, getCreditBalance } from '../../factories/users.ts';
import { clock, database, dependencies } from '../../testServer.ts';
import { skipRetryDelay, startWorkers, waitForJobState } from './support/jobWorkers.ts';
import { blockTableWrites, waitUntilBlocked } from './support/locks.ts';
import { spawnSecondServer } from './support/spawnSecondServer.ts';

/** Kills the process that serves the POST request when its transaction first writes to `tableName`. */
async function crashDuringRequest(tableName, user, path, body) {
  const serverProcess = await spawnSecondServer();
  const releaseLock = await blockTableWrites(tableName);
  const failure = expect(serverProcess.sendRequest(user, 'POST', path, body)).rejects.toThrow('fetch failed');
  await waitUntilBlocked();
  await serverProcess.kill();
  await failure;
  await releaseLock();
}

describe('a crash between the insert of a booking and its charge', () => {
  async function crashDuringBooking() {
    const member = await createMember({ creditCount: 2 });
    const session = await createSession({ capacity: 1 });
    const request = { id: randomUUID(), sessionId: session.id, isWaitlistAccepted: false };
    await crashDuringRequest('credit_ledger_entries', member, '/bookings', request);
    return { member, session, request };
  }

  test('leaves the spot free and the credits unspent', async () => {
    const { member, session } = await crashDuringBooking();

    expect(await bookSession(await createMember({ creditCount: 1 }), session)).toMatchObject({ status: 'booked' });
    expect(await getCreditBalance(member)).toBe(2);
  });

  test('lets a retry book and charge once', async () => {
    const { member, session, request } = await crashDuringBooking();

    expect(await bookSession(member, session, request)).toMatchObject({ status: 'booked' });
    expect(await getCreditBalance(member)).toBe(1);
  });
});

test('a crash between a cancellation and the promotion that it causes undoes both', async () => {
  const [holder, successor] = [await createMember({ creditCount: 1 }), await createMember({ creditCount: 1 })];
  const session = await createSession({ capacity: 1 });
  const booking = await bookSession(holder, session);
  await joinWaitlist(successor, session);

  await crashDuringRequest('notifications', holder, `/bookings/${booking.id}/cancellation`, {
    isCreditLossAccepted: false,
  });

  expect(await getBooking(holder, session)).toMatchObject({ status: 'booked' });
  expect(await getBooking(successor, session)).toMatchObject({ status: 'waitlisted' });
  expect([await getCreditBalance(holder), await getCreditBalance(successor)]).toEqual([0, 1]);
});

test.each([
  ['the webhook', ({ order }) => sendChargeWebhook(order)],
  ["the member's retry", ({ member, plans, order }) => buyPlans(member, plans, { id: order.id })],
  [
    'the reconciliation job',
    () => {
      clock.setTime(addMinutes(clock.now(), 1));
      return runPeriodicJob('reconcile-orders');
    },
  ],
])('after a crash during the confirmation of a charged order, %s fulfils it once', async (_name, recoverOrder) => {
  const member = await createMember({ email: 'marta@example.com' });
  const plans = [await createProduct({ stockCount: 5 }), await createClassPack({ creditCount: 10 })];
  const request = { id: randomUUID(), lines: toOrderLines(plans), paymentMethodToken: 'approved' };
  // The fake sends its webhook at once, which would confirm the order in the surviving process.
  vi.spyOn(dependencies.paymentGateway, 'sendWebhook').mockResolvedValueOnce(undefined);
  await crashDuringRequest('notifications', member, '/orders', request);
  const order = await getMemberOrder(member, request);
  expect(order.status).toBe('pending');

  await recoverOrder({ member, plans, order });
  await runQueuedJobs();

  expect(await getMemberOrder(member, order)).toMatchObject({ status: 'paid' });
  expect(getFakeCharges()).toMatchObject([{ amountCents: order.totalCents, refundedCents: 0 }]);
  expect(await getCreditBalance(member)).toBe(10);
  expect(await getStockCount(plans[0])).toBe(4);
  expect(dependencies.mailer.mails).toHaveLength(1);
});

test('a job that a crashed worker had started runs again after its timeout', async () => {
  await createNotification(await createMember());
  await dependencies.jobQueue.fetch('push-notifications');
  await sql`update pgboss.job set started_on = now() - interval '121 seconds'`.execute(database);

  await dependencies.jobQueue.supervise('push-notifications');
  await skipRetryDelay();
  await startWorkers();

  await waitForJobState('push-notifications', 'completed');
  expect(dependencies.notifier.messages).toHaveLength(1);
});
