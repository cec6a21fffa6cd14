import type { FileSharer } from '@gym/mobile/src/ports/FileSharer';
import type { FakeContext } from './devControl';

const PREVIEW_LENGTH = 300;

/** Shows the file's name and the start of its text where the system would show its share sheet. */
export function createFakeFileSharer({ dialogs }: FakeContext): FileSharer {
  return {
    async shareTextFile({ fileName, text }) {
      await dialogs.confirm({
        title: `Share ${fileName}`,
        message: text.slice(0, PREVIEW_LENGTH),
        confirmTitle: 'Save',
        cancelTitle: 'Close',
      });
    },
    deleteSharedFiles: () => Promise.resolve(),
  };
}
