import type { LocalFile } from '@gym/mobile/src/ports/FileUploader';
import type { ImagePicker } from '@gym/mobile/src/ports/ImagePicker';
import demoPhotos from './demoPhotos.json';
import type { FakeContext } from './devControl';

const PHOTO_COUNTS = { '2 photos': 2, '1 photo': 1, '4 photos': 4, Cancelled: 0 };

/** Returns small copies of the posters as data URIs, which the fake uploader can read on every platform. */
export function createFakeImagePicker({ controls }: FakeContext): ImagePicker {
  const control = controls.addControl('Photo picker', [
    '2 photos',
    '1 photo',
    '4 photos',
    'Cancelled',
    'Not an image',
    'Permission denied',
  ]);
  let pickedCount = 0;

  function getNextPhoto(): LocalFile {
    pickedCount += 1;
    return { uri: `data:image/webp;base64,${demoPhotos[pickedCount % demoPhotos.length]}`, mimeType: 'image/webp' };
  }

  return {
    async pickSquarePhotos(maxCount) {
      const outcome = control.getValue();
      if (outcome === 'Permission denied') {
        return 'permissionDenied';
      }
      if (outcome === 'Not an image') {
        return [{ uri: `data:image/jpeg;base64,${btoa('plain text')}`, mimeType: 'image/jpeg' }];
      }
      return Array.from({ length: Math.min(PHOTO_COUNTS[outcome], maxCount) }, getNextPhoto);
    },

    // Data URIs leave no file behind.
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
