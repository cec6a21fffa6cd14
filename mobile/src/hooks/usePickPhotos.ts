import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import type { Photo } from '../api/uploadFile';
import { useDependencies } from '../dependencies';
import { useShowToast } from '../ui/Toast';
import { useConfirm } from './useConfirm';

/** Lets the user pick square photos. Resolves to none after a cancellation, a denied permission or a failure. */
export function usePickPhotos(): (maxCount: number) => Promise<Photo[]> {
  const { imagePicker } = useDependencies();
  const confirm = useConfirm();
  const showToast = useShowToast();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Allow access to your photos',
      message: 'Turn on photo access in Settings to add a picture.',
      confirmTitle: 'Open Settings',
      cancelTitle: 'Not now',
    });
    if (isConfirmed) {
      await Linking.openSettings();
    }
  }

  return async function pickPhotos(maxCount) {
    try {
      const result = await imagePicker.pickSquarePhotos(maxCount);
      if (result !== 'permissionDenied') {
        return result.map((file) => ({ ...file, id: randomUUID() }));
      }
      await offerSettings();
    } catch {
      showToast({ tone: 'error', message: 'We could not open that photo. Try another one.' });
    }
    return [];
  };
}
