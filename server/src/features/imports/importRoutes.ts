import { idParamsSchema } from '@gym/contract/common';
import { importOptionsSchema, importPreviewSchema, MAX_IMPORT_BYTES, memberImportSchema } from '@gym/contract/imports';
import type { Dependencies } from '../../dependencies.ts';
import { readUploadedFile } from '../../http/readUploadedFile.ts';
import type { Server } from '../../http/server.ts';
import { createFileSizeError } from './readTable.ts';
import { getMemberImport, previewImport, startImport, storeUpload } from './uploadedImports.ts';

export function registerImportRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/imports/:id',
    {
      config: { access: 'owner' },
      schema: { consumes: ['multipart/form-data'], params: idParamsSchema, response: { 200: memberImportSchema } },
    },
    async (request) => {
      const content = await readUploadedFile(request, MAX_IMPORT_BYTES);
      if (!content) {
        throw createFileSizeError();
      }
      return storeUpload(dependencies, request.params.id, content);
    },
  );

  server.get(
    '/imports/:id',
    { config: { access: 'owner' }, schema: { params: idParamsSchema, response: { 200: memberImportSchema } } },
    (request) => getMemberImport(dependencies.database, request.params.id),
  );

  server.post(
    '/imports/:id/preview',
    {
      config: { access: 'owner' },
      schema: { params: idParamsSchema, body: importOptionsSchema, response: { 200: importPreviewSchema } },
    },
    (request) => previewImport(dependencies, request.params.id, request.body),
  );

  server.post(
    '/imports/:id/start',
    {
      config: { access: 'owner' },
      schema: { params: idParamsSchema, body: importOptionsSchema, response: { 200: memberImportSchema } },
    },
    (request) => startImport(dependencies, request.actor.id, request.params.id, request.body),
  );
}
