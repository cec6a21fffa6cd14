import type { PushData } from '@gym/contract/notifications';

/** `requestable`: not granted, and the system can still ask. `denied`: only Settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export interface PushClient {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Needs the network. */
  getToken(): Promise<string>;
  /** Calls `onTap` for each tapped push, the one that launched the app included. Returns the function that unsubscribes. */
  subscribeToTaps(onTap: (data: PushData) => void): () => void;
  /** Decides which pushes show a banner while the app is in the foreground. */
  setBannerFilter(shouldShowBanner: (data: PushData) => boolean): void;
  /** Removes the delivered pushes and tells the system to deliver no more, until the next `getToken`. */
  unregisterDevice(): Promise<void>;
}
