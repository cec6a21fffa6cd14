import { DOOR_SERVICE_UUID } from '@gym/contract/doorProtocol';
import { Platform } from 'react-native';
import { BleError, BleErrorCode, ScanMode, type BleManager } from 'react-native-ble-plx';
import type { BluetoothClient, ScanFailure } from '../ports/BluetoothClient';

// Android refuses a sixth scan within 30 s, on some versions without reporting an error.
const MAX_SCANS_PER_WINDOW = 5;
const SCAN_WINDOW_MS = 30_000;

const SCAN_FAILURES: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.ScanStartFailed]: 'scanThrottled',
};

function toScanFailure(error: unknown): ScanFailure {
  return error instanceof BleError ? (SCAN_FAILURES[error.errorCode] ?? 'scanFailed') : 'scanFailed';
}

export function createScanner(getManager: () => BleManager): BluetoothClient['scan'] {
  let scanStartTimes: number[] = [];

  return ({ onAdvertisement, onFailure }, signal) => {
    scanStartTimes = scanStartTimes.filter((startTime) => Date.now() - startTime < SCAN_WINDOW_MS);
    if (Platform.OS === 'android' && scanStartTimes.length >= MAX_SCANS_PER_WINDOW) {
      onFailure('scanThrottled');
      return;
    }
    scanStartTimes.push(Date.now());

    const manager = getManager();
    // Duplicates keep the signal strength current while the member walks up to the reader.
    manager
      .startDeviceScan(
        [DOOR_SERVICE_UUID],
        { allowDuplicates: true, scanMode: ScanMode.LowLatency },
        (error, device) => {
          if (error) {
            onFailure(toScanFailure(error));
          } else if (device?.rssi && device.rssi < 0) {
            // iOS reports 127 for an unknown signal strength.
            onAdvertisement(device.id, device.rssi);
          }
        },
      )
      .catch((error: unknown) => onFailure(toScanFailure(error)));
    // Rejects when Bluetooth was turned off, which has stopped the scan too.
    signal.addEventListener('abort', () => void manager.stopDeviceScan().catch(() => {}));
  };
}
