import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeIdentityToken, demoPersonas } from '@gym/dev/fakeIdentity.ts';
import { buildDevelopmentServer } from '@gym/dev/server/buildDevelopmentServer.ts';
import { createFakeDependencies } from '@gym/dev/server/createFakeDependencies.ts';
import { loadDemoGym } from '@gym/dev/server/demo/loadDemoGym.ts';
import { issueNonce, signIn } from '@gym/server/features/auth/signIn';
import { createLogger } from '@gym/server/logger';
import { chromium } from 'playwright-core';
import { getSignedInEntries } from '../../signedInStorage.ts';
import { createTestDatabase } from '../../testDatabases.ts';
import { findChromium } from './findChromium.ts';
import { scaleText } from './scaleText.ts';
import { servePreview } from './servePreview.ts';

const DEMO_TIME = '2027-01-11T09:41:00+01:00';
const CHROMIUM_ARGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--hide-scrollbars',
];
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** A running clock that starts at DEMO_TIME. */
function createDemoClock() {
  let offsetMs = Date.parse(DEMO_TIME) - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}

function connectDependencies(testDatabase, mediaDirectory) {
  return createFakeDependencies({
    databaseUrl: testDatabase.url,
    logger: createLogger(process.env.TEST_LOG_LEVEL ?? 'silent'),
    clock: createDemoClock(),
    mediaDirectory,
  });
}

async function closeDependencies({ jobQueue, database }) {
  await jobQueue.stop({ graceful: false });
  await database.destroy();
}

async function signInPersona(dependencies, persona) {
  const nonce = await issueNonce(dependencies);
  const { firstName, lastName } = demoPersonas[persona];
  return signIn(dependencies, {
    provider: 'apple',
    identityToken: createFakeIdentityToken(persona, nonce),
    nonce,
    firstName,
    lastName,
  });
}

/** Starts Metro and Chromium, and loads the demo gym once. Each `openGym` gets a copy of it on a server of its own. */
export async function startPreview() {
  const executablePath = findChromium(process.env.CHROMIUM_PATH);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'gym-preview-media-'));
  const demoDatabase = await createTestDatabase();
  const demoDependencies = await connectDependencies(demoDatabase, mediaDirectory);
  await loadDemoGym(demoDependencies).finally(() => closeDependencies(demoDependencies));
  const preview = await servePreview();
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGS });

  async function openGym() {
    const testDatabase = await createTestDatabase(demoDatabase.name);
    const dependencies = await connectDependencies(testDatabase, mediaDirectory);
    const server = await buildDevelopmentServer(dependencies, preview.url);
    const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    const contexts = [];

    return {
      dependencies,
      database: dependencies.database,
      clock: dependencies.clock,
      apiUrl,

      async getUserId(persona) {
        return (await signInPersona(dependencies, persona)).user.id;
      },

      /** Sends a request as `persona` and resolves to the response body. */
      async callApi(persona, method, url, body = undefined) {
        const { tokens } = await signInPersona(dependencies, persona);
        const response = await server.inject({
          method,
          url,
          body,
          headers: { authorization: `Bearer ${tokens.accessToken}` },
        });
        if (response.statusCode >= 400) {
          throw new Error(`${method} ${url} returned ${response.statusCode}: ${response.body}`);
        }
        return response.body ? response.json() : undefined;
      },

      /** A blank phone-sized page on which `persona` is signed in. Its `goto` takes app paths. */
      async createPage(
        persona,
        { controlValues = {}, viewport = { width: 390, height: 844 }, deviceScaleFactor = 1, fontScale = 1 } = {},
      ) {
        const authSession = persona && (await signInPersona(dependencies, persona));
        const entries = authSession ? getSignedInEntries(authSession.tokens, authSession.user) : {};
        const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
        const context = await browser.newContext({
          baseURL: preview.url,
          viewport,
          deviceScaleFactor,
          colorScheme: 'dark',
          storageState: { cookies: [], origins: [{ origin: preview.url, localStorage }] },
        });
        contexts.push(context);
        context.setDefaultTimeout(30_000);
        await context.addInitScript((options) => (globalThis.previewOptions = options), {
          apiUrl,
          controlValues,
          fontScale,
        });
        if (fontScale !== 1) {
          await context.addInitScript(scaleText, fontScale);
        }
        const page = await context.newPage();
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
        return page;
      },

      async close() {
        await Promise.all(contexts.map((context) => context.close()));
        const closing = server.close();
        server.server.closeAllConnections();
        await closing;
        await closeDependencies(dependencies);
        await testDatabase.drop();
      },
    };
  }

  async function stop() {
    await browser.close();
    preview.stop();
    await demoDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return { openGym, stop };
}
