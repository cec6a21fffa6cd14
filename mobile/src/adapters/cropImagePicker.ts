import type ImageCropPicker from 'react-native-image-crop-picker';
import type { LocalFile } from '../ports/FileUploader';
import type { ImagePicker } from '../ports/ImagePicker';

const OUTPUT_EDGE_PIXELS = 1440;

function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** `library` is the default export of react-native-image-crop-picker. */
export function createCropImagePicker(
  library: Pick<typeof ImageCropPicker, 'openPicker' | 'openCropper' | 'clean'>,
): ImagePicker {
  async function pickPaths(maxCount: number): Promise<string[]> {
    if (maxCount === 1) {
      return [(await library.openPicker({ mediaType: 'photo', forceJpg: true })).path];
    }
    const images = await library.openPicker({ mediaType: 'photo', forceJpg: true, multiple: true, maxFiles: maxCount });
    // Not every Android picker enforces maxFiles.
    return images.slice(0, maxCount).map((image) => image.path);
  }

  return {
    async pickSquarePhotos(maxCount) {
      const files: LocalFile[] = [];
      try {
        // The library ignores `cropping` in a multiple pick, so each photo is cropped afterwards.
        for (const path of await pickPaths(maxCount)) {
          const image = await library.openCropper({
            path,
            mediaType: 'photo',
            width: OUTPUT_EDGE_PIXELS,
            height: OUTPUT_EDGE_PIXELS,
            compressImageQuality: 0.9,
          });
          // iOS returns a bare path and Android a file URI.
          files.push({ uri: image.path.startsWith('/') ? `file://${image.path}` : image.path, mimeType: image.mime });
        }
      } catch (error) {
        if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) {
          return 'permissionDenied';
        }
        // Cancelling keeps the photos that are already cropped.
        if (!hasErrorCode(error, 'E_PICKER_CANCELLED')) {
          throw error;
        }
      }
      return files;
    },

    deleteTemporaryFiles: () => library.clean(),
  };
}
