import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { server } from '../testServer.ts';
import { getAccessToken } from './api.ts';

export function createJpeg({ width = 32, height = 32 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#6DB8FF' } })
    .jpeg()
    .toBuffer();
}

/** Posts `content` as a multipart file, and resolves to `{ status, body }` for any status. */
export async function sendFileUpload(user, url, content) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'upload');
  const headers = { authorization: `Bearer ${await getAccessToken(user)}` };
  const response = await server.inject({ method: 'POST', url, headers, payload: form });
  return { status: response.statusCode, body: response.json() };
}

/** Uploads an unattached image and resolves to its id. */
export async function uploadImage(user, content = undefined) {
  const { status, body } = await sendFileUpload(user, `/images/${randomUUID()}`, content ?? (await createJpeg()));
  if (status !== 200) {
    throw new Error(`Image upload returned ${status}: ${body.message}`);
  }
  return body.id;
}

/** Resolves to `{ status, content }` for any status. */
export async function downloadImage(user, imageId, size = 'large') {
  const headers = user ? { authorization: `Bearer ${await getAccessToken(user)}` } : {};
  const response = await server.inject({ url: `/images/${imageId}/${size}`, headers });
  return { status: response.statusCode, content: response.rawPayload };
}
