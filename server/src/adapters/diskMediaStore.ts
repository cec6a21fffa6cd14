import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '../ports/MediaStore.ts';

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  // Subdirectories named by the first two characters keep each directory small.
  const getFilePath = (fileName: string): string => path.join(mediaDirectory, fileName.slice(0, 2), fileName);

  return {
    async writeFile(fileName, content) {
      const filePath = getFilePath(fileName);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async readFile(fileName) {
      try {
        return await readFile(getFilePath(fileName));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    deleteFile: (fileName) => rm(getFilePath(fileName), { force: true }),
  };
}
