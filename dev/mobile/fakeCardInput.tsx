import type { CardInput } from '@gym/mobile/src/ports/CardInput';
import type { FakeContext } from './devControl';

export function createFakeCardInput(_context: FakeContext): CardInput {
  return {};
}
