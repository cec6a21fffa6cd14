export type BluetoothState = 'ready' | 'permissionRequired' | 'permissionDenied' | 'poweredOff' | 'unsupported';

export type ScanFailure = 'permissionDenied' | 'poweredOff' | 'locationOff' | 'scanThrottled' | 'scanFailed';

type SettingsPage = 'app' | 'bluetooth' | 'location';

interface ScanListener {
  /** Called for every advertisement. `rssi` is in dBm. */
  onAdvertisement: (readerId: string, rssi: number) => void;
  onFailure: (failure: ScanFailure) => void;
}

export interface ReaderConnection {
  /** A notification may be cut to the MTU. */
  subscribeToReply(onNotification: (payload: string) => void, onError: (error: Error) => void): void;
  writeRequest(payload: string): Promise<void>;
  /** Reads the whole reply at any MTU. */
  readReply(): Promise<string>;
}

/** Talks to door readers. Aborting a `signal` ends the scan or the connection, pending or established. */
export interface BluetoothClient {
  /** Never shows a prompt. */
  getState(): Promise<BluetoothState>;
  /** Shows the system's prompt, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(page: SettingsPage): Promise<void>;
  scan(listener: ScanListener, signal: AbortSignal): void;
  connect(readerId: string, signal: AbortSignal): Promise<ReaderConnection>;
}
