import type { LocalFile } from './FileUploader';

export interface ImagePicker {
  /** Opens the photo library, then crops each chosen photo square. Resolves to no files when the user cancels. */
  pickSquarePhotos(maxCount: number): Promise<LocalFile[] | 'permissionDenied'>;
  /** Deletes the copies that picking has left on the device. */
  deleteTemporaryFiles(): Promise<void>;
}
