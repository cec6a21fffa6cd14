import type { BluetoothClient, ScanFailure } from '../../../ports/BluetoothClient.ts';
import { runStep } from './runStep.ts';

const SCAN_TIMEOUT_MS = 10_000;
// After one reader is heard, a nearer one has this long to advertise too.
const COMPARISON_WINDOW_MS = 80;

type ScanResult = { readerId: string } | { failure: ScanFailure | 'readerNotFound' };

/** Scans until the strongest reader reaches `minimumRssi`, which arrives with the token while the scan already runs. */
export function findNearestReader(
  bluetoothClient: BluetoothClient,
  minimumRssi: Promise<number>,
  signal: AbortSignal,
): Promise<ScanResult> {
  const rssiByReaderId = new Map<string, number>();
  let comparisonTimer: ReturnType<typeof setTimeout> | undefined;

  function scanForReader(scanSignal: AbortSignal): Promise<ScanResult> {
    return new Promise((resolve) => {
      async function compareReaders(): Promise<void> {
        const threshold = await minimumRssi;
        comparisonTimer = undefined;
        const [strongest] = [...rssiByReaderId].filter(([, rssi]) => rssi >= threshold).sort((a, b) => b[1] - a[1]);
        if (strongest) {
          resolve({ readerId: strongest[0] });
        }
      }

      function onAdvertisement(readerId: string, rssi: number): void {
        rssiByReaderId.set(readerId, rssi);
        comparisonTimer ??= setTimeout(compareReaders, COMPARISON_WINDOW_MS);
      }

      bluetoothClient.scan({ onAdvertisement, onFailure: (failure) => resolve({ failure }) }, scanSignal);
    });
  }

  return runStep(signal, SCAN_TIMEOUT_MS, scanForReader)
    .catch((): ScanResult => ({ failure: 'readerNotFound' }))
    .finally(() => clearTimeout(comparisonTimer));
}
