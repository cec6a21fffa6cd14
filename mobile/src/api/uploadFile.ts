import { imageSchema, UPLOAD_FIELD_NAME, type UploadedImage } from '@gym/contract/media';
import type { z } from 'zod';
import type { LocalFile } from '../ports/FileUploader';
import type { Services, ServiceThunk } from '../store/services';
import type { ApiResult } from './apiClient';
import { toApiError } from './apiError';

const UPLOAD_TIMEOUT_MS = 120_000;

interface FileUpload {
  /** The path and query string. */
  url: string;
  file: LocalFile;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

async function sendFile(
  { apiUrl, fileUploader, network }: Services,
  { url, ...upload }: FileUpload,
  accessToken: string | undefined,
): Promise<ApiResult> {
  if (!network.isOnline()) {
    return { error: { code: 'offline', details: {} } };
  }

  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), UPLOAD_TIMEOUT_MS);
  try {
    const { status, body } = await fileUploader.uploadFile({
      ...upload,
      url: apiUrl + url,
      headers: { authorization: `Bearer ${accessToken}` },
      fieldName: UPLOAD_FIELD_NAME,
      signal: abortController.signal,
    });
    const data: unknown = JSON.parse(body);
    return status < 400 ? { data } : { error: toApiError(data) };
  } catch {
    return { error: { code: abortController.signal.aborted ? 'timeout' : 'unreachable', details: {} } };
  } finally {
    clearTimeout(timer);
  }
}

/** Posts a local file. Like a mutation's `unwrap`, it resolves to the response and rejects with an ApiError. */
export function uploadFile<Data>(upload: FileUpload, responseSchema: z.ZodType<Data>): ServiceThunk<Promise<Data>> {
  return async (_dispatch, _getState, services) => {
    const result = await services.apiClient.sendWithAccessToken((accessToken) =>
      sendFile(services, upload, accessToken),
    );
    if (result.error) {
      throw result.error;
    }
    return responseSchema.parse(result.data);
  };
}

/** A picked photo. `id` becomes the image's id, so uploading it again is safe. */
export interface Photo extends LocalFile {
  id: string;
}

export function uploadPhoto(photo: Photo, onProgress: FileUpload['onProgress']): ServiceThunk<Promise<UploadedImage>> {
  return uploadFile({ url: `/images/${photo.id}`, file: photo, onProgress }, imageSchema);
}
