import { DOOR_SERVICE_UUID, REPLY_CHARACTERISTIC_UUID, REQUEST_CHARACTERISTIC_UUID } from '@gym/contract/doorProtocol';
import { BleErrorCode, type BleManager } from 'react-native-ble-plx';
import type { ReaderConnection } from '../ports/BluetoothClient';

// Android only, and not guaranteed; iOS negotiates by itself. The protocol works at the minimum of 23 too.
const REQUESTED_MTU = 185;
const NATIVE_CONNECTION_TIMEOUT_MS = 4000;

export async function connectToReader(
  manager: BleManager,
  readerId: string,
  signal: AbortSignal,
): Promise<ReaderConnection> {
  // Also cancels a pending connection. It rejects when the link is already closed.
  const disconnect = (): void => void manager.cancelDeviceConnection(readerId).catch(() => {});
  signal.addEventListener('abort', disconnect);

  await manager.connectToDevice(readerId, { requestMTU: REQUESTED_MTU, timeout: NATIVE_CONNECTION_TIMEOUT_MS });
  // On Android connectToDevice starts asynchronously, so an early abort finds nothing to cancel.
  if (signal.aborted) {
    disconnect();
    throw new Error(`Connection to reader ${readerId} was aborted`);
  }
  await manager.discoverAllServicesAndCharacteristicsForDevice(readerId);

  return {
    subscribeToReply(onNotification, onError) {
      const subscription = manager.monitorCharacteristicForDevice(
        readerId,
        DOOR_SERVICE_UUID,
        REPLY_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (!error) {
            onNotification(atob(characteristic?.value ?? ''));
          } else if (error.errorCode !== BleErrorCode.OperationCancelled) {
            onError(error);
          }
        },
      );
      signal.addEventListener('abort', () => subscription.remove());
    },

    // A write without response would be cut to the MTU; with response it becomes a long write.
    async writeRequest(payload) {
      await manager.writeCharacteristicWithResponseForDevice(
        readerId,
        DOOR_SERVICE_UUID,
        REQUEST_CHARACTERISTIC_UUID,
        btoa(payload),
      );
    },

    async readReply() {
      const { value } = await manager.readCharacteristicForDevice(
        readerId,
        DOOR_SERVICE_UUID,
        REPLY_CHARACTERISTIC_UUID,
      );
      return atob(value ?? '');
    },
  };
}
