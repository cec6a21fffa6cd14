import type { MediaStore } from '../ports/MediaStore.ts';

export function createDiskMediaStore(_mediaDirectory: string): MediaStore {
  return {};
}
