import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { bookSession, cancelBooking, createSession, getBooking, joinWaitlist } from '../../factories/bookings.ts';
import { runPeriodicJob, runQueuedJobs, setTime } from '../../factories/gym.ts';
import { createNotification, getDeviceTokens, getPushMessages, getTestDeviceToken } from '../../factories/push.ts';
import { createMember } from '../../factories/users.ts';
import { clock, database, dependencies } from '../../testServer.ts';

const UNREGISTERED = { status: 'unregistered', reason: 'DeviceNotRegistered' };
const RATE_EXCEEDED = { status: 'retryable', reason: 'MessageRateExceeded' };
const INVALID_CREDENTIALS = { status: 'rejected', reason: 'InvalidCredentials' };

describe('device tokens', () => {
  test('a token moves to the user who registers it last', async () => {
    const [previousUser, nextUser] = [await createMember(), await createMember()];
    const token = getTestDeviceToken(previousUser);

    await callApi(nextUser, 'PUT', '/me/device', { token, platform: 'ios' });
    await createNotification(previousUser);
    await createNotification(nextUser);

    expect(await getPushMessages(previousUser)).toEqual([]);
    expect(await getPushMessages(nextUser)).toMatchObject([{ token }]);
  });

  test('sign-out stops a push that was already queued', async () => {
    const member = await createMember();
    await createNotification(member);

    await callApi(null, 'POST', '/auth/sign-out', { refreshToken: member.refreshToken });

    expect(await getPushMessages(member)).toEqual([]);
  });

  test('a token that is not an Expo push token is refused', async () => {
    const response = await sendRequest(await createMember(), 'PUT', '/me/device', { token: 'abc', platform: 'ios' });

    expect(response).toMatchObject({ status: 400, body: { details: { field: 'token' } } });
  });
});

describe('sending', () => {
  test('a waitlist promotion stands while push is down', async () => {
    const [bookedMember, member] = [await createMember({ creditCount: 1 }), await createMember({ creditCount: 1 })];
    const session = await createSession({ capacity: 1 });
    const booking = await bookSession(bookedMember, session);
    await joinWaitlist(member, session);
    dependencies.notifier.isDown = true;

    await cancelBooking(bookedMember, booking);
    await expect(runQueuedJobs()).rejects.toThrow('Fake notifier is down');

    expect(await getBooking(member, session)).toMatchObject({ status: 'booked' });
  });

  test('a retry sends only to the device that failed', async () => {
    const member = await createMember();
    const secondToken = 'ExponentPushToken[second]';
    await database
      .insertInto('deviceTokens')
      .values({ token: secondToken, authSessionId: member.authSessionId, platform: 'android' })
      .execute();
    dependencies.notifier.ticketFailures.set(secondToken, RATE_EXCEEDED);
    await createNotification(member);
    await expect(runQueuedJobs()).rejects.toThrow('1 of 2 pushes failed, the first with MessageRateExceeded');

    dependencies.notifier.ticketFailures.clear();

    expect(await getPushMessages(member)).toMatchObject([
      { token: getTestDeviceToken(member) },
      { token: secondToken },
    ]);
  });

  test('an expired notification is not pushed', async () => {
    const member = await createMember();
    await createNotification(member, { expiresAt: addMinutes(clock.now(), 5) });

    setTime(addMinutes(clock.now(), 5));

    expect(await getPushMessages(member)).toEqual([]);
  });

  test('an unregistered ticket deletes the token', async () => {
    const member = await createMember();
    dependencies.notifier.ticketFailures.set(getTestDeviceToken(member), UNREGISTERED);

    await createNotification(member);
    await runQueuedJobs();

    expect(await getDeviceTokens()).toEqual([]);
  });

  test('a rejected ticket is reported and keeps the token', async () => {
    const member = await createMember();
    dependencies.notifier.ticketFailures.set(getTestDeviceToken(member), INVALID_CREDENTIALS);

    await createNotification(member);
    await runQueuedJobs();

    expect(dependencies.errorReporter.reports).toMatchObject([
      { error: { message: 'Push was rejected with InvalidCredentials' } },
    ]);
    expect(await getDeviceTokens()).toHaveLength(1);
  });
});

describe('receipts', () => {
  async function pushAndCheckReceipt(failure, delayMinutes = 15) {
    const member = await createMember();
    dependencies.notifier.receiptFailures.set(getTestDeviceToken(member), failure);
    await createNotification(member);
    await runQueuedJobs();
    setTime(addMinutes(clock.now(), delayMinutes));
    await runPeriodicJob('check-push-receipts');
    return member;
  }

  test('an unregistered receipt deletes the token', async () => {
    await pushAndCheckReceipt(UNREGISTERED);

    expect(await getDeviceTokens()).toEqual([]);
  });

  test('a receipt is not read before 15 minutes', async () => {
    await pushAndCheckReceipt(UNREGISTERED, 14);

    expect(await getDeviceTokens()).toHaveLength(1);
  });

  test('a rate-limited receipt sends the push again', async () => {
    const member = await pushAndCheckReceipt(RATE_EXCEEDED);

    expect(await getPushMessages(member)).toHaveLength(2);
  });

  test('a rejected receipt is reported once', async () => {
    await pushAndCheckReceipt(INVALID_CREDENTIALS);

    await runPeriodicJob('check-push-receipts');

    expect(dependencies.errorReporter.reports).toHaveLength(1);
  });
});
