import { MAX_POST_IMAGE_COUNT } from '@gym/contract/posts';
import { useState } from 'react';
import { uploadPhoto, type Photo } from '../../api/uploadFile';
import { usePickPhotos } from '../../hooks/usePickPhotos';
import { useAppDispatch } from '../../store/hooks';

interface PhotoDraft extends Photo {
  status: 'pending' | 'uploading' | 'uploaded' | 'failed';
  progress: number;
}

export interface PhotoDrafts {
  photos: PhotoDraft[];
  addPhotos: () => Promise<void>;
  removePhoto: (photoId: string) => void;
  /** Uploads, in order, the photos that the server does not have yet. It rejects at the first failure. */
  uploadPhotos: () => Promise<void>;
}

export function usePhotoDrafts(): PhotoDrafts {
  const dispatch = useAppDispatch();
  const pickPhotos = usePickPhotos();
  const [photos, setPhotos] = useState<PhotoDraft[]>([]);

  function updatePhoto(photoId: string, changes: Partial<PhotoDraft>): void {
    setPhotos((current) => current.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)));
  }

  return {
    photos,

    async addPhotos() {
      const pickedPhotos = await pickPhotos(MAX_POST_IMAGE_COUNT - photos.length);
      const drafts = pickedPhotos.map((photo): PhotoDraft => ({ ...photo, status: 'pending', progress: 0 }));
      setPhotos((current) => [...current, ...drafts].slice(0, MAX_POST_IMAGE_COUNT));
    },

    removePhoto: (photoId) => setPhotos((current) => current.filter((photo) => photo.id !== photoId)),

    async uploadPhotos() {
      for (const photo of photos.filter(({ status }) => status !== 'uploaded')) {
        updatePhoto(photo.id, { status: 'uploading', progress: 0 });
        try {
          await dispatch(uploadPhoto(photo, (progress) => updatePhoto(photo.id, { progress })));
          updatePhoto(photo.id, { status: 'uploaded' });
        } catch (error) {
          updatePhoto(photo.id, { status: 'failed' });
          throw error;
        }
      }
    },
  };
}
