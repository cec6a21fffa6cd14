import { on, once } from 'node:events';
import { LIVE_PATH } from '@gym/contract/live';
import { LISTENER_APPLICATION_NAME } from '@gym/server/features/live/eventListener';
import { sql } from 'kysely';
import { WebSocket } from 'ws';
import { database, server, serverUrl } from '../testServer.ts';
import { getAccessToken } from './api.ts';

/** Opens a socket and sends `firstFrame`. `closeCode` resolves when the socket closes. */
export async function openSocket(firstFrame, url = serverUrl) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const messages = on(socket, 'message', { close: ['close'] });
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  const frames = [];
  await once(socket, 'open');
  socket.send(firstFrame);

  /** Resolves to the next frame of `type`. `frames` collects every frame read so far. */
  async function waitForFrame(type) {
    for (;;) {
      const { value, done } = await messages.next();
      if (done) {
        throw new Error(`Socket closed with code ${await closeCode} before a ${type} frame`);
      }
      frames.push(JSON.parse(value[0]));
      if (frames.at(-1).type === type) {
        return frames.at(-1);
      }
    }
  }

  return { socket, frames, closeCode, waitForFrame };
}

/** A device of `user` whose socket is ready. */
export async function connectDevice(user, url = serverUrl) {
  const device = await openSocket(JSON.stringify({ accessToken: await getAccessToken(user) }), url);
  await device.waitForFrame('ready');
  return device;
}

/** Drops the test server's sockets without a closing handshake. */
export function terminateSockets() {
  server.websocketServer.clients.forEach((socket) => socket.terminate());
}

/** Kills the LISTEN connection of every server process on the test database, and resolves to their count. */
export async function terminateListenConnections() {
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}`.execute(database);
  return rows.length;
}

let secondDeviceMessage;

/** For screen tests, which cannot hold a socket of this process: connects a device that waits for one message. */
export async function connectSecondDevice(user) {
  const device = await connectDevice(user);
  const request = new Promise((resolve) =>
    server.server.on('request', ({ url }) => url.endsWith('/messages') && resolve(performance.now())),
  );
  secondDeviceMessage = device
    .waitForFrame('message')
    .then(async (frame) => ({ frame, delayMs: performance.now() - (await request) }));
}

/** `delayMs` runs from the arrival of the sender's request. */
export function waitForSecondDeviceMessage() {
  return secondDeviceMessage;
}
