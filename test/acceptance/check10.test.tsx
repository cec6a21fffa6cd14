import { beforeAll, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { measureListRowsAsSingleLines } from '../mobile/support/messageList';
import { fillField, press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

const DELIVERY_TIMEOUT_MS = 2000;

beforeAll(measureListRowsAsSingleLines);

test('a message sent in a thread arrives on the other device within 2 seconds, and is unread there', async () => {
  const [marta, dani] = await server.createChatMembers();
  await server.connectSecondDevice(dani);
  await renderApp(marta, { path: `/chats/${dani.id}` });
  await fillField('Message', 'See you at 7');

  await press('Send');

  const { frame, delayMs } = await server.waitForSecondDeviceMessage();
  expect(frame.message.text).toBe('See you at 7');
  expect(delayMs).toBeLessThan(DELIVERY_TIMEOUT_MS);
  expect((await server.callApi(dani, 'GET', '/chats')).unreadCount).toBe(1);
});

test('a message from the other device appears in the open thread within 2 seconds', async () => {
  const [marta, dani] = await server.createChatMembers();
  await server.sendChatMessage(dani, marta, 'Hello');
  await renderApp(marta, { path: `/chats/${dani.id}` });
  await screen.findByText('Hello');
  await server.sendChatMessage(dani, marta, 'Are you there?');
  await screen.findByText('Are you there?');

  await server.sendChatMessage(dani, marta, 'See you at 7');

  expect(await screen.findByText('See you at 7', {}, { timeout: DELIVERY_TIMEOUT_MS })).toBeOnTheScreen();
});

test('a message from the other device shows an unread badge until its thread is opened', async () => {
  const [marta, dani] = await server.createChatMembers();
  await renderApp(marta, { path: '/chats' });
  await screen.findByText('No messages');

  await server.sendChatMessage(dani, marta, 'See you at 7');
  await press('Dani Kovac, 1 unread, See you at 7');

  expect(await screen.findByLabelText('Dani Kovac, See you at 7', { includeHiddenElements: true })).toBeOnTheScreen();
});
