import { File, UploadType } from 'expo-file-system';
import type { FileUploader } from '../ports/FileUploader';

/** The phone's fetch reports no upload progress, so uploads go through expo-file-system. */
export const fileSystemUploader: FileUploader = {
  uploadFile: ({ url, file, onProgress, ...options }) =>
    new File(file.uri).upload(url, {
      ...options,
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      mimeType: file.mimeType,
      // A background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
