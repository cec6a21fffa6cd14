import type { ImagePicker } from '@gym/mobile/src/ports/ImagePicker';
import type { FakeContext } from './devControl';

export function createFakeImagePicker(_context: FakeContext): ImagePicker {
  return {};
}
