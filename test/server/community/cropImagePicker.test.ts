import { createCropImagePicker } from '@gym/mobile/src/adapters/cropImagePicker.ts';
import { expect, test } from 'vitest';

function createLibraryError(code) {
  return Object.assign(new Error(code), { code });
}

/** Behaves as react-native-image-crop-picker does on iOS: bare paths, no crop in a multiple pick, and rejections with a code. */
function createLibrary({
  paths = ['/a.heic', '/b.heic'],
  pickerErrorCode = undefined,
  cancelledPath = undefined,
} = {}) {
  return {
    async openPicker({ multiple }) {
      if (pickerErrorCode) {
        throw createLibraryError(pickerErrorCode);
      }
      const images = paths.map((path) => ({ path, mime: 'image/heic' }));
      return multiple ? images : images[0];
    },
    async openCropper({ path, width = 200, height = 200 }) {
      if (path === cancelledPath) {
        throw createLibraryError('E_PICKER_CANCELLED');
      }
      return { path: `${path}-${width}x${height}.jpg`, mime: 'image/jpeg' };
    },
  };
}

test('crops each picked photo square and returns file URIs', async () => {
  expect(await createCropImagePicker(createLibrary()).pickSquarePhotos(4)).toEqual([
    { uri: 'file:///a.heic-1440x1440.jpg', mimeType: 'image/jpeg' },
    { uri: 'file:///b.heic-1440x1440.jpg', mimeType: 'image/jpeg' },
  ]);
});

test.each([1, 2])('returns no more than a maxCount of %i', async (maxCount) => {
  const library = createLibrary({ paths: ['/a', '/b', '/c'] });

  expect(await createCropImagePicker(library).pickSquarePhotos(maxCount)).toHaveLength(maxCount);
});

test('keeps the cropped photos when a later crop is cancelled', async () => {
  expect(await createCropImagePicker(createLibrary({ cancelledPath: '/b.heic' })).pickSquarePhotos(4)).toHaveLength(1);
});

test.each([
  ['E_PICKER_CANCELLED', []],
  ['E_NO_LIBRARY_PERMISSION', 'permissionDenied'],
])('resolves after %s', async (pickerErrorCode, expectedResult) => {
  expect(await createCropImagePicker(createLibrary({ pickerErrorCode })).pickSquarePhotos(4)).toEqual(expectedResult);
});

test('rejects with any other error', async () => {
  const picker = createCropImagePicker(createLibrary({ pickerErrorCode: 'E_NO_IMAGE_DATA_FOUND' }));

  await expect(picker.pickSquarePhotos(4)).rejects.toThrow('E_NO_IMAGE_DATA_FOUND');
});
