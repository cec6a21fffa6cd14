import { BleError, BleErrorCode, BleErrorCodeMessage } from 'react-native-ble-plx/src/BleError';

function createBleError(errorCode) {
  return new BleError({ errorCode }, BleErrorCodeMessage);
}

/** Behaves as ble-plx's BleManager does, in front of a simulated reader whose link never leaves MTU 23. */
export function createBleManagerDouble(reader, { states = ['Unknown', 'PoweredOn'], scanErrorCode = undefined } = {}) {
  let link;

  const manager = {
    isScanning: false,
    writtenPayloads: [],

    onStateChange(listener) {
      states.forEach((state) => Promise.resolve().then(() => listener(state)));
      return { remove() {} };
    },
    async startDeviceScan(_uuids, _options, listener) {
      manager.isScanning = true;
      listener(
        scanErrorCode ? createBleError(scanErrorCode) : null,
        scanErrorCode ? null : { id: 'reader', rssi: -50 },
      );
    },
    async stopDeviceScan() {
      manager.isScanning = false;
    },
    async connectToDevice() {
      link = reader.connect();
    },
    async discoverAllServicesAndCharacteristicsForDevice() {},
    monitorCharacteristicForDevice(_id, _service, _characteristic, listener) {
      link.subscribe((payload) => listener(null, { value: btoa(payload) }));
      return { remove: () => listener(createBleError(BleErrorCode.OperationCancelled), null) };
    },
    async writeCharacteristicWithResponseForDevice(_id, _service, _characteristic, base64Value) {
      manager.writtenPayloads.push(atob(base64Value));
      void link.write(atob(base64Value));
    },
    readCharacteristicForDevice: async () => ({ value: btoa(link.read()) }),
    async cancelDeviceConnection() {
      link.disconnect();
    },
  };
  return manager;
}
