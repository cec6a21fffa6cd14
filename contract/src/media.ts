import { z } from 'zod';
import { idSchema } from './common.ts';

export const MAX_IMAGE_MEGABYTES = 10;

/** The name of the multipart field that holds an uploaded file. */
export const UPLOAD_FIELD_NAME = 'file';

export const imageSizeSchema = z.enum(['small', 'medium', 'large']);
export type ImageSize = z.infer<typeof imageSizeSchema>;

export const imageParamsSchema = z.object({ id: idSchema, size: imageSizeSchema });

/** `thumbhash` encodes the blurred placeholder, in base64. */
export const imageSchema = z.object({ id: idSchema, thumbhash: z.string() });
export type UploadedImage = z.infer<typeof imageSchema>;
