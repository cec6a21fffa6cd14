// This directory has no React Native import and names file extensions, so that the benchmark runs it in Node.
import type { DoorToken } from '@gym/contract/door';
import type { DenialReason } from '@gym/contract/doorProtocol';
import type { ApiResult } from '../../../api/apiClient.ts';
import type { ApiError } from '../../../api/apiError.ts';
import type { BluetoothClient, BluetoothState, ScanFailure } from '../../../ports/BluetoothClient.ts';
import type { NetworkMonitor } from '../../../ports/NetworkMonitor.ts';
import { findNearestReader } from './findNearestReader.ts';
import { sendDoorRequest } from './sendDoorRequest.ts';

export type DoorFailure =
  Exclude<BluetoothState, 'ready'> | ScanFailure | 'offline' | 'readerNotFound' | 'connectionFailed' | 'replyLost';

export type DoorOutcome =
  | { type: 'opened'; nextClass: DoorToken['nextClass'] }
  | { type: 'tokenRefused'; error: ApiError }
  | { type: 'denied'; reason: DenialReason }
  | { type: 'failed'; failure: DoorFailure };

interface DoorAttempt {
  bluetoothClient: BluetoothClient;
  network: Pick<NetworkMonitor, 'isOnline'>;
  userId: string;
  issueToken: () => Promise<ApiResult<DoorToken>>;
  onReaderFound: () => void;
  /** Aborting it stops the radio. The outcome is then meaningless. */
  signal: AbortSignal;
}

/** One attempt, with one new token. The token request and the scan run at the same time. */
export async function openDoor({
  bluetoothClient,
  network,
  userId,
  issueToken,
  onReaderFound,
  signal,
}: DoorAttempt): Promise<DoorOutcome> {
  if (!network.isOnline()) {
    return { type: 'failed', failure: 'offline' };
  }
  const bluetoothState = await bluetoothClient.getState();
  if (bluetoothState !== 'ready') {
    return { type: 'failed', failure: bluetoothState };
  }

  const tokenRequest = issueToken();
  const refusalController = new AbortController();
  const minimumRssi = tokenRequest.then(({ data }) => data?.minimumRssi ?? Infinity);
  const scan = findNearestReader(bluetoothClient, minimumRssi, AbortSignal.any([signal, refusalController.signal]));

  const { data: doorToken, error } = await tokenRequest;
  if (error) {
    refusalController.abort();
    return { type: 'tokenRefused', error };
  }
  const scanResult = await scan;
  if ('failure' in scanResult) {
    return { type: 'failed', failure: scanResult.failure };
  }

  onReaderFound();
  const result = await sendDoorRequest(bluetoothClient, scanResult.readerId, { t: doorToken.token, u: userId }, signal);
  if ('failure' in result) {
    return { type: 'failed', failure: result.failure };
  }
  return result.reply.r === 'granted'
    ? { type: 'opened', nextClass: doorToken.nextClass }
    : { type: 'denied', reason: result.reply.why };
}
