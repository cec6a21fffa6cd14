import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { getChatTexts, sendChatMessage, sendInboxMessage } from '../../factories/chat.ts';
import { getNotifications } from '../../factories/gym.ts';
import { connectDevice } from '../../factories/live.ts';
import { createMember, createOwner, createStaff } from '../../factories/users.ts';

async function getUnansweredIds(staff) {
  return (await callApi(staff, 'GET', '/inbox?filter=unanswered')).items.map((item) => item.id);
}

test('a message to reception notifies all staff with the inbox thread', async () => {
  const [member, staff, owner] = [await createMember(), await createStaff(), await createOwner()];

  await sendChatMessage(member, 'reception', 'Hello');

  for (const user of [staff, owner]) {
    expect(await getNotifications(user)).toMatchObject([{ title: 'Marta Vidal', path: `/desk/chats/${member.id}` }]);
  }
});

test("a message to reception reaches a staff device with the member's address", async () => {
  const member = await createMember();
  const device = await connectDevice(await createStaff());

  await sendChatMessage(member, 'reception', 'Hello');

  expect((await device.waitForFrame('message')).address).toEqual({ mailbox: 'inbox', peerId: member.id });
});

test('staff share one unread state', async () => {
  const [member, staff, owner] = [await createMember(), await createStaff(), await createOwner()];
  await sendChatMessage(member, 'reception', 'Hello');
  expect((await callApi(owner, 'GET', '/inbox')).unreadCount).toBe(1);

  await callApi(staff, 'POST', `/inbox/${member.id}/read`, { sequenceNumber: 1 });

  expect((await callApi(owner, 'GET', '/inbox')).unreadCount).toBe(0);
});

test('staff can write first to a private member, who sees it from reception', async () => {
  const member = await createMember({ isProfilePublic: false });

  await sendInboxMessage(await createStaff(), member, 'Your towel is here');

  expect((await callApi(member, 'GET', '/chats/reception')).messages).toMatchObject([
    { text: 'Your towel is here', staffName: 'Carla', isOutgoing: false },
  ]);
  expect(await getNotifications(member)).toMatchObject([{ title: 'Gym reception', path: '/chats/reception' }]);
});

test('a conversation needs a reply until staff answer it', async () => {
  const [member, staff] = [await createMember(), await createStaff()];
  await sendChatMessage(member, 'reception', 'Hello');
  expect(await getUnansweredIds(staff)).toEqual([member.id]);

  await sendInboxMessage(staff, member, 'Hi');

  expect(await getUnansweredIds(staff)).toEqual([]);
});

test('staff can mark a conversation as answered without replying', async () => {
  const [member, staff] = [await createMember(), await createStaff()];
  await sendChatMessage(member, 'reception', 'Thanks');

  await callApi(staff, 'POST', `/inbox/${member.id}/answered`);

  expect(await getUnansweredIds(staff)).toEqual([]);
  expect(await getChatTexts(member, 'reception')).toEqual(['Thanks']);
});

test('a question that the member deletes needs no reply', async () => {
  const [member, staff] = [await createMember(), await createStaff()];
  const message = await sendChatMessage(member, 'reception', 'Hello');

  await callApi(member, 'DELETE', `/messages/${message.id}`);

  expect(await getUnansweredIds(staff)).toEqual([]);
});
