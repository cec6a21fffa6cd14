import type { UploadedImage } from '@gym/contract/media';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { lockActor } from '../users/lockUsers.ts';
import { encodeImage } from './encodeImage.ts';
import { getImageFileName } from './imageFiles.ts';

/** Stores an unattached image. Repeating an id keeps the first upload. */
export async function storeImage(
  { database, mediaStore, clock }: Dependencies,
  { id, uploaderId, content }: { id: string; uploaderId: string; content: Buffer },
): Promise<UploadedImage> {
  const { variants, thumbhash } = await encodeImage(content);

  // The row commits only after its files are written, so a failed write leaves no image that cannot be downloaded.
  return database.transaction().execute(async (transaction) => {
    await lockActor(transaction, uploaderId);
    const createdImage = await transaction
      .insertInto('images')
      .values({ id, uploaderId, thumbhash, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'thumbhash'])
      .executeTakeFirst();
    if (createdImage) {
      await Promise.all(variants.map(({ size, content }) => mediaStore.writeFile(getImageFileName(id, size), content)));
      return createdImage;
    }

    return transaction
      .selectFrom('images')
      .select(['id', 'thumbhash'])
      .where('id', '=', id)
      .where('uploaderId', '=', uploaderId)
      .executeTakeFirstOrThrow(() => new ConflictError('id_conflict', `image ${id} belongs to another user`));
  });
}
