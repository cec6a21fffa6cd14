import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../ports/FileSharer';

const directory = new Directory(Paths.cache, 'shared');

export const systemFileSharer: FileSharer = {
  // The file outlives the sheet, because on Android the receiving app reads it after shareAsync has resolved.
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(directory, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async deleteSharedFiles() {
    if (directory.exists) {
      directory.delete();
    }
  },
};
