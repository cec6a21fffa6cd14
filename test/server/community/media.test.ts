import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { callApi, getAccessToken, sendRequest } from '../../factories/api.ts';
import { createPost } from '../../factories/community.ts';
import { runPeriodicJob, runQueuedJobs } from '../../factories/gym.ts';
import { createJpeg, downloadImage, sendFileUpload, uploadImage } from '../../factories/media.ts';
import { createMember } from '../../factories/users.ts';
import { clock, dependencies, server } from '../../testServer.ts';

function readStoredFile(imageId) {
  return dependencies.mediaStore.readFile(`${imageId}-large.webp`);
}

function sendUpload(user, content) {
  return sendFileUpload(user, `/images/${randomUUID()}`, content);
}

test.each(['small', 'medium', 'large'])('removes the GPS data from the %s size', async (size) => {
  const member = await createMember();
  const exif = {
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1', GPSLongitudeRef: 'W', GPSLongitude: '3/1 42/1 0/1' },
  };
  const photo = await sharp(await createJpeg())
    .withExif(exif)
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const { content } = await downloadImage(member, await uploadImage(member, photo), size);

  const metadata = await sharp(content).metadata();
  expect([metadata.exif, metadata.xmp, metadata.iptc]).toEqual([undefined, undefined, undefined]);
});

test('turns a photo upright by its EXIF orientation', async () => {
  const member = await createMember();
  // Stored with a white left half. Orientation 6 turns it a quarter clockwise, which puts that half on top.
  const photo = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'white' } })
    .extend({ right: 40, background: 'black' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { content } = await downloadImage(member, await uploadImage(member, photo));

  const { data, info } = await sharp(content).greyscale().raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 40, height: 80 });
  expect(data.at(0)).toBeGreaterThan(240);
  expect(data.at(-1)).toBeLessThan(15);
});

test.each([
  ['small', 256],
  ['medium', 640],
  ['large', 1440],
])('scales the %s size to %i pixels', async (size, expectedWidth) => {
  const member = await createMember();
  const imageId = await uploadImage(member, await createJpeg({ width: 1600, height: 100 }));

  const { content } = await downloadImage(member, imageId, size);

  expect((await sharp(content).metadata()).width).toBe(expectedWidth);
});

test.each([
  ['text', async () => Buffer.from('plain text')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a truncated JPEG', async () => (await createJpeg({ width: 800, height: 800 })).subarray(0, 1000)],
])('refuses %s as invalid_image', async (_description, createContent) => {
  const response = await sendUpload(await createMember(), await createContent());

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_image', details: { field: 'file' } } });
});

test('refuses a file above 10 MB', async () => {
  const response = await sendUpload(await createMember(), Buffer.alloc(10 * 1024 * 1024 + 1));

  expect(response).toMatchObject({ status: 413, body: { code: 'image_too_large' } });
});

test('refuses a small file that declares more than 50 megapixels', async () => {
  const photo = await createJpeg();
  const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(8000, frameHeaderOffset + 5);
  photo.writeUInt16BE(8000, frameHeaderOffset + 7);

  const response = await sendUpload(await createMember(), photo);

  expect(response).toMatchObject({ status: 413, body: { code: 'image_too_large' } });
});

test('refuses a JSON body', async () => {
  const response = await sendRequest(await createMember(), 'POST', `/images/${randomUUID()}`, { file: 'photo' });

  expect(response).toMatchObject({ status: 400, body: { details: { field: 'file' } } });
});

test('refuses a multipart body that ends early', async () => {
  const headers = {
    authorization: `Bearer ${await getAccessToken(await createMember())}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const payload = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\npartial';

  const response = await server.inject({ method: 'POST', url: `/images/${randomUUID()}`, headers, payload });

  expect(response.statusCode).toBe(400);
});

test('answers a repeated upload with the stored image', async () => {
  const member = await createMember();
  const imageId = await uploadImage(member);

  const response = await sendFileUpload(member, `/images/${imageId}`, await createJpeg());

  expect(response).toMatchObject({ status: 200, body: { id: imageId } });
});

test('keeps an image when another member uploads under its id', async () => {
  const imageId = await uploadImage(await createMember());
  const originalContent = await readStoredFile(imageId);

  const response = await sendFileUpload(await createMember(), `/images/${imageId}`, await createJpeg({ width: 8 }));

  expect(response.body.code).toBe('id_conflict');
  expect(await readStoredFile(imageId)).toEqual(originalContent);
});

test('hides an unattached upload from other members', async () => {
  const imageId = await uploadImage(await createMember());

  expect((await downloadImage(await createMember(), imageId)).status).toBe(404);
});

test("refuses to attach another member's upload", async () => {
  const imageId = await uploadImage(await createMember());

  await expect(createPost(await createMember(), { imageIds: [imageId] })).rejects.toMatchObject({
    code: 'image_unavailable',
  });
});

test('deletes an upload that stays unattached for 24 hours', async () => {
  const imageId = await uploadImage(await createMember());
  clock.setTime(addHours(clock.now(), 24));

  await runPeriodicJob('delete-unattached-images');

  expect(await readStoredFile(imageId)).toBeNull();
});

test('keeps an unattached upload for 23 hours', async () => {
  const imageId = await uploadImage(await createMember());
  clock.setTime(addHours(clock.now(), 23));

  await runPeriodicJob('delete-unattached-images');

  expect(await readStoredFile(imageId)).not.toBeNull();
});

test('keeps an attached image after 24 hours', async () => {
  const member = await createMember();
  const imageId = await uploadImage(member);
  await createPost(member, { imageIds: [imageId] });
  clock.setTime(addHours(clock.now(), 48));

  await runPeriodicJob('delete-unattached-images');

  expect((await downloadImage(member, imageId)).status).toBe(200);
});

test('deletes the files of a deleted post', async () => {
  const member = await createMember();
  const imageId = await uploadImage(member);
  const post = await createPost(member, { imageIds: [imageId] });

  await callApi(member, 'DELETE', `/posts/${post.id}`);
  await runQueuedJobs();

  expect(await readStoredFile(imageId)).toBeNull();
});
