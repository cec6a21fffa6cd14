import { UPLOAD_FIELD_NAME } from '@gym/contract/media';
import type { FastifyRequest } from 'fastify';
import { BadRequestError } from './errors.ts';

/** Resolves to the content of the request's multipart file, or to null when it is larger than `maxByteCount`. */
export async function readUploadedFile(request: FastifyRequest, maxByteCount: number): Promise<Buffer | null> {
  const details = { field: UPLOAD_FIELD_NAME };
  const rejectBody = (error: Error): never => {
    throw new BadRequestError('invalid_request', `Body is not valid multipart/form-data: ${error.message}`, details);
  };

  const limits = { fileSize: maxByteCount, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(rejectBody);
  if (!part) {
    throw new BadRequestError('invalid_request', `Body has no ${UPLOAD_FIELD_NAME} part`, details);
  }
  const content = await part.toBuffer().catch(rejectBody);
  return part.file.truncated ? null : content;
}
