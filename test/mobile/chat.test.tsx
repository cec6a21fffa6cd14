import { beforeAll, expect, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { measureListRowsAsSingleLines, waitUntilTouchable } from './support/messageList';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

beforeAll(measureListRowsAsSingleLines);

async function sendText(text) {
  await fillField('Message', text);
  await press('Send');
}

test('messages written offline survive a restart and are sent in order', async () => {
  const member = await server.createMember();
  const app = await renderApp(member, { path: '/chats/reception', controlValues: { Network: 'Offline' } });
  await sendText('First');
  await sendText('Second');
  await waitFor(() => expect(app.storageEntries.get('persist:root')).toContain('Second'));
  const restartedApp = await app.restart({ path: '/chats/reception', controlValues: { Network: 'Offline' } });
  expect(await screen.findAllByText('Sending…')).toHaveLength(2);

  await restartedApp.setControl('Network', 'Online');

  await screen.findByLabelText('Sent: Second');
  expect(await server.getChatTexts(member, 'reception')).toEqual(['First', 'Second']);
});

test('a photo whose upload failed can be sent again', async () => {
  const member = await server.createMember();
  const app = await renderApp(member, { path: '/chats/reception', controlValues: { Uploads: 'Fail' } });
  await press('Attach a photo');
  await press('Send');
  await waitUntilTouchable(await screen.findByText(/^Not sent/));
  await app.setControl('Uploads', 'Succeed');

  await press('Send again');

  expect(await screen.findByLabelText('Sent: Photo')).toBeOnTheScreen();
});

test('a message sent while the socket is down appears after it reconnects', async () => {
  const [marta, dani] = await server.createChatMembers();
  await renderApp(marta, { path: `/chats/${dani.id}` });
  await screen.findByText('No messages');
  await server.sendChatMessage(dani, marta, 'Before');
  await screen.findByText('Before');

  await server.terminateSockets();
  await server.sendChatMessage(dani, marta, 'During');

  expect(await screen.findByText('During')).toBeOnTheScreen();
});

test('the socket reconnects with a refreshed token after the access token has expired', async () => {
  const [marta, dani] = await server.createChatMembers();
  await server.sendChatMessage(dani, marta, 'Before');
  await renderApp(marta, { path: `/chats/${dani.id}` });
  await screen.findByText('Before');
  await server.setTime('2027-01-11T13:00:00+01:00');

  await server.terminateSockets();
  await server.sendChatMessage(dani, marta, 'Hours later');

  expect(await screen.findByText('Hours later')).toBeOnTheScreen();
});

test('the sender sees that a message was read', async () => {
  const [marta, dani] = await server.createChatMembers();
  await server.sendChatMessage(marta, dani, 'Hello');
  await renderApp(marta, { path: `/chats/${dani.id}` });
  await screen.findByText('10:00');

  await server.callApi(dani, 'POST', `/chats/${marta.id}/read`, { sequenceNumber: 1 });

  expect(await screen.findByText('10:00 · Read')).toBeOnTheScreen();
});

test('a member deletes their own message', async () => {
  const member = await server.createMember();
  await server.sendChatMessage(member, 'reception', 'Oops');
  await renderApp(member, { path: '/chats/reception' });
  const row = await screen.findByLabelText('Sent: Oops');
  await waitUntilTouchable(row);

  await userEvent.longPress(row, { duration: 700 });
  await press('Delete for everyone');

  expect(await screen.findByText('No messages')).toBeOnTheScreen();
});

test('the thread with a private profile explains why it has no composer', async () => {
  const [marta, dani] = await server.createChatMembers();
  await server.updateUser(dani, { isProfilePublic: false });

  await renderApp(marta, { path: `/chats/${dani.id}` });

  expect(await screen.findByText(/once you follow each other/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('staff answer a member from the inbox', async () => {
  const member = await server.createMember();
  await server.sendChatMessage(member, 'reception', 'Are you open?');
  await renderApp(await server.createStaff(), { path: '/desk/inbox' });
  await press('Marta Vidal, 1 unread, Are you open?');

  await sendText('Until 23:00');

  await screen.findByLabelText('Sent: Until 23:00');
  expect(await server.getChatTexts(member, 'reception')).toEqual(['Are you open?', 'Until 23:00']);
});

test('an open session offers the waitlist when another member takes its last spot', async () => {
  const [marta, dani] = await server.createChatMembers();
  const session = await server.createSession({ capacity: 1 });
  await renderApp(marta, { path: `/sessions/${session.id}` });
  await screen.findByRole('button', { name: 'Book' });

  await server.bookSession(dani, session);

  expect(await screen.findByRole('button', { name: 'Join waitlist' })).toBeOnTheScreen();
});
