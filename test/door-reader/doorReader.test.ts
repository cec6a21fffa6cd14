import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSimulatedReader } from '@gym/dev/simulatedReader.ts';
import { createServerClient } from '@gym/door-reader/serverClient';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createReader, getAccessEvents, issueDoorToken } from '../factories/door.ts';
import { createMember } from '../factories/users.ts';
import { clock, serverUrl } from '../testServer.ts';

const GRANTED = '{"r":"granted"}';
const SERVER_UNREACHABLE = '{"r":"denied","why":"server_unreachable"}';

async function startReader(clientOptions = {}) {
  const { key } = await createReader();
  return createSimulatedReader(createServerClient({ apiUrl: serverUrl, readerKey: key, ...clientOptions }));
}

async function createRequest(overrides = {}) {
  const member = await createMember({ membership: {} });
  return JSON.stringify({ t: await issueDoorToken(member), u: member.id, ...overrides });
}

async function sendRequest(reader, payload) {
  const link = reader.connect();
  await link.write(payload);
  return link.read();
}

async function startLoopbackServer(handleRequest) {
  const httpServer = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return `http://127.0.0.1:${httpServer.address().port}`;
}

test('unlocks for a valid token', async () => {
  const reader = await startReader();

  expect(await sendRequest(reader, await createRequest())).toBe(GRANTED);
  expect(reader.getUnlockCount()).toBe(1);
});

test("logs the token's user and ignores u", async () => {
  const [member, otherMember] = [await createMember({ membership: {} }), await createMember()];

  await sendRequest(await startReader(), JSON.stringify({ t: await issueDoorToken(member), u: otherMember.id }));

  expect(await getAccessEvents()).toMatchObject([{ userId: member.id, result: 'granted' }]);
});

test('gives each of two simultaneous phones its own reply', async () => {
  const reader = await startReader();
  const requests = [await createRequest(), await createRequest({ t: '0'.repeat(32) })];

  const replies = await Promise.all(requests.map((request) => sendRequest(reader, request)));

  expect(replies).toEqual([GRANTED, '{"r":"denied","why":"token_invalid"}']);
});

test('keeps the reply until the phone subscribes', async () => {
  const link = (await startReader()).connect();
  const notifications = [];
  await link.write(await createRequest());

  link.subscribe((payload) => notifications.push(payload));

  expect(notifications).toEqual([GRANTED]);
});

test('serves only the first write of a connection', async () => {
  const link = (await startReader()).connect();
  const request = await createRequest();

  await Promise.all([link.write(request), link.write(request)]);

  expect(await getAccessEvents()).toMatchObject([{ result: 'granted' }]);
});

describe('stays locked', () => {
  test.each(['', '{"t":"0123456789abcd', 'null', '{"t":1,"u":2}', '{"r":"granted"}'])(
    'for the payload %j',
    async (payload) => {
      const reader = await startReader();

      expect(await sendRequest(reader, payload)).toBe('{"r":"denied","why":"token_invalid"}');
      expect(reader.getUnlockCount()).toBe(0);
    },
  );

  test('when its key is revoked', async () => {
    const { key } = await createReader({ revokedAt: clock.now() });
    const reader = await startReader({ readerKey: key });

    expect(await sendRequest(reader, await createRequest())).toBe(SERVER_UNREACHABLE);
    expect(reader.getUnlockCount()).toBe(0);
  });

  test.each([
    ['drops the connection', (request) => request.destroy()],
    ['never answers', () => {}],
    ['answers with a sign-in page', (_request, response) => response.end('<html>Wi-Fi login</html>')],
    ['answers with an error status', (_request, response) => response.writeHead(500).end(GRANTED)],
  ])('when the server %s', async (_description, handleRequest) => {
    const reader = await startReader({ apiUrl: await startLoopbackServer(handleRequest), timeoutMs: 200 });

    expect(await sendRequest(reader, await createRequest())).toBe(SERVER_UNREACHABLE);
    expect(reader.getUnlockCount()).toBe(0);
  });
});
