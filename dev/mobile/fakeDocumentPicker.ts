import type { DocumentPicker } from '@gym/mobile/src/ports/DocumentPicker';
import type { FakeContext } from './devControl';

export function createFakeDocumentPicker(_context: FakeContext): DocumentPicker {
  return {};
}
