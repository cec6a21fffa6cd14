import type { QuickActions } from '@gym/mobile/src/ports/QuickActions';
import type { FakeContext } from './devControl';

export function createFakeQuickActions(_context: FakeContext): QuickActions {
  return {};
}
