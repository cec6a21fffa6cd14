import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { createChatMembers, getChatTexts, sendChatMessage } from '../../factories/chat.ts';
import { getModerationCases } from '../../factories/community.ts';
import { connectDevice } from '../../factories/live.ts';
import { downloadImage, uploadImage } from '../../factories/media.ts';
import { createMember, createOwner, createStaff, createTrainer } from '../../factories/users.ts';

let marta;
let dani;
let message;

beforeEach(async () => {
  [marta, dani] = await createChatMembers();
  message = await sendChatMessage(marta, dani, 'Between us', { imageId: await uploadImage(marta) });
});

describe.each([
  ['another member', () => createMember({ creditCount: 1 })],
  ['the owner', createOwner],
])('%s', (_description, createOutsider) => {
  test("sees nothing of a direct chat under either participant's id, or in their list", async () => {
    const outsider = await createOutsider();

    expect(await getChatTexts(outsider, marta)).toEqual([]);
    expect(await getChatTexts(outsider, dani)).toEqual([]);
    expect((await callApi(outsider, 'GET', '/chats')).items).toMatchObject([{ id: 'reception', lastMessage: null }]);
  });

  test('cannot download its photo', async () => {
    expect((await downloadImage(await createOutsider(), message.imageId)).status).toBe(404);
  });

  test('cannot read a message by resending its id', async () => {
    await expect(sendChatMessage(await createOutsider(), dani, 'Hello', { id: message.id })).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });

  test('cannot delete or report its message', async () => {
    const outsider = await createOutsider();

    expect((await sendRequest(outsider, 'DELETE', `/messages/${message.id}`)).status).toBe(404);
    expect((await sendRequest(outsider, 'POST', `/messages/${message.id}/reports`, { reason: 'spam' })).status).toBe(
      404,
    );
  });

  test('receives none of its messages on their socket', async () => {
    const outsider = await createOutsider();
    const device = await connectDevice(outsider);

    await sendChatMessage(dani, marta, 'Still between us');
    await sendChatMessage(marta, outsider, 'For you');

    expect((await device.waitForFrame('message')).message.text).toBe('For you');
  });
});

test('the inbox holds no direct chat', async () => {
  const staff = await createStaff();

  expect((await callApi(staff, 'GET', '/inbox')).items).toEqual([]);
  expect((await callApi(staff, 'GET', `/inbox/${marta.id}`)).messages).toEqual([]);
});

test('a trainer cannot use the inbox', async () => {
  const trainer = await createTrainer();
  const body = { id: randomUUID(), text: 'Hello', imageId: null };

  expect((await sendRequest(trainer, 'GET', '/inbox')).status).toBe(403);
  expect((await sendRequest(trainer, 'GET', `/inbox/${marta.id}`)).status).toBe(403);
  expect((await sendRequest(trainer, 'POST', `/inbox/${marta.id}/messages`, body)).status).toBe(403);
});

test("a trainer's socket receives no message to reception", async () => {
  const trainer = await createTrainer();
  const device = await connectDevice(trainer);

  await sendChatMessage(marta, 'reception', 'For the desk');
  await sendChatMessage(marta, trainer, 'For you');

  expect((await device.waitForFrame('message')).message.text).toBe('For you');
});

test('the recipient downloads the photo', async () => {
  expect((await downloadImage(dani, message.imageId)).status).toBe(200);
});

test('the recipient cannot delete the message', async () => {
  expect((await sendRequest(dani, 'DELETE', `/messages/${message.id}`)).status).toBe(404);
});

test('a report shows staff that message and no other', async () => {
  await sendChatMessage(marta, dani, 'Not reported');

  await callApi(dani, 'POST', `/messages/${message.id}/reports`, { reason: 'harassment' });

  expect(await getModerationCases(await createStaff())).toMatchObject([
    { targetKind: 'message', text: 'Between us', imageIds: [message.imageId] },
  ]);
});
