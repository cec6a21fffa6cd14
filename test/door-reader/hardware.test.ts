import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { startPeripheral } from '@gym/door-reader/adapters/blenoPeripheral';
import { configurationSchema } from '@gym/door-reader/configuration';
import { createDoorLock } from '@gym/door-reader/doorLock';
import { createDoorReader } from '@gym/door-reader/doorReader';
import Characteristic from '@stoprocent/bleno/lib/characteristic.js';
import PrimaryService from '@stoprocent/bleno/lib/primary-service.js';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const REQUEST = Buffer.from(JSON.stringify({ t: '0'.repeat(32), u: randomUUID() }));

function useFakeTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
}

describe('lock', () => {
  function createRelay() {
    const relay = { isEnergized: true, setEnergized: (isEnergized) => (relay.isEnergized = isEnergized) };
    return relay;
  }

  test('releases a relay that a crash left energized', () => {
    const relay = createRelay();

    createDoorLock(relay, 3000);

    expect(relay.isEnergized).toBe(false);
  });

  test('locks again after the pulse', () => {
    useFakeTimers();
    const relay = createRelay();
    createDoorLock(relay, 3000).unlock();

    vi.advanceTimersByTime(3000);

    expect(relay.isEnergized).toBe(false);
  });

  test('gives a second member a full pulse', () => {
    useFakeTimers();
    const relay = createRelay();
    const doorLock = createDoorLock(relay, 3000);
    doorLock.unlock();
    vi.advanceTimersByTime(2000);

    doorLock.unlock();
    vi.advanceTimersByTime(2999);

    expect(relay.isEnergized).toBe(true);
  });
});

describe('peripheral', () => {
  /** bleno's own attribute classes without its radio. Tests emit the events that its GATT server emits. */
  async function startBleno({ validateToken, unlock = () => {} }) {
    const bleno = Object.assign(new EventEmitter(), {
      Characteristic,
      PrimaryService,
      disconnectedHandles: [],
      disconnect: (handle) => bleno.disconnectedHandles.push(handle),
      waitForPoweredOnAsync: async () => {},
      setServicesAsync: async ([service]) => (bleno.service = service),
      startAdvertisingAsync: async () => {},
    });
    await startPeripheral(
      bleno,
      createDoorReader({ serverClient: { validateToken }, doorLock: { unlock }, onError() {} }),
    );
    const [request, reply] = bleno.service.characteristics;

    return {
      bleno,
      write: (handle) => new Promise((resolve) => request.emit('writeRequest', handle, REQUEST, 0, false, resolve)),
      subscribe: (handle) =>
        new Promise((resolve) => reply.emit('subscribe', handle, 20, (data) => resolve(String(data)))),
      read: (handle, offset = 0) =>
        new Promise((resolve) => reply.emit('readRequest', handle, offset, (_result, data) => resolve(String(data)))),
    };
  }

  test('serves the rest of a denial to a read at an offset', async () => {
    const { write, subscribe, read } = await startBleno({
      validateToken: async () => ({ r: 'denied', why: 'membership_inactive' }),
    });
    await Promise.all([subscribe(64), write(64)]);

    expect(await read(64, 22)).toBe('{"r":"denied","why":"membership_inactive"}'.slice(22));
  });

  test('hides a reply from the next phone that gets the same handle', async () => {
    const { bleno, write, subscribe, read } = await startBleno({ validateToken: async () => ({ r: 'granted' }) });
    await Promise.all([subscribe(64), write(64)]);

    bleno.emit('disconnect', 'aa:bb:cc:dd:ee:ff', 64);

    expect(await read(64)).toBe('');
  });

  test('reports a denial when the relay fails', async () => {
    const { write, subscribe } = await startBleno({
      validateToken: async () => ({ r: 'granted' }),
      unlock() {
        throw new Error('pinctrl exited with code 1');
      },
    });

    await write(64);

    expect(await subscribe(64)).toContain('denied');
  });

  test('disconnects a phone that stays connected for 15 s', async () => {
    const { bleno } = await startBleno({ validateToken: async () => ({ r: 'granted' }) });
    useFakeTimers();
    bleno.emit('accept', 'aa:bb:cc:dd:ee:ff', 64);

    vi.advanceTimersByTime(15_000);

    expect(bleno.disconnectedHandles).toEqual([64]);
  });
});

test('configuration refuses an unencrypted server address', () => {
  const result = configurationSchema.safeParse({ API_URL: 'http://gym.example', READER_KEY: 'a'.repeat(64) });

  expect(result.error.issues).toMatchObject([{ path: ['API_URL'] }]);
});
