import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { createJpeg, downloadImage, sendFileUpload } from '../../factories/media.ts';
import { createMember } from '../../factories/users.ts';
import { mediaDirectory } from '../../testServer.ts';
import { captureLogEntries } from './support/captureLogEntries.ts';
import { getRows } from './support/tables.ts';

/** A file takes the directory's path for the upload, because permissions do not stop a process that runs as root. */
async function uploadToUnwritableDirectory(member, imageId = randomUUID()) {
  await rm(mediaDirectory, { recursive: true });
  await writeFile(mediaDirectory, '');
  try {
    return await sendFileUpload(member, `/images/${imageId}`, await createJpeg());
  } finally {
    await rm(mediaDirectory);
    await mkdir(mediaDirectory);
  }
}

describe('an upload to an unwritable media directory', () => {
  test('fails and logs the cause', async () => {
    const getLogEntries = captureLogEntries();

    const response = await uploadToUnwritableDirectory(await createMember());

    expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect(getLogEntries().find(({ msg }) => msg === 'Request failed')).toMatchObject({ err: { code: 'ENOTDIR' } });
  });

  test('stores no image', async () => {
    await uploadToUnwritableDirectory(await createMember());

    expect(await getRows('images')).toEqual([]);
  });

  test('succeeds on a retry once the directory is writable', async () => {
    const member = await createMember();
    const imageId = randomUUID();
    await uploadToUnwritableDirectory(member, imageId);

    await sendFileUpload(member, `/images/${imageId}`, await createJpeg());

    expect(await downloadImage(member, imageId)).toMatchObject({ status: 200 });
  });
});
