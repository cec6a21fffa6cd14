import { imageSizeSchema } from '@gym/contract/media';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs, type Job } from '../../jobs/job.ts';
import { getImageFileName } from './imageFiles.ts';

export const deleteImageFilesJob: Job<{ imageId: string }> = {
  name: 'delete-image-files',
  async run({ database, mediaStore }, { imageId }) {
    // A draft that outlived its unattached upload can upload the same id again.
    const image = await database.selectFrom('images').select('id').where('id', '=', imageId).executeTakeFirst();
    if (!image) {
      await Promise.all(imageSizeSchema.options.map((size) => mediaStore.deleteFile(getImageFileName(imageId, size))));
    }
  },
};

/** Deletes the rows, which clears every reference to them. A job deletes the files after the commit. */
export async function deleteImages(
  dependencies: Pick<Dependencies, 'jobQueue'>,
  transaction: Transaction,
  imageIds: string[],
): Promise<void> {
  if (imageIds.length > 0) {
    await transaction.deleteFrom('images').where('id', 'in', imageIds).execute();
    const payloads = imageIds.map((imageId) => ({ imageId }));
    await enqueueJobs(dependencies, transaction, deleteImageFilesJob, payloads);
  }
}

/** Deletes every upload of the user except the gym's artwork. */
export async function deleteUserImages(
  dependencies: Pick<Dependencies, 'jobQueue'>,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const images = await transaction
    .selectFrom('images')
    .select('id')
    .where('uploaderId', '=', userId)
    .where('purpose', 'is distinct from', 'artwork')
    .execute();
  await deleteImages(
    dependencies,
    transaction,
    images.map((image) => image.id),
  );
}
