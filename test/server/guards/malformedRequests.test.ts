import { expect, test } from 'vitest';
import { sendRequest } from '../../factories/api.ts';
import { createMember } from '../../factories/users.ts';
import { prepareRoute } from './prepareRoute.ts';
import { findRoutes } from './registeredRoutes.ts';

const JSON_HEADERS = { 'content-type': 'application/json' };
const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=x' };
const PART_HEAD = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const MALFORMED_JSON_BODIES = [
  { name: 'no body', body: undefined, status: 400 },
  { name: 'empty JSON', headers: JSON_HEADERS, body: '', status: 400 },
  { name: 'truncated JSON', headers: JSON_HEADERS, body: '{"id":', status: 400 },
  { name: 'null', headers: JSON_HEADERS, body: 'null', status: 400 },
  { name: 'an array', headers: JSON_HEADERS, body: '[]', status: 400 },
  { name: 'a __proto__ key', headers: JSON_HEADERS, body: '{"__proto__":{"role":"owner"}}', status: 400 },
  { name: 'deep nesting', headers: JSON_HEADERS, body: '['.repeat(20_000) + ']'.repeat(20_000), status: 400 },
  { name: 'invalid UTF-8', headers: JSON_HEADERS, body: Buffer.from([0x22, 0xff, 0xfe, 0x22]), status: 400 },
  { name: 'plain text', headers: { 'content-type': 'text/plain' }, body: '{}', status: 400 },
  { name: 'multipart', headers: MULTIPART_HEADERS, body: `${PART_HEAD}a\r\n--x--`, status: 400 },
  { name: 'XML', headers: { 'content-type': 'application/xml' }, body: '<a/>', status: 415 },
  { name: '257 KB', body: { text: 'a'.repeat(257 * 1024) }, status: 413 },
];

const MALFORMED_UPLOADS = [
  { name: 'no body', body: undefined },
  { name: 'JSON', body: { file: 'a' } },
  { name: 'no boundary', headers: { 'content-type': 'multipart/form-data' }, body: 'a' },
  { name: 'no part', headers: MULTIPART_HEADERS, body: '--x--' },
  { name: 'a truncated part', headers: MULTIPART_HEADERS, body: `${PART_HEAD}a` },
  { name: 'an empty file', file: Buffer.alloc(0) },
  { name: 'NUL bytes', file: Buffer.alloc(100) },
  { name: 'a truncated JPEG', file: Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]) },
  { name: 'a truncated ZIP', file: Buffer.from('PK\x03\x04\x14\x00') },
  { name: '21 MB', file: Buffer.alloc(21 * 1024 * 1024, 'a') },
];

test.each(findRoutes((schema) => schema.body))('%s refuses each malformed body', async (route) => {
  const { createRequest, send } = await prepareRoute(route);
  const { params, query } = await createRequest();

  for (const { name, headers, body, status } of MALFORMED_JSON_BODIES) {
    const response = await send({ params, query, headers, body });

    expect.soft(response, name).toMatchObject({ status, body: { details: { field: expect.stringMatching(/./) } } });
  }
});

test.each(findRoutes((schema) => schema.consumes))('%s refuses each malformed upload', async (route) => {
  const { createRequest, send } = await prepareRoute(route);
  const { params } = await createRequest();

  for (const { name, ...upload } of MALFORMED_UPLOADS) {
    const response = await send({ params, ...upload });

    expect
      .soft(response, name)
      .toMatchObject({ status: expect.toBeOneOf([400, 413]), body: { details: { field: 'file' } } });
  }
});

test('a URL with invalid percent-encoding is refused in the shape of every error', async () => {
  const response = await sendRequest(await createMember(), 'GET', '/sessions/%E0%A4%A');

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request', details: { field: 'url' } } });
});
