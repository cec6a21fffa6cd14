import { randomUUID } from 'node:crypto';
import { createSimulatedReader } from '@gym/dev/simulatedReader';
import { createBlePlxClient } from '@gym/mobile/src/adapters/blePlxClient';
import { openDoor } from '@gym/mobile/src/features/door/sequence/openDoor';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';
import { createBleManagerDouble } from './support/bleManagerDouble';

const isAndroid = Platform.OS === 'android';
const storageAfterPrompt = { getItem: async () => 'true', setItem: async () => {} };

function createPhone({ reply = { r: 'granted' }, ...managerOptions } = {}) {
  const reader = createSimulatedReader({ validateToken: async () => reply });
  const manager = createBleManagerDouble(reader, managerOptions);
  const bluetoothClient = createBlePlxClient(storageAfterPrompt, () => manager);
  const attemptEntry = () =>
    openDoor({
      bluetoothClient,
      network: { isOnline: () => true },
      userId: randomUUID(),
      issueToken: async () => ({ data: { token: 'a'.repeat(32), minimumRssi: -75, nextClass: null } }),
      onReaderFound() {},
      signal: new AbortController().signal,
    });
  return { reader, manager, bluetoothClient, attemptEntry };
}

let checkPermission;
beforeEach(() => {
  checkPermission = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});
afterEach(() => checkPermission.mockRestore());

test('delivers all 83 bytes of the request at MTU 23', async () => {
  const { manager, attemptEntry } = createPhone();

  expect(await attemptEntry()).toMatchObject({ type: 'opened' });
  expect(manager.writtenPayloads.map((payload) => payload.length)).toEqual([83]);
});

test('receives all 42 bytes of the longest denial at MTU 23', async () => {
  const { attemptEntry } = createPhone({ reply: { r: 'denied', why: 'membership_inactive' } });

  expect(await attemptEntry()).toEqual({ type: 'denied', reason: 'membership_inactive' });
});

test('leaves no scan or connection running', async () => {
  const { reader, manager, attemptEntry } = createPhone();

  await attemptEntry();

  expect(manager.isScanning).toBe(false);
  expect(reader.getConnectionCount()).toBe(0);
});

test.each([
  [['Unknown', 'Resetting', 'PoweredOn'], 'ready'],
  [['Unknown', 'PoweredOff'], 'poweredOff'],
  [['Unknown', 'Unauthorized'], 'permissionDenied'],
])('reports the adapter states %j as %s', async (states, expectedState) => {
  expect(await createPhone({ states }).bluetoothClient.getState()).toBe(expectedState);
});

test('reports disabled location services', async () => {
  const { attemptEntry } = createPhone({ scanErrorCode: BleErrorCode.LocationServicesDisabled });

  expect(await attemptEntry()).toEqual({ type: 'failed', failure: 'locationOff' });
});

test('does not construct the manager before permission is requested', async () => {
  checkPermission.mockResolvedValue(false);
  const bluetoothClient = createBlePlxClient({ getItem: async () => null }, () => {
    throw new Error('Constructing BleManager prompts on iOS');
  });

  expect(await bluetoothClient.getState()).toBe('permissionRequired');
});

test('throttles the sixth scan in 30 s on Android only', () => {
  const { bluetoothClient } = createPhone();
  const failures = [];

  for (let index = 0; index < 6; index += 1) {
    bluetoothClient.scan(
      { onAdvertisement() {}, onFailure: (failure) => failures.push(failure) },
      new AbortController().signal,
    );
  }

  expect(failures).toEqual(isAndroid ? ['scanThrottled'] : []);
});

if (isAndroid) {
  test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('on API level %i is satisfied with %j', async (apiLevel, grantedPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue(Object.fromEntries(grantedPermissions.map((permission) => [permission, 'granted'])));

    expect(await createPhone().bluetoothClient.requestPermission()).toBe(true);
  });
}
