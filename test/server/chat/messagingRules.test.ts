import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { createChatMembers, getChatTexts, getChatUrl, sendChatMessage } from '../../factories/chat.ts';
import { blockMember, followMember } from '../../factories/community.ts';
import { createMember, updateUser } from '../../factories/users.ts';
import { clock } from '../../testServer.ts';

test('a one-way follow is not enough to message a private profile', async () => {
  const [marta, dani] = await createChatMembers();
  await updateUser(dani, { isProfilePublic: false });
  await followMember(marta, dani);

  await expect(sendChatMessage(marta, dani, 'Hello')).rejects.toMatchObject({ code: 'chat_mutual_follow_required' });
});

test('a mutual follow can message a private profile', async () => {
  const [marta, dani] = await createChatMembers();
  await updateUser(dani, { isProfilePublic: false });
  await followMember(marta, dani);
  await followMember(dani, marta);

  await sendChatMessage(marta, dani, 'Hello');

  expect(await getChatTexts(dani, marta)).toEqual(['Hello']);
});

test('a block stops messages in both directions', async () => {
  const [marta, dani] = await createChatMembers();
  await sendChatMessage(marta, dani, 'Hello');

  await blockMember(dani, marta);

  await expect(sendChatMessage(marta, dani, 'Hello?')).rejects.toMatchObject({ code: 'chat_blocked' });
  await expect(sendChatMessage(dani, marta, 'Bye')).rejects.toMatchObject({ code: 'chat_blocked' });
});

test('someone who never had a plan cannot start a direct chat', async () => {
  const [visitor, member] = [await createMember(), await createMember()];

  await expect(sendChatMessage(visitor, member, 'Hello')).rejects.toMatchObject({ code: 'community_access_required' });
});

test('someone who never had a plan can reply', async () => {
  const [visitor, member] = [await createMember(), await createMember({ creditCount: 1 })];
  await sendChatMessage(member, visitor, 'Welcome');

  await sendChatMessage(visitor, member, 'Thanks');

  expect(await getChatTexts(member, visitor)).toEqual(['Welcome', 'Thanks']);
});

test('a member whose posting is suspended can write only to reception', async () => {
  const [marta, dani] = await createChatMembers();
  await updateUser(marta, { postingSuspendedAt: clock.now() });

  await expect(sendChatMessage(marta, dani, 'Hello')).rejects.toMatchObject({ code: 'posting_suspended' });
  await expect(sendChatMessage(marta, 'reception', 'Why?')).resolves.toMatchObject({ text: 'Why?' });
});

test('a refused first message creates no conversation', async () => {
  const [visitor, member] = [await createMember(), await createMember()];

  await expect(sendChatMessage(visitor, member, 'Hello')).rejects.toMatchObject({ status: 403 });

  expect((await callApi(member, 'GET', '/chats')).items.map((item) => item.id)).toEqual(['reception']);
});

test('the thread with a deleted account says why it takes no messages', async () => {
  const [marta, dani] = await createChatMembers();
  await updateUser(dani, { deletedAt: clock.now() });

  expect((await callApi(marta, 'GET', getChatUrl(dani))).restriction).toBe('chat_former_member');
});

test('a member cannot message themself or an unknown id', async () => {
  const [marta] = await createChatMembers();

  for (const peerId of [marta.id, marta.id.toUpperCase(), randomUUID()]) {
    await expect(sendChatMessage(marta, peerId, 'Hello')).rejects.toMatchObject({ status: 404 });
  }
});
