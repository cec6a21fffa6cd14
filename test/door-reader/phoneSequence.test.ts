import { createFakeBluetoothClient } from '@gym/dev/mobile/fakeBluetoothClient.ts';
import { createDevControls } from '@gym/dev/mobile/devControl.ts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findNearestReader } from '../../mobile/src/features/door/sequence/findNearestReader.ts';
import { openDoor } from '../../mobile/src/features/door/sequence/openDoor.ts';
import { callApi } from '../factories/api.ts';
import { getAccessEvents, registerSimulatedReader } from '../factories/door.ts';
import { createMember } from '../factories/users.ts';
import { serverUrl } from '../testServer.ts';

const MINIMUM_RSSI = Promise.resolve(-75);

function createBluetoothClient(readerBehaviour = 'In range') {
  return createFakeBluetoothClient({
    apiUrl: serverUrl,
    controls: createDevControls({ 'Door reader': readerBehaviour }),
  });
}

async function attemptEntry(bluetoothClient, overrides = {}) {
  await registerSimulatedReader();
  const member = await createMember({ membership: {} });
  return openDoor({
    bluetoothClient,
    network: { isOnline: () => true },
    userId: member.id,
    issueToken: async () => ({ data: await callApi(member, 'POST', '/door/tokens') }),
    onReaderFound() {},
    signal: new AbortController().signal,
    ...overrides,
  });
}

/** Scans in fake time among readers that each advertise once, after `delayMs`. */
async function scanAmong(advertisements) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const bluetoothClient = {
    scan: ({ onAdvertisement }) =>
      advertisements.forEach(({ readerId, rssi, delayMs }) =>
        setTimeout(() => onAdvertisement(readerId, rssi), delayMs),
      ),
  };
  const result = findNearestReader(bluetoothClient, MINIMUM_RSSI, new AbortController().signal);
  await vi.advanceTimersByTimeAsync(10_000);
  return result;
}

test('chooses the strongest reader although a weaker one advertised first', async () => {
  const result = await scanAmong([
    { readerId: 'side', rssi: -70, delayMs: 0 },
    { readerId: 'main', rssi: -50, delayMs: 30 },
  ]);

  expect(result).toEqual({ readerId: 'main' });
});

test('ignores a reader below the signal threshold', async () => {
  expect(await scanAmong([{ readerId: 'main', rssi: -76, delayMs: 0 }])).toEqual({ failure: 'readerNotFound' });
});

test('chooses a distant reader once the member has walked up to it', async () => {
  const result = await scanAmong([
    { readerId: 'main', rssi: -90, delayMs: 0 },
    { readerId: 'main', rssi: -75, delayMs: 4000 },
  ]);

  expect(result).toEqual({ readerId: 'main' });
});

test('scans while the token request is pending, and stops when the token is refused', async () => {
  const scanStart = Promise.withResolvers();
  const bluetoothClient = { ...createBluetoothClient(), scan: (_listener, signal) => scanStart.resolve(signal) };

  await attemptEntry(bluetoothClient, {
    issueToken: () => scanStart.promise.then(() => ({ error: { code: 'gym_closed', details: {} } })),
  });

  expect((await scanStart.promise).aborted).toBe(true);
});

test('opens on the third connection after two fail', async () => {
  const bluetoothClient = createBluetoothClient();
  const connect = vi
    .fn(bluetoothClient.connect)
    .mockRejectedValueOnce(new Error('GATT 133'))
    .mockRejectedValueOnce(new Error('GATT 133'));

  expect(await attemptEntry({ ...bluetoothClient, connect })).toMatchObject({ type: 'opened' });
});

test('gives up after three connections', async () => {
  const bluetoothClient = createBluetoothClient('Refuses connections');
  const connect = vi.fn(bluetoothClient.connect);

  expect(await attemptEntry({ ...bluetoothClient, connect })).toEqual({ type: 'failed', failure: 'connectionFailed' });
  expect(connect).toHaveBeenCalledTimes(3);
});

test('does not resend the token when the connection drops after the write', async () => {
  const outcome = await attemptEntry(createBluetoothClient('Drops after write'));

  expect(outcome).toEqual({ type: 'failed', failure: 'replyLost' });
  await expect.poll(getAccessEvents, { timeout: 20_000 }).toMatchObject([{ result: 'granted' }]);
});

test('sends nothing once the attempt is cancelled', async () => {
  const controller = new AbortController();

  await attemptEntry(createBluetoothClient(), { signal: controller.signal, onReaderFound: () => controller.abort() });

  expect(await getAccessEvents()).toEqual([]);
});
