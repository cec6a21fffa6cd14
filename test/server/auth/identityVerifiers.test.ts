import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { APPLE_ISSUER, createAppleIdentityVerifier } from '@gym/server/adapters/appleIdentityVerifier';
import { createGoogleIdentityVerifier } from '@gym/server/adapters/googleIdentityVerifier';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { clock } from '../../testServer.ts';

const providerKeys = await generateKeyPair('RS256');
const unknownKeys = await generateKeyPair('RS256');
const clientKeys = await generateKeyPair('ES256', { extractable: true });
const keySet = { keys: [{ ...(await exportJWK(providerKeys.publicKey)), kid: 'key-1' }] };
const privateKeyPem = await exportPKCS8(clientKeys.privateKey);

let provider;

beforeEach(async () => {
  provider = { forms: [], statusCode: 200 };
  provider.server = createServer(async (request, response) => {
    provider.forms.push({ path: request.url, ...Object.fromEntries(new URLSearchParams(await text(request))) });
    response.writeHead(provider.statusCode, { 'content-type': 'application/json' });
    response.end(JSON.stringify(request.method === 'GET' ? keySet : { refresh_token: 'apple-refresh-token' }));
  }).listen(0, '127.0.0.1');
  await once(provider.server, 'listening');
  provider.url = `http://127.0.0.1:${provider.server.address().port}`;
});

afterEach(() => provider.server.close());

function signToken(claims, privateKey = providerKeys.privateKey) {
  return new SignJWT({ sub: 'subject', nonce: 'nonce', exp: clock.now().getTime() / 1000 + 600, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign(privateKey);
}

const createApple = () =>
  createAppleIdentityVerifier({
    baseUrl: provider.url,
    bundleId: 'com.example.gym',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKeyPem,
    clock,
  });
const createGoogle = () => createGoogleIdentityVerifier({ keysUrl: provider.url, webClientId: 'web-client', clock });
const APPLE_CLAIMS = { iss: APPLE_ISSUER, aud: 'com.example.gym' };
const GOOGLE_CLAIMS = { iss: 'https://accounts.google.com', aud: 'web-client' };

describe.each([
  ['Apple', createApple, APPLE_CLAIMS],
  ['Google', createGoogle, GOOGLE_CLAIMS],
])('%s', (_name, createVerifier, validClaims) => {
  test('reads the subject and nonce of a valid token', async () => {
    expect(await createVerifier().verifyIdentityToken(await signToken(validClaims))).toEqual({
      subject: 'subject',
      nonce: 'nonce',
      email: null,
    });
  });

  test.each([
    ['another audience', { aud: 'another-app' }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['a past expiry', { exp: 1 }],
    ['no nonce', { nonce: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    expect(await createVerifier().verifyIdentityToken(await signToken({ ...validClaims, ...claims }))).toBeNull();
  });

  test('refuses a token signed with another key', async () => {
    expect(await createVerifier().verifyIdentityToken(await signToken(validClaims, unknownKeys.privateKey))).toBeNull();
  });

  test('refuses text that is not a token', async () => {
    expect(await createVerifier().verifyIdentityToken('not a token')).toBeNull();
  });

  test('rejects when the keys cannot be fetched', async () => {
    provider.statusCode = 503;

    await expect(createVerifier().verifyIdentityToken(await signToken(validClaims))).rejects.toThrow();
  });
});

test.each([
  [true, 'nora@example.com'],
  ['true', 'nora@example.com'],
  ['false', null],
])('Apple email_verified %j gives the address %s', async (isVerified, expectedEmail) => {
  const token = await signToken({ ...APPLE_CLAIMS, email: 'nora@example.com', email_verified: isVerified });

  expect((await createApple().verifyIdentityToken(token)).email).toBe(expectedEmail);
});

test('Apple exchanges an authorization code for a refresh token', async () => {
  expect(await createApple().exchangeAuthorizationCode('code')).toBe('apple-refresh-token');
});

test('Apple receives a revocation with a signed client secret', async () => {
  await createApple().revokeGrant('apple-refresh-token');

  const [form] = provider.forms;
  const { payload } = await jwtVerify(form.client_secret, clientKeys.publicKey, { currentDate: clock.now() });
  expect({ ...form, ...payload }).toMatchObject({
    path: '/auth/revoke',
    token: 'apple-refresh-token',
    client_id: 'com.example.gym',
    iss: 'TEAM',
    sub: 'com.example.gym',
    aud: APPLE_ISSUER,
  });
});

test('Google accepts its issuer without a scheme', async () => {
  const token = await signToken({ ...GOOGLE_CLAIMS, iss: 'accounts.google.com' });

  expect(await createGoogle().verifyIdentityToken(token)).toMatchObject({ subject: 'subject' });
});

test.each([
  [{ email: 'nora@gmail.com' }, 'nora@gmail.com'],
  [{ email: 'nora@example.com', email_verified: true, hd: 'example.com' }, 'nora@example.com'],
  [{ email: 'nora@example.com', email_verified: true }, null],
])('Google claims %j give the address %s', async (claims, expectedEmail) => {
  const token = await signToken({ ...GOOGLE_CLAIMS, ...claims });

  expect((await createGoogle().verifyIdentityToken(token)).email).toBe(expectedEmail);
});
