import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

let notifier;
let requests;
/** Maps a request body to `[statusCode, responseBody]`. */
let createResponse;

const pushService = createServer(async (request, response) => {
  const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
  requests.push({ url: request.url, authorization: request.headers.authorization, body });
  const [statusCode, responseBody] = createResponse(body);
  response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(responseBody));
});

function acceptMessages(messages) {
  return [200, { data: messages.map((message) => ({ status: 'ok', id: `ticket-${message.to}` })) }];
}

function createErrorTicket(error) {
  return { status: 'error', message: 'The push failed', details: { error } };
}

function createMessage(overrides = {}) {
  return {
    token: 'ExponentPushToken[a]',
    notificationId: randomUUID(),
    userId: randomUUID(),
    workflow: 'class-reminder',
    title: 'Yoga is coming up',
    body: 'At 19:00.',
    path: '/sessions/1',
    expiresAt: null,
    ...overrides,
  };
}

function createMessages(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => createMessage({ token: `ExponentPushToken[${index}]` }));
}

beforeAll(async () => {
  await once(pushService.listen(0, '127.0.0.1'), 'listening');
  // The client reads its address when it is first imported.
  vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${pushService.address().port}`);
  const { createExpoNotifier } = await import('@gym/server/adapters/expoNotifier');
  notifier = createExpoNotifier('access-token');
});
beforeEach(() => {
  requests = [];
  createResponse = acceptMessages;
});
afterAll(() => pushService.close());

test('sends the text, channel, priority, expiry and data with the access token', async () => {
  const message = createMessage({ expiresAt: new Date('2027-01-11T18:00:00Z') });

  await notifier.sendMessages([message]);

  expect(requests).toEqual([
    {
      url: '/--/api/v2/push/send',
      authorization: 'Bearer access-token',
      body: [
        {
          to: 'ExponentPushToken[a]',
          title: 'Yoga is coming up',
          body: 'At 19:00.',
          data: { notificationId: message.notificationId, userId: message.userId, path: '/sessions/1' },
          channelId: 'class-reminder',
          sound: 'default',
          priority: 'high',
          expiration: Date.UTC(2027, 0, 11, 18) / 1000,
        },
      ],
    },
  ]);
});

test('sends 250 messages in chunks of 100 and returns the tickets in order', async () => {
  const messages = createMessages(250);

  const tickets = await notifier.sendMessages(messages);

  expect(requests.map((request) => request.body.length)).toEqual([100, 100, 50]);
  expect(tickets).toEqual(messages.map(({ token }) => ({ status: 'queued', ticketId: `ticket-${token}` })));
});

test.each(['💪', '"', '\u0001'])('keeps a message of 2,000 %j characters under 4,096 bytes', async (character) => {
  await notifier.sendMessages([createMessage({ title: character.repeat(200), body: character.repeat(2000) })]);

  const [sentMessage] = requests[0].body;
  expect(Buffer.byteLength(JSON.stringify(sentMessage))).toBeLessThan(4096);
  expect(sentMessage.body.slice(-character.length - 1)).toBe(`${character}…`);
});

test.each([
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageRateExceeded', 'retryable'],
  ['InvalidCredentials', 'rejected'],
])('reads the ticket error %s as %s', async (reason, status) => {
  createResponse = () => [200, { data: [createErrorTicket(reason)] }];

  expect(await notifier.sendMessages([createMessage()])).toEqual([{ status, reason }]);
});

test('marks only the chunk that got a 503 as retryable', async () => {
  createResponse = (messages) => (requests.length === 1 ? acceptMessages(messages) : [503, {}]);

  const tickets = await notifier.sendMessages(createMessages(101));

  expect(tickets.slice(99).map((ticket) => ticket.status)).toEqual(['queued', 'retryable']);
});

test('reads the receipts that are ready', async () => {
  createResponse = () => [200, { data: { first: { status: 'ok' }, second: createErrorTicket('DeviceNotRegistered') } }];

  const receipts = await notifier.getReceipts(['first', 'second', 'third']);

  expect(Object.fromEntries(receipts)).toEqual({
    first: { status: 'accepted' },
    second: { status: 'unregistered', reason: 'DeviceNotRegistered' },
  });
});

test('requests receipts in chunks of 300', async () => {
  createResponse = () => [200, { data: {} }];

  await notifier.getReceipts(Array.from({ length: 301 }, () => randomUUID()));

  expect(requests.map((request) => request.body.ids.length)).toEqual([300, 1]);
});
