import { randomUUID } from 'node:crypto';
import { appendMessage, appendPage } from '@gym/mobile/src/api/thread.ts';
import { openLiveSocket } from '@gym/mobile/src/features/live/openLiveSocket.ts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { callApi, getAccessToken } from '../../factories/api.ts';
import { createChatMembers, getChatUrl } from '../../factories/chat.ts';
import { terminateListenConnections } from '../../factories/live.ts';
import { spawnServerProcess } from '../../spawnServerProcess.ts';
import { database } from '../../testServer.ts';

const WAIT_OPTIONS = { timeout: 60_000 };
const MESSAGES_PER_SENDER_AND_BATCH = 125;

/** Runs the app's socket and its thread cache functions, and catches up when the app does. */
async function startDevice(user, peer, serverProcess) {
  const device = { thread: await callApi(user, 'GET', getChatUrl(peer)), isReady: false, disconnectCount: 0 };

  async function catchUp() {
    let page;
    do {
      page = await callApi(user, 'GET', `${getChatUrl(peer)}?after=${device.thread.toSequenceNumber}`);
      device.thread = appendPage(device.thread, page);
    } while (page.toSequenceNumber < page.lastSequenceNumber);
  }

  let catchUps = Promise.resolve();
  const closeSocket = openLiveSocket({
    apiUrl: serverProcess.url,
    getAccessToken: () => getAccessToken(user),
    onFrame(frame) {
      device.isReady ||= frame.type === 'ready';
      if (frame.type === 'ready' || (frame.type === 'message' && !appendMessage(device.thread, frame.message))) {
        catchUps = catchUps.then(catchUp);
      }
    },
    onDisconnect() {
      device.isReady = false;
      device.disconnectCount += 1;
    },
  });
  onTestFinished(closeSocket);
  return device;
}

test('1,000 messages each arrive once and in order while sockets and LISTEN connections are cut', async () => {
  const [marta, dani] = await createChatMembers();
  const processes = await Promise.all([spawnServerProcess(), spawnServerProcess()]);
  onTestFinished(() => Promise.all(processes.map((serverProcess) => serverProcess.kill())));
  const devices = [await startDevice(marta, dani, processes[0]), await startDevice(dani, marta, processes[1])];

  async function sendMessages(sender, peer, onHalfSent) {
    const headers = { authorization: `Bearer ${await getAccessToken(sender)}`, 'content-type': 'application/json' };
    for (let index = 0; index < MESSAGES_PER_SENDER_AND_BATCH; index += 1) {
      const body = JSON.stringify({ id: randomUUID(), text: `Message ${index}`, imageId: null });
      const response = await fetch(`${processes[index % 2].url}${getChatUrl(peer)}/messages`, {
        method: 'POST',
        headers,
        body,
      });
      expect(response.status, await response.text()).toBe(200);
      if (index === Math.floor(MESSAGES_PER_SENDER_AND_BATCH / 2)) {
        await onHalfSent?.();
      }
    }
  }

  const terminateSockets = () =>
    Promise.all(processes.map((serverProcess) => serverProcess.sendCommand('terminateSockets')));
  for (const injectFault of [undefined, terminateSockets, terminateListenConnections, undefined]) {
    await vi.waitUntil(() => devices.every((device) => device.isReady), WAIT_OPTIONS);
    await Promise.all([sendMessages(marta, dani, injectFault), sendMessages(dani, marta)]);
  }
  await vi.waitUntil(() => devices.every((device) => device.thread.toSequenceNumber === 1000), WAIT_OPTIONS);

  const storedMessages = await database.selectFrom('messages').select('id').orderBy('sequenceNumber').execute();
  expect(storedMessages).toHaveLength(1000);
  for (const device of devices) {
    expect(device.disconnectCount).toBeGreaterThanOrEqual(2);
    expect(device.thread.messages.map(({ id }) => ({ id }))).toEqual(storedMessages);
  }
}, 180_000);
