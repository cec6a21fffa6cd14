import type { BluetoothClient } from '@gym/mobile/src/ports/BluetoothClient';
import type { FakeContext } from './devControl';

export function createFakeBluetoothClient(_context: FakeContext): BluetoothClient {
  return {};
}
