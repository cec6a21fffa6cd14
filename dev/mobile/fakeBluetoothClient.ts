import { createServerClient, type ServerClient } from '@gym/door-reader/serverClient';
import type { BluetoothClient, BluetoothState } from '@gym/mobile/src/ports/BluetoothClient';
import { createSimulatedReader, SIMULATED_READER_KEY } from '../simulatedReader.ts';
import type { FakeContext } from './devControl';

const ADVERTISING_INTERVAL_MS = 30;
const NEAR_RSSI = -55;
const FAR_RSSI = -92;

const BLUETOOTH_STATES: Record<string, BluetoothState> = {
  Off: 'poweredOff',
  'Not asked yet': 'permissionRequired',
  'Permission denied': 'permissionDenied',
  Unsupported: 'unsupported',
};

const READER_BEHAVIOURS = [
  'In range',
  'Too far',
  'Absent',
  'Refuses connections',
  'Drops after write',
  'Never replies',
  'No internet',
  'Garbles token',
  'Replays token',
  'Reports expired',
] as const;
type ReaderBehaviour = (typeof READER_BEHAVIOURS)[number];

/** The reader's link to the real server, with the fault that `getBehaviour` selects. */
function createFaultyServerClient(
  apiUrl: string,
  getBehaviour: () => ReaderBehaviour,
): Pick<ServerClient, 'validateToken'> {
  const serverClient = createServerClient({ apiUrl, readerKey: SIMULATED_READER_KEY });

  return {
    async validateToken(token) {
      switch (getBehaviour()) {
        case 'No internet':
          throw new Error('The simulated reader has no network');
        case 'Garbles token':
          return serverClient.validateToken([...token].reverse().join(''));
        case 'Replays token':
          await serverClient.validateToken(token);
          return serverClient.validateToken(token);
        case 'Reports expired':
          // A real expiry takes longer than the phone waits for a reply.
          return { r: 'denied', why: 'expired' };
        default:
          return serverClient.validateToken(token);
      }
    },
  };
}

export function createFakeBluetoothClient({ apiUrl, controls, dialogs }: FakeContext): BluetoothClient {
  const bluetooth = controls.addControl('Bluetooth', [
    'On',
    'Off',
    'Not asked yet',
    'Permission denied',
    'Location off',
    'Scans throttled',
    'Unsupported',
  ]);
  const behaviour = controls.addControl('Door reader', READER_BEHAVIOURS);
  const reader = createSimulatedReader(createFaultyServerClient(apiUrl, behaviour.getValue));

  return {
    getState: async () => BLUETOOTH_STATES[bluetooth.getValue()] ?? 'ready',

    async requestPermission() {
      const isGranted = await dialogs.confirm({
        title: 'Allow this app to use Bluetooth?',
        message: 'Open the gym door with your phone.',
        confirmTitle: 'Allow',
        cancelTitle: "Don't allow",
      });
      controls.setValue(bluetooth.title, isGranted ? 'On' : 'Permission denied');
      return isGranted;
    },

    async openSettings(page) {
      const message = `The phone opens its ${page} settings here.`;
      if (await dialogs.confirm({ title: 'Settings', message, confirmTitle: 'Turn on', cancelTitle: 'Back' })) {
        controls.setValue(bluetooth.title, 'On');
      }
    },

    scan({ onAdvertisement, onFailure }, signal) {
      if (bluetooth.getValue() !== 'On') {
        onFailure(bluetooth.getValue() === 'Location off' ? 'locationOff' : 'scanThrottled');
        return;
      }
      function sendAdvertisement(): void {
        if (behaviour.getValue() !== 'Absent') {
          onAdvertisement('simulated-reader', behaviour.getValue() === 'Too far' ? FAR_RSSI : NEAR_RSSI);
        }
      }
      const timer = setInterval(sendAdvertisement, ADVERTISING_INTERVAL_MS);
      signal.addEventListener('abort', () => clearInterval(timer));
      sendAdvertisement();
    },

    async connect(readerId, signal) {
      if (behaviour.getValue() === 'Refuses connections') {
        throw new Error(`Connection to ${readerId} failed with GATT status 133`);
      }
      const link = reader.connect();
      signal.addEventListener('abort', link.disconnect);
      let reportError: ((error: Error) => void) | undefined;

      return {
        subscribeToReply(onNotification, onError) {
          link.subscribe(onNotification);
          reportError = onError;
        },
        async writeRequest(payload) {
          if (behaviour.getValue() !== 'Never replies') {
            void link.write(payload);
          }
          if (behaviour.getValue() === 'Drops after write') {
            link.disconnect();
            reportError?.(new Error(`${readerId} disconnected`));
          }
        },
        readReply: async () => link.read(),
      };
    },
  };
}
