import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { createChatMembers, getChatTexts, getChatUrl, sendChatMessage } from '../../factories/chat.ts';
import { getNotifications } from '../../factories/gym.ts';
import { connectDevice } from '../../factories/live.ts';
import { downloadImage, uploadImage } from '../../factories/media.ts';
import { createMember } from '../../factories/users.ts';

async function sendNumberedMessages(sender, peer, messageCount) {
  for (let number = 1; number <= messageCount; number += 1) {
    await sendChatMessage(sender, peer, String(number));
  }
}

function getSequenceNumbers(page) {
  return page.messages.map((message) => message.sequenceNumber);
}

test("a message reaches the recipient's and the sender's devices, each from its own side", async () => {
  const [marta, dani] = await createChatMembers();
  const [martaDevice, daniDevice] = [await connectDevice(marta), await connectDevice(dani)];

  await sendChatMessage(marta, dani, 'Hello');

  expect(await daniDevice.waitForFrame('message')).toMatchObject({
    address: { mailbox: 'chats', peerId: marta.id },
    message: { text: 'Hello', isOutgoing: false },
  });
  expect(await martaDevice.waitForFrame('message')).toMatchObject({
    address: { mailbox: 'chats', peerId: dani.id },
    message: { text: 'Hello', isOutgoing: true },
  });
});

test('a message sent three times at once is stored once', async () => {
  const [marta, dani] = await createChatMembers();
  const id = randomUUID();

  await Promise.all([1, 2, 3].map(() => sendChatMessage(marta, dani, 'Hello', { id })));

  expect(await getChatTexts(dani, marta)).toEqual(['Hello']);
});

test('simultaneous first messages from both sides share one conversation', async () => {
  const [marta, dani] = await createChatMembers();

  await Promise.all([sendChatMessage(marta, dani, 'Hi'), sendChatMessage(dani, marta, 'Hey')]);

  expect(getSequenceNumbers(await callApi(marta, 'GET', getChatUrl(dani)))).toEqual([1, 2]);
});

test('accepts 2,000 emoji, which the counter shows as 2,000 characters', async () => {
  const message = await sendChatMessage(await createMember(), 'reception', '💪'.repeat(2000));

  expect(message.text).toBe('💪'.repeat(2000));
});

test.each([
  ['is blank', '  '],
  ['has 2,001 characters', 'a'.repeat(2001)],
])('refuses a text that %s', async (_description, text) => {
  await expect(sendChatMessage(await createMember(), 'reception', text)).rejects.toMatchObject({
    status: 400,
    details: { field: 'text' },
  });
});

test('history is paged backwards from the latest message', async () => {
  const [marta, dani] = await createChatMembers();
  await sendNumberedMessages(marta, dani, 32);

  const latestPage = await callApi(dani, 'GET', getChatUrl(marta));
  const olderPage = await callApi(dani, 'GET', `${getChatUrl(marta)}?before=${latestPage.fromSequenceNumber}`);

  expect(getSequenceNumbers(latestPage)).toEqual(Array.from({ length: 30 }, (_, index) => index + 3));
  expect(getSequenceNumbers(olderPage)).toEqual([1, 2]);
});

test('catching up returns the messages after a sequence number although their times tie', async () => {
  const [marta, dani] = await createChatMembers();
  await sendNumberedMessages(marta, dani, 4);

  expect(getSequenceNumbers(await callApi(dani, 'GET', `${getChatUrl(marta)}?after=2`))).toEqual([3, 4]);
});

test.each(['after=-1', 'after=2147483648', 'before=abc', 'after=1&before=5'])('refuses the query %s', async (query) => {
  expect((await sendRequest(await createMember(), 'GET', `/chats/reception?${query}`)).status).toBe(400);
});

test('reception is listed first, then direct chats by their latest message', async () => {
  const [marta, dani] = await createChatMembers();
  const hugo = await createMember();
  await sendChatMessage(marta, dani, 'First');
  await sendChatMessage(marta, hugo, 'Second');
  await sendChatMessage(dani, marta, 'Third');

  const { items } = await callApi(marta, 'GET', '/chats');

  expect(items.map((item) => [item.id, item.lastMessage?.text, item.unreadCount])).toEqual([
    ['reception', undefined, 0],
    [dani.id, 'Third', 1],
    [hugo.id, 'Second', 0],
  ]);
});

test('the second page of chats continues after the first', async () => {
  const marta = await createMember({ creditCount: 1 });
  const peerIds = [];
  for (let index = 0; index < 32; index += 1) {
    peerIds.push((await createMember()).id);
    await sendChatMessage(marta, peerIds.at(-1), 'Hello');
  }

  const { nextCursor } = await callApi(marta, 'GET', '/chats');
  const secondPage = await callApi(marta, 'GET', `/chats?cursor=${nextCursor}`);

  expect(secondPage.items.map((item) => item.id)).toEqual([peerIds[1], peerIds[0]]);
});

test('reading up to a message leaves later ones unread', async () => {
  const [marta, dani] = await createChatMembers();
  await sendNumberedMessages(marta, dani, 3);

  await callApi(dani, 'POST', `${getChatUrl(marta)}/read`, { sequenceNumber: 2 });

  expect((await callApi(dani, 'GET', '/chats')).unreadCount).toBe(1);
  expect((await callApi(marta, 'GET', getChatUrl(dani))).peerReadSequenceNumber).toBe(2);
});

test("the recipient has one notification per chat, with the latest message and the thread's path", async () => {
  const [marta, dani] = await createChatMembers();

  await sendNumberedMessages(marta, dani, 2);

  expect(await getNotifications(dani)).toMatchObject([
    { workflow: 'new-message', title: 'Marta Vidal', body: '2', path: `/chats/${marta.id}` },
  ]);
});

test('reading a chat withdraws its notification', async () => {
  const [marta, dani] = await createChatMembers();
  await sendChatMessage(marta, dani, 'Hello');

  await callApi(dani, 'POST', `${getChatUrl(marta)}/read`, { sequenceNumber: 1 });

  expect(await getNotifications(dani)).toEqual([]);
});

test('a deleted message leaves no text, photo, badge or notification with the recipient', async () => {
  const [marta, dani] = await createChatMembers();
  const message = await sendChatMessage(marta, dani, 'Oops', { imageId: await uploadImage(marta) });

  await callApi(marta, 'DELETE', `/messages/${message.id}`);

  expect(await callApi(dani, 'GET', getChatUrl(marta))).toMatchObject({ messages: [], deletedSequenceNumbers: [1] });
  expect((await downloadImage(dani, message.imageId)).status).toBe(404);
  expect((await callApi(dani, 'GET', '/chats')).unreadCount).toBe(0);
  expect(await getNotifications(dani)).toEqual([]);
});

test('resending a deleted message does not restore it', async () => {
  const [marta, dani] = await createChatMembers();
  const { id } = await sendChatMessage(marta, dani, 'Oops');
  await callApi(marta, 'DELETE', `/messages/${id}`);

  await sendChatMessage(marta, dani, 'Oops', { id });

  expect(await getChatTexts(dani, marta)).toEqual([]);
});
