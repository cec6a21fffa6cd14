import type { FileSharer } from '@gym/mobile/src/ports/FileSharer';
import type { FakeContext } from './devControl';

export function createFakeFileSharer(_context: FakeContext): FileSharer {
  return {};
}
