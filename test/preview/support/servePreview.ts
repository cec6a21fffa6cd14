import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { spawnExpo } from '@gym/dev/server/spawnExpo.ts';

const STARTUP_TIMEOUT_MS = 600_000;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

/** Waits until Metro answers, then requests the page's script so that the first page load does not build it. */
async function waitForBundle(url) {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  let pageResponse;
  while (!(pageResponse = await fetch(url, { signal }).catch(() => null))) {
    await setTimeout(500, undefined, { signal });
  }
  const scriptPath = (await pageResponse.text()).match(/<script src="([^"]+)"/)[1].replaceAll('&amp;', '&');
  const scriptResponse = await fetch(new URL(scriptPath, url), { signal });
  const scriptText = await scriptResponse.text();
  if (!scriptResponse.ok) {
    throw new Error(`Bundling the preview failed: ${scriptText.slice(0, 2000)}`);
  }
}

/** Serves the dev entry for the browser. `PREVIEW_URL` names an Expo server that is already running. */
export async function servePreview() {
  if (process.env.PREVIEW_URL) {
    await waitForBundle(process.env.PREVIEW_URL);
    return { url: process.env.PREVIEW_URL, stop() {} };
  }

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const environment = { ...process.env, NODE_ENV: 'production', EXPO_UNSTABLE_HEADLESS: '1' };
  const expo = spawnExpo('dev', ['start', '--localhost', '--no-dev', '--port', String(port)], environment, [
    'ignore',
    'ignore',
    'inherit',
  ]);
  await waitForBundle(url).catch((error) => {
    expo.kill();
    throw error;
  });
  return { url, stop: () => expo.kill() };
}
