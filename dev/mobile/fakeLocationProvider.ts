import type { LocationProvider } from '@gym/mobile/src/ports/LocationProvider';
import type { FakeContext } from './devControl';

export function createFakeLocationProvider(_context: FakeContext): LocationProvider {
  return {};
}
