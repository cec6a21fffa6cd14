import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, test } from 'vitest';
import { bookSession, cancelBooking, createSession, joinWaitlist } from '../../factories/bookings.ts';
import { runPeriodicJob } from '../../factories/gym.ts';
import { buyPlans, createClassPack, getFakeCharges, getMemberOrder, refundAsStaff } from '../../factories/shop.ts';
import { createMember, createStaff, getCreditBalance } from '../../factories/users.ts';
import { clock, dependencies } from '../../testServer.ts';
import { captureLogEntries } from './support/captureLogEntries.ts';
import { skipRetryDelay, startWorkers, waitForJobState } from './support/jobWorkers.ts';

/** Lets the workers fail the job once, ends the outage, and waits for their retry. */
async function runJobThroughOutage(jobName, endOutage) {
  const getLogEntries = captureLogEntries();
  await startWorkers();
  await waitForJobState(jobName, 'retry');
  expect(getLogEntries()).toContainEqual(expect.objectContaining({ msg: 'Job failed', jobName }));
  endOutage();
  await skipRetryDelay();
  await waitForJobState(jobName, 'completed');
}

function reconcileOrdersAfter(minuteCount) {
  clock.setTime(addMinutes(clock.now(), minuteCount));
  return runPeriodicJob('reconcile-orders');
}

test('a waitlist promotion during a push outage is pushed once when the outage ends', async () => {
  const [holder, successor] = [await createMember({ creditCount: 1 }), await createMember({ creditCount: 1 })];
  const session = await createSession({ capacity: 1 });
  const booking = await bookSession(holder, session);
  await joinWaitlist(successor, session);
  dependencies.notifier.isDown = true;
  await cancelBooking(holder, booking);

  await runJobThroughOutage('push-notifications', () => (dependencies.notifier.isDown = false));

  expect(dependencies.notifier.messages).toMatchObject([{ userId: successor.id, workflow: 'waitlist-promoted' }]);
});

test('an order during a mail outage is confirmed by one mail when the outage ends', async () => {
  dependencies.mailer.isDown = true;
  await buyPlans(await createMember({ email: 'marta@example.com' }), [await createClassPack()]);

  await runJobThroughOutage('send-order-confirmation', () => (dependencies.mailer.isDown = false));

  expect(dependencies.mailer.mails).toMatchObject([{ to: 'marta@example.com' }]);
});

test('a refund during a gateway outage is paid once when the outage ends', async () => {
  const member = await createMember();
  const order = await buyPlans(member, [await createClassPack()]);
  dependencies.paymentGateway.fault = 'down';
  await refundAsStaff(await createStaff(), order, { amountCents: 1000 });

  await runJobThroughOutage('refund-charge', () => (dependencies.paymentGateway.fault = null));

  expect(getFakeCharges()).toMatchObject([{ refundedCents: 1000 }]);
  expect(await getMemberOrder(member, order)).toMatchObject({ status: 'refunded' });
});

describe('a checkout', () => {
  /** The gateway has `fault` and sends no webhook. */
  async function checkOutDuringFault(fault) {
    Object.assign(dependencies.paymentGateway, { fault, sendWebhook: null });
    const member = await createMember();
    const plans = [await createClassPack({ creditCount: 10 })];
    return { member, plans, order: await buyPlans(member, plans) };
  }

  test('is logged when the gateway is down', async () => {
    const getLogEntries = captureLogEntries();

    const { order } = await checkOutDuringFault('down');

    expect(getLogEntries()).toContainEqual(
      expect.objectContaining({ msg: 'Charge outcome is unknown', orderId: order.id }),
    );
  });

  test('stays pending for as long as the gateway cannot tell its outcome', async () => {
    const { member, order } = await checkOutDuringFault('timeout');

    await reconcileOrdersAfter(120);

    expect(await getMemberOrder(member, order)).toMatchObject({ status: 'pending' });
  });

  test('that the gateway never received fails, so that the member can pay again', async () => {
    const { member, plans } = await checkOutDuringFault('down');
    dependencies.paymentGateway.fault = null;

    await reconcileOrdersAfter(15);

    expect(await buyPlans(member, plans)).toMatchObject({ status: 'paid' });
    expect(getFakeCharges()).toHaveLength(1);
  });

  test('that the gateway charged without answering is fulfilled once', async () => {
    const { member } = await checkOutDuringFault('timeout');
    dependencies.paymentGateway.fault = null;

    await reconcileOrdersAfter(1);
    await reconcileOrdersAfter(1);

    expect(await getCreditBalance(member)).toBe(10);
  });
});
