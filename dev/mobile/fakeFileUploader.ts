import type { FileUploader } from '@gym/mobile/src/ports/FileUploader';
import type { FakeContext } from './devControl';

export function createFakeFileUploader(_context: FakeContext): FileUploader {
  return {};
}
