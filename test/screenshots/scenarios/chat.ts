import { randomUUID } from 'node:crypto';
import {
  failRequests,
  fillField,
  press,
  setControl,
  stallRequests,
  waitForText,
} from '../../preview/support/pageActions.ts';

const RECEPTION_TEXT = 'That is the one, thank you!';
const LONG_PRESS_MS = 800;

async function sendText(page, text) {
  await fillField(page, 'Message', text);
  await press(page, 'Send');
}

async function getDirectChatPath(gym) {
  return `/chats/${await gym.getUserId('unlimited')}`;
}

const chats = [
  { name: 'chats--unread', expectedText: 'I can save you a bike' },
  { name: 'chats--empty', persona: 'owner', expectedText: 'No messages' },
  { name: 'chats--loading', arrange: (gym, page) => stallRequests(page, `${gym.apiUrl}/chats`) },
  {
    name: 'chats--error',
    arrange: (gym, page) => failRequests(page, `${gym.apiUrl}/chats`),
    expectedText: 'Could not load',
  },
].map((scenario) => ({ persona: 'credits', path: '/chats', ...scenario }));

const thread = [
  { name: 'thread--direct', arrange: getDirectChatPath, expectedText: 'I can save you a bike' },
  {
    name: 'thread--sending',
    async act(page) {
      await waitForText(page, RECEPTION_TEXT);
      await setControl(page, 'Network', 'Offline');
      await sendText(page, 'I will come by before spinning.');
    },
    expectedText: 'Sending…',
  },
  {
    name: 'thread--image',
    async act(page) {
      await press(page, 'Attach a photo');
      await sendText(page, 'This is its twin.');
      await page.getByRole('button', { name: 'Sent: Photo' }).waitFor();
    },
  },
  {
    name: 'thread--failed',
    controlValues: { Uploads: 'Fail' },
    async act(page) {
      await press(page, 'Attach a photo');
      await press(page, 'Send');
    },
    expectedText: 'Not sent',
  },
  {
    name: 'thread--composing',
    async act(page) {
      await press(page, 'Attach a photo');
      await fillField(page, 'Message', 'Could you also check for a towel? It looks like this one.');
    },
  },
  {
    name: 'thread--reconnecting',
    arrange: (gym, page) => page.routeWebSocket(`${gym.apiUrl.replace('http', 'ws')}/live`, (socket) => socket.close()),
    expectedText: 'Reconnecting…',
  },
  {
    name: 'thread--messaging-not-allowed',
    async arrange(gym) {
      const peerId = await gym.getUserId('unlimited');
      await gym.database.updateTable('users').set({ isProfilePublic: false }).where('id', '=', peerId).execute();
      await gym.database.deleteFrom('follows').where('followerId', '=', peerId).execute();
      return getDirectChatPath(gym);
    },
    expectedText: 'once you follow each other',
  },
  {
    name: 'thread--message-options',
    act: (page) => page.getByRole('button', { name: `Sent: ${RECEPTION_TEXT}` }).click({ delay: LONG_PRESS_MS }),
    expectedText: 'Delete for everyone',
  },
  {
    name: 'thread--history',
    async arrange(gym) {
      for (let number = 1; number <= 70; number += 1) {
        await gym.callApi('credits', 'POST', '/chats/reception/messages', {
          id: randomUUID(),
          text: `Rep ${number}`,
          imageId: null,
        });
      }
    },
    async act(page) {
      await waitForText(page, 'Rep 70');
      await page.mouse.move(100, 400);
      await page.mouse.wheel(0, -2000);
    },
    expectedText: 'Rep 40',
  },
  { name: 'thread--empty', persona: 'owner', expectedText: 'No messages' },
  { name: 'thread--loading', arrange: (gym, page) => stallRequests(page, `${gym.apiUrl}/chats/reception`) },
].map((scenario) => ({ persona: 'credits', path: '/chats/reception', ...scenario }));

const inbox = [
  { name: 'inbox--unanswered', expectedText: 'Can I bring a friend' },
  {
    name: 'inbox--empty',
    async arrange(gym) {
      await gym.database.deleteFrom('conversations').execute();
    },
    expectedText: 'All answered',
  },
  {
    name: 'inbox--thread',
    arrange: async (gym) => `/desk/chats/${await gym.getUserId('credits')}`,
    expectedText: RECEPTION_TEXT,
  },
].map((scenario) => ({ persona: 'staff', path: '/desk/inbox', ...scenario }));

export const scenarios = [...chats, ...thread, ...inbox];
