import { useState } from 'react';
import { uploadPhoto } from '../api/uploadFile';
import { useAppDispatch } from '../store/hooks';
import { usePickPhotos } from './usePickPhotos';
import { useRunAction } from './useRunAction';

interface ImageUpload {
  /** From 0 to 1 during an upload, otherwise null. */
  progress: number | null;
  /** `onUploaded` may resolve to the text of a success toast. A failure shows a toast that offers to retry. */
  pickAndUpload: (onUploaded: (imageId: string) => Promise<string | void> | void) => Promise<void>;
}

/** Picks one square photo and uploads it. */
export function useImageUpload(): ImageUpload {
  const dispatch = useAppDispatch();
  const pickPhotos = usePickPhotos();
  const runAction = useRunAction();
  const [progress, setProgress] = useState<number | null>(null);

  return {
    progress,
    async pickAndUpload(onUploaded) {
      const [photo] = await pickPhotos(1);
      if (!photo) {
        return;
      }
      await runAction(async () => {
        setProgress(0);
        try {
          await dispatch(uploadPhoto(photo, setProgress));
          return await onUploaded(photo.id);
        } finally {
          setProgress(null);
        }
      });
    },
  };
}
