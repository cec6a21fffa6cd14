import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import type { BluetoothClient, BluetoothState } from '../ports/BluetoothClient';
import type { KeyValueStorage } from '../ports/KeyValueStorage';
import { connectToReader } from './blePlxConnection';
import { createScanner } from './blePlxScanner';

const IOS_PROMPT_STORAGE_KEY = 'hasRequestedBluetooth';
const ANDROID_12_API_LEVEL = 31;
const STATE_TIMEOUT_MS = 3000;
const IOS_PROMPT_TIMEOUT_MS = 60_000;

/** `Unknown` and `Resetting` are transient. */
const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};

const ANDROID_SETTINGS_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function getAndroidPermissions(): Permission[] {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** An adapter that has not settled after `timeoutMs` counts as powered off. */
function waitForSettledState(manager: BleManager, timeoutMs: number): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting('poweredOff'), timeoutMs);
    const subscription = manager.onStateChange((state) => {
      const settledState = SETTLED_STATES[state];
      if (settledState) {
        finishWaiting(settledState);
      }
    }, true);

    function finishWaiting(state: BluetoothState): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(state);
    }
  });
}

/** `getManager` is first called after the member has agreed, because constructing the singleton prompts on iOS. */
export function createBlePlxClient(storage: KeyValueStorage, getManager = () => new BleManager()): BluetoothClient {
  async function isPromptRequired(): Promise<boolean> {
    if (Platform.OS === 'ios') {
      return (await storage.getItem(IOS_PROMPT_STORAGE_KEY)) === null;
    }
    // Android's adapter state never reports a missing permission.
    const grants = await Promise.all(getAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)));
    return grants.includes(false);
  }

  return {
    async getState() {
      return (await isPromptRequired()) ? 'permissionRequired' : waitForSettledState(getManager(), STATE_TIMEOUT_MS);
    },

    async requestPermission() {
      if (Platform.OS === 'ios') {
        await storage.setItem(IOS_PROMPT_STORAGE_KEY, 'true');
        return (await waitForSettledState(getManager(), IOS_PROMPT_TIMEOUT_MS)) !== 'permissionDenied';
      }
      const results = await PermissionsAndroid.requestMultiple(getAndroidPermissions());
      return getAndroidPermissions().every((permission) => results[permission] === 'granted');
    },

    // iOS has no public link to its Bluetooth page.
    openSettings: (page) =>
      Platform.OS === 'ios' || page === 'app'
        ? Linking.openSettings()
        : Linking.sendIntent(ANDROID_SETTINGS_INTENTS[page]),

    scan: createScanner(getManager),

    connect: (readerId, signal) => connectToReader(getManager(), readerId, signal),
  };
}
