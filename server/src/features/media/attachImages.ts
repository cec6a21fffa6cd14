import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { deleteImages } from './deleteImages.ts';

type Attachment = { uploaderId: string } & (
  | { purpose: 'avatar' | 'artwork' | 'post' }
  /** `recipientId` is the other member of a direct chat, or the member of a reception chat. */
  | { purpose: 'directMessage' | 'receptionMessage'; recipientId: string }
);

/** Claims unattached uploads of `uploaderId`. An image is attached once, so a retried write must not call this again. */
export async function attachImages(
  transaction: Transaction,
  imageIds: string[],
  { uploaderId, ...columns }: Attachment,
): Promise<void> {
  if (imageIds.length === 0) {
    return;
  }
  const { numUpdatedRows } = await transaction
    .updateTable('images')
    .set(columns)
    .where('id', 'in', imageIds)
    .where('uploaderId', '=', uploaderId)
    .where('purpose', 'is', null)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== imageIds.length) {
    const message = `imageIds ${imageIds.join(', ')} are not all unattached uploads of user ${uploaderId}`;
    throw new ConflictError('image_unavailable', message, { field: 'imageId' });
  }
}

interface ImageReplacement {
  uploaderId: string;
  purpose: 'avatar' | 'artwork';
  previousImageId: string | null;
  nextImageId: string | null;
}

/** Attaches the next image and deletes the previous one, unless they are the same. Call it before saving the id. */
export async function replaceImage(
  dependencies: Pick<Dependencies, 'jobQueue'>,
  transaction: Transaction,
  { previousImageId, nextImageId, ...attachment }: ImageReplacement,
): Promise<void> {
  if (previousImageId !== nextImageId) {
    await attachImages(transaction, nextImageId ? [nextImageId] : [], attachment);
    await deleteImages(dependencies, transaction, previousImageId ? [previousImageId] : []);
  }
}
