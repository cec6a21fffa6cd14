import { startJobQueue, startJobWorkers } from '@gym/server/jobs/jobQueue';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createUnlinkedMember, issueMemberCode, redeemCode } from '../../factories/activation.ts';
import { callApi, sendRequest } from '../../factories/api.ts';
import { addReaderAsOwner, issueDoorToken, validateDoorToken } from '../../factories/door.ts';
import { runQueuedJobs } from '../../factories/gym.ts';
import { openSocket } from '../../factories/live.ts';
import { createNotification, getTestDeviceToken } from '../../factories/push.ts';
import { buyPlans, createClassPack } from '../../factories/shop.ts';
import { createMember, createOwner } from '../../factories/users.ts';
import { captureLog, database, dependencies } from '../../testServer.ts';
import { createFakeIdentityToken } from '@gym/dev/fakeIdentity.ts';
import { decodeJwt } from 'jose';

const CARD_REFERENCE = 'pm_1QxExampleCard';
const CLIENT_SECRET = 'pi_3QxExample_secret_AbCdEf';
const PUSH_TOKEN = 'ExponentPushToken[journey]';
const EMAIL = 'lucia@example.org';

function findLogEntry(logLines, message) {
  return logLines.map((line) => JSON.parse(line)).find((entry) => entry.msg === message);
}

async function signInAndRefresh() {
  const { nonce } = await callApi(null, 'POST', '/auth/nonces');
  const request = {
    provider: 'apple',
    nonce,
    identityToken: createFakeIdentityToken('lucia', nonce),
    authorizationCode: 'apple-authorization-code',
  };
  const { user, tokens } = await callApi(null, 'POST', '/auth/sign-in', request);
  const newTokens = await callApi(null, 'POST', '/auth/refresh', { refreshToken: tokens.refreshToken });
  return {
    member: { ...user, ...newTokens, authSessionId: decodeJwt(newTokens.accessToken).sid },
    secrets: [
      nonce,
      request.identityToken,
      request.authorizationCode,
      ...Object.values(tokens),
      ...Object.values(newTokens),
    ],
  };
}

async function activateAccount(owner, member) {
  const code = await issueMemberCode(owner, await createUnlinkedMember({ email: EMAIL, membership: {} }));
  const { firstName, lastName, phone, birthDate } = await redeemCode(member, code);
  await callApi(member, 'POST', '/me/onboarding', {
    firstName,
    lastName,
    phone,
    birthDate,
    isProfilePublic: true,
    acceptedTermsVersion: 1,
  });
  return [code, code.replaceAll('-', ''), EMAIL, phone];
}

async function openDoor(owner, member) {
  const [reader, token] = [await addReaderAsOwner(owner), await issueDoorToken(member)];
  await validateDoorToken(reader, token);
  return [reader.key, token];
}

async function payWithCard(member) {
  await buyPlans(member, [await createClassPack()], { card: CARD_REFERENCE });
  await buyPlans(member, [await createClassPack()]);
  await runQueuedJobs();
  return [CARD_REFERENCE];
}

async function openSockets({ accessToken }) {
  await (await openSocket(JSON.stringify({ accessToken }))).waitForFrame('ready');
  await (
    await openSocket(`{"accessToken":"${accessToken}`)
  ).closeCode;
}

/** PostgreSQL's error holds the refused row, and with it the push token. */
async function causeServerError(member) {
  await sql`alter table device_tokens add constraint refuse_rows check (false) not valid`.execute(database);
  onTestFinished(() => sql`alter table device_tokens drop constraint refuse_rows`.execute(database));
  await sendRequest(member, 'PUT', `/me/device?accessToken=${member.accessToken}`, {
    token: PUSH_TOKEN,
    platform: 'ios',
  });
  return [PUSH_TOKEN];
}

test("the log of a member's whole journey holds no secret", async () => {
  const logLines = captureLog();
  const owner = await createOwner();

  const { member, secrets } = await signInAndRefresh();
  secrets.push(...(await activateAccount(owner, member)));
  secrets.push(...(await openDoor(owner, member)));
  secrets.push(...(await payWithCard(member)));
  await openSockets(member);
  secrets.push(...(await causeServerError(member)));
  await callApi(null, 'POST', '/auth/sign-out', { refreshToken: member.refreshToken });

  const log = logLines.join('');
  expect(findLogEntry(logLines, 'Request failed').err.message).toContain('refuse_rows');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(/eyJ|[0-9a-f]{32}/);
});

test.each([
  [
    'an attached payment intent',
    CLIENT_SECRET,
    Object.assign(new Error('Unexpected state'), { payment_intent: { client_secret: CLIENT_SECRET } }),
  ],
  ['a quoted card reference', CARD_REFERENCE, new Error(`No such PaymentMethod: '${CARD_REFERENCE}'`)],
  [
    'a quoted push token',
    PUSH_TOKEN,
    new Error('Push failed', { cause: new Error(`"${PUSH_TOKEN}" is not registered`) }),
  ],
  ['a refused mail recipient', EMAIL, Object.assign(new Error(`550 <${EMAIL}> is unknown`), { rejected: [EMAIL] })],
])('a logged error does not hold %s', (_description, secret, error) => {
  const logLines = captureLog();

  dependencies.logger.error({ err: error }, 'Service failed');

  expect(findLogEntry(logLines, 'Service failed').err.stack).toContain('logs.test.ts');
  expect(logLines.join('')).not.toContain(secret);
});

test('a push that the service rejects is logged with its reason', async () => {
  const logLines = captureLog();
  const member = await createMember();
  dependencies.notifier.ticketFailures.set(getTestDeviceToken(member), {
    status: 'rejected',
    reason: 'InvalidCredentials',
  });
  await createNotification(member);

  await runQueuedJobs();

  expect(findLogEntry(logLines, 'Push failed').err.message).toContain('InvalidCredentials');
});

test('a push that fails because the service is down is logged with its job', async () => {
  const logLines = captureLog();
  dependencies.notifier.isDown = true;
  await createNotification(await createMember());
  const jobQueue = await startJobQueue(dependencies.databaseUrl, dependencies.logger);
  onTestFinished(() => jobQueue.stop());

  await startJobWorkers({ ...dependencies, jobQueue });

  await expect
    .poll(() => findLogEntry(logLines, 'Job failed'), { timeout: 30_000 })
    .toMatchObject({ jobName: 'push-notifications', err: { message: 'Fake notifier is down' } });
});
