import type { PushClient } from '@gym/mobile/src/ports/PushClient';
import type { FakeContext } from './devControl';

export function createFakePushClient(_context: FakeContext): PushClient {
  return {};
}
