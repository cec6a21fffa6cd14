import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { sendRequest } from '../../factories/api.ts';
import { createReader, issueDoorToken, sendReaderRequest, validateDoorToken } from '../../factories/door.ts';
import { buyPlans, createClassPack, settleFakeCharge } from '../../factories/shop.ts';
import { createMember, getCreditBalance } from '../../factories/users.ts';
import { server } from '../../testServer.ts';

// Every request comes from 127.0.0.1, as if from the gym's Wi-Fi, unless it sets remoteAddress.
const USER_LIMIT = 600;
const ADDRESS_LIMIT = 3000;
const REFRESH_LIMIT = 60;
const UNKNOWN_SECRET = '0'.repeat(64);

// The limiter reads Date, which stands still here so that a slow machine stays within one window.
beforeEach(() => vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => vi.useRealTimers());

/** Resolves to the number of responses by status. */
async function repeatRequest(requestCount, request) {
  const countsByStatus = {};
  for (let index = 0; index < requestCount; index += 1) {
    const { statusCode } = await server.inject(request);
    countsByStatus[statusCode] = (countsByStatus[statusCode] ?? 0) + 1;
  }
  return countsByStatus;
}

function createUserRequest({ accessToken }) {
  return { url: '/notifications/unread-count', headers: { authorization: `Bearer ${accessToken}` } };
}

function createRefreshRequest(refreshToken) {
  return { method: 'POST', url: '/auth/refresh', body: { refreshToken } };
}

function exceedAddressLimit(remoteAddress = '127.0.0.1') {
  return repeatRequest(ADDRESS_LIMIT + 1, { method: 'POST', url: '/auth/sign-in', body: {}, remoteAddress });
}

test('a user gets 600 requests a minute', async () => {
  const request = createUserRequest(await createMember());
  expect(await repeatRequest(USER_LIMIT, request)).toEqual({ 200: USER_LIMIT });

  const response = await server.inject({ ...request, remoteAddress: '192.0.2.1' });

  expect(response.json().code).toBe('rate_limited');
  expect(response.headers['retry-after']).toBe('60');
});

test('a limited user is served again after a minute', async () => {
  const request = createUserRequest(await createMember());
  await repeatRequest(USER_LIMIT + 1, request);

  vi.advanceTimersByTime(60_001);

  expect(await repeatRequest(1, request)).toEqual({ 200: 1 });
});

test('a limited user does not limit another at the same address', async () => {
  await repeatRequest(USER_LIMIT + 1, createUserRequest(await createMember()));

  expect(await repeatRequest(1, createUserRequest(await createMember()))).toEqual({ 200: 1 });
});

test('an address gets 3,000 public requests a minute', async () => {
  expect(await exceedAddressLimit()).toEqual({ 400: ADDRESS_LIMIT, 429: 1 });
});

test('X-Forwarded-For does not lift the limit of an address', async () => {
  await exceedAddressLimit();

  expect(await repeatRequest(1, { url: '/gym', headers: { 'x-forwarded-for': '192.0.2.1' } })).toEqual({ 429: 1 });
});

test('the addresses of one IPv6 /64 network share a limit', async () => {
  await exceedAddressLimit('2001:db8::1');

  expect(await repeatRequest(1, { url: '/gym', remoteAddress: '2001:db8::2' })).toEqual({ 429: 1 });
});

test('a member refreshes their tokens at a limited address', async () => {
  const member = await createMember();
  await exceedAddressLimit();

  expect(await repeatRequest(1, createRefreshRequest(member.refreshToken))).toEqual({ 200: 1 });
});

test('a member opens the door at a limited address', async () => {
  const [member, reader] = [await createMember({ membership: {} }), await createReader()];
  await exceedAddressLimit();

  expect(await validateDoorToken(reader, await issueDoorToken(member))).toEqual({ r: 'granted' });
});

test('a payment is confirmed after forged webhooks from the same address', async () => {
  const member = await createMember();
  const order = await buyPlans(member, [await createClassPack()], { card: 'late' });
  await repeatRequest(ADDRESS_LIMIT + 1, { method: 'POST', url: '/payments/webhook', body: {} });

  await settleFakeCharge(order);

  expect(await getCreditBalance(member)).toBe(10);
});

test('a user refreshes 60 times a minute', async () => {
  const { refreshToken } = await createMember();

  expect(await repeatRequest(REFRESH_LIMIT + 1, createRefreshRequest(refreshToken))).toEqual({
    200: REFRESH_LIMIT,
    429: 1,
  });
});

test('unknown refresh tokens are limited without limiting a valid one', async () => {
  const member = await createMember();

  const unknownCounts = await repeatRequest(REFRESH_LIMIT + 1, createRefreshRequest(UNKNOWN_SECRET));

  expect(unknownCounts).toEqual({ 401: REFRESH_LIMIT, 429: 1 });
  expect(await repeatRequest(1, createRefreshRequest(member.refreshToken))).toEqual({ 200: 1 });
});

test("forged access tokens use up neither the named user's limit nor the address's", async () => {
  const member = await createMember();
  const forgedToken = member.accessToken.replace(/[^.]+$/, 'forged');

  const forgedCounts = await repeatRequest(ADDRESS_LIMIT + 1, createUserRequest({ accessToken: forgedToken }));

  expect(forgedCounts).toEqual({ 401: ADDRESS_LIMIT + 1 });
  expect((await sendRequest(member, 'GET', '/me')).status).toBe(200);
  expect((await sendRequest(null, 'GET', '/gym')).status).toBe(200);
});

test('wrong reader keys do not lock out the reader', async () => {
  const reader = await createReader();
  const headers = { authorization: `Bearer ${UNKNOWN_SECRET}` };
  await repeatRequest(USER_LIMIT + 1, { method: 'POST', url: '/door/heartbeats', headers });

  expect((await sendReaderRequest(reader, '/door/heartbeats')).status).toBe(204);
});

test('a member makes 20 checkout attempts a minute', async () => {
  const request = { ...createUserRequest(await createMember()), method: 'POST', url: '/orders', body: {} };

  expect(await repeatRequest(21, request)).toEqual({ 400: 20, 429: 1 });
});
