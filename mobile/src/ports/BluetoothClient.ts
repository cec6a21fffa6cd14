export type BluetoothClient = object;
