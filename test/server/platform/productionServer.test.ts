import { spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createFakeIdentityToken } from '@gym/dev/fakeIdentity.ts';
import { expect, onTestFinished, test } from 'vitest';
import { findChromium } from '../../preview/support/findChromium.ts';
import { findFreePort } from '../../preview/support/servePreview.ts';
import { dependencies, mediaDirectory } from '../../testServer.ts';

const MAIN_FILE = path.join(import.meta.dirname, '../../../server/src/main.ts');

function spawnProductionServer(overrides = {}) {
  const env = {
    DATABASE_URL: dependencies.databaseUrl,
    PORT: '0',
    AUTH_SECRET: 'a'.repeat(32),
    MEDIA_DIRECTORY: mediaDirectory,
    APPLE_BUNDLE_ID: 'com.example.gym',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    }),
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    STRIPE_SECRET_KEY: 'sk_test_example',
    STRIPE_WEBHOOK_SECRET: 'whsec_example',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'gym@example.com',
    ...overrides,
  };
  const serverProcess = spawn(process.execPath, [MAIN_FILE], { env });
  onTestFinished(() => serverProcess.kill('SIGKILL'));
  return serverProcess;
}

async function waitForUrl(serverProcess) {
  for await (const line of createInterface(serverProcess.stdout)) {
    const url = line.match(/listening at (http:[^"]+)/)?.[1];
    if (url) {
      serverProcess.stdout.resume();
      return url;
    }
  }
  throw new Error(`The server exited: ${await text(serverProcess.stderr)}`);
}

function postJson(url, body) {
  return fetch(url, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
}

test('reports its health', async () => {
  const url = await waitForUrl(spawnProductionServer());

  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
});

test('describes its routes in OpenAPI', async () => {
  const url = await waitForUrl(spawnProductionServer());

  const { paths } = await (await fetch(`${url}/openapi.json`)).json();

  expect(paths['/bookings'].post.requestBody.content['application/json'].schema.required).toContain('sessionId');
});

test('refuses the identity token of a demo user', async () => {
  const url = await waitForUrl(spawnProductionServer());
  const { nonce } = await (await postJson(`${url}/auth/nonces`, {})).json();

  const response = await postJson(`${url}/auth/sign-in`, {
    provider: 'apple',
    nonce,
    identityToken: createFakeIdentityToken('owner', nonce),
  });

  expect(response.status).toBe(401);
});

test('exits with code 0 on SIGTERM', async () => {
  const serverProcess = spawnProductionServer();
  await waitForUrl(serverProcess);

  serverProcess.kill('SIGTERM');

  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});

test('names every invalid setting', async () => {
  const serverProcess = spawnProductionServer({ AUTH_SECRET: 'short', STRIPE_SECRET_KEY: undefined });

  expect(await text(serverProcess.stderr)).toMatch(
    /AUTH_SECRET must have at least 32 characters.*STRIPE_SECRET_KEY is required/s,
  );
});

test('names the address and the remedy when PostgreSQL is unreachable', async () => {
  const port = await findFreePort();
  const serverProcess = spawnProductionServer({ DATABASE_URL: `postgres://gym:secret@127.0.0.1:${port}/gym` });

  expect(await text(serverProcess.stderr)).toMatch(
    new RegExp(`^Cannot connect to PostgreSQL at 127.0.0.1:${port} .* set DATABASE_URL`),
  );
});

test('a missing Chromium is reported with the remedy', () => {
  expect(() => findChromium('/missing/chromium')).toThrow('Install it, or set CHROMIUM_PATH');
});
