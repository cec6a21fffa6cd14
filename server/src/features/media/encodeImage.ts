import { imageSizeSchema, UPLOAD_FIELD_NAME, type ImageSize } from '@gym/contract/media';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { BadRequestError, HttpError } from '../../http/errors.ts';

const EDGE_PIXELS: Record<ImageSize, number> = { small: 256, medium: 640, large: 1440 };
const THUMBHASH_EDGE_PIXELS = 64;
const MAX_PIXEL_COUNT = 50_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const ERROR_DETAILS = { field: UPLOAD_FIELD_NAME };

interface EncodedImage {
  variants: { size: ImageSize; content: Buffer }[];
  thumbhash: string;
}

function rejectImage(error: Error): never {
  throw new BadRequestError('invalid_image', `file cannot be decoded: ${error.message}`, ERROR_DETAILS);
}

function resizeImage(image: Sharp, edgePixels: number): Sharp {
  return image.clone().resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
}

async function createThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await resizeImage(image, THUMBHASH_EDGE_PIXELS)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Re-encodes an upload in every size, upright. sharp copies no metadata to its output, so GPS data is dropped. */
export async function encodeImage(upload: Buffer): Promise<EncodedImage> {
  if (upload.length === 0) {
    rejectImage(new Error('it is empty'));
  }
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(rejectImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    rejectImage(new Error(`format ${format} is not one of ${ACCEPTED_FORMATS.join(', ')}`));
  }
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `file has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT}`;
    throw new HttpError(413, 'image_too_large', message, ERROR_DETAILS);
  }

  const variants = await Promise.all(
    imageSizeSchema.options.map(async (size) => ({
      size,
      content: await resizeImage(image, EDGE_PIXELS[size]).webp({ effort: 2 }).toBuffer().catch(rejectImage),
    })),
  );
  return { variants, thumbhash: await createThumbhash(image) };
}
