import { idParamsSchema } from '@gym/contract/common';
import { imageParamsSchema, imageSchema, MAX_IMAGE_MEGABYTES, UPLOAD_FIELD_NAME } from '@gym/contract/media';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError, NotFoundError } from '../../http/errors.ts';
import { readUploadedFile } from '../../http/readUploadedFile.ts';
import type { Server } from '../../http/server.ts';
import { canViewImage } from './canViewImage.ts';
import { getImageFileName } from './imageFiles.ts';
import { storeImage } from './storeImage.ts';

const UPLOADS_PER_MINUTE = 40;
const DOWNLOADS_PER_MINUTE = 2000;

export function registerMediaRoutes(server: Server, dependencies: Dependencies): void {
  const { database, mediaStore } = dependencies;

  server.post(
    '/images/:id',
    {
      config: { rateLimit: { max: UPLOADS_PER_MINUTE } },
      schema: { consumes: ['multipart/form-data'], params: idParamsSchema, response: { 200: imageSchema } },
    },
    async (request) => {
      const content = await readUploadedFile(request, MAX_IMAGE_MEGABYTES * 1024 * 1024);
      if (!content) {
        const message = `file is larger than ${MAX_IMAGE_MEGABYTES} MB`;
        throw new HttpError(413, 'image_too_large', message, { field: UPLOAD_FIELD_NAME });
      }
      return storeImage(dependencies, { id: request.params.id, uploaderId: request.actor.id, content });
    },
  );

  server.get(
    '/images/:id/:size',
    { config: { rateLimit: { max: DOWNLOADS_PER_MINUTE } }, schema: { params: imageParamsSchema } },
    async ({ actor, params }, reply) => {
      const isVisible = await canViewImage(database, actor, params.id);
      const content = isVisible && (await mediaStore.readFile(getImageFileName(params.id, params.size)));
      if (!content) {
        throw new NotFoundError('image', params.id);
      }
      // The app keeps its own image cache; no shared cache may serve the file to another viewer.
      return reply.type('image/webp').header('cache-control', 'private, no-store').send(content);
    },
  );
}
