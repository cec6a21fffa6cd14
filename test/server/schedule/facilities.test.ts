import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { createRoom, createSession, getSession } from '../../factories/bookings.ts';
import { setTime } from '../../factories/gym.ts';
import { downloadImage, uploadImage } from '../../factories/media.ts';
import { createMember, createOwner } from '../../factories/users.ts';

function saveRoom(owner, id, overrides = {}) {
  return callApi(owner, 'PUT', `/rooms/${id}`, {
    name: 'Studio 1',
    defaultCapacity: 20,
    isArchived: false,
    ...overrides,
  });
}

function saveClassType(owner, id, overrides = {}) {
  return callApi(owner, 'PUT', `/class-types/${id}`, {
    name: 'Yoga',
    description: '',
    artworkName: 'class-yoga',
    imageId: null,
    isArchived: false,
    ...overrides,
  });
}

test('creates one room when the request is repeated', async () => {
  const owner = await createOwner();
  const id = randomUUID();

  await saveRoom(owner, id);
  const { rooms } = await saveRoom(owner, id);

  expect(rooms).toEqual([{ id, name: 'Studio 1', defaultCapacity: 20, isArchived: false }]);
});

test('refuses a name that another room has, in any letter case', async () => {
  await createRoom({ name: 'Studio 1' });

  await expect(saveRoom(await createOwner(), randomUUID(), { name: 'STUDIO 1' })).rejects.toMatchObject({
    code: 'facility_name_taken',
  });
});

test('refuses to archive a room with a class to come', async () => {
  const session = await createSession();

  await expect(saveRoom(await createOwner(), session.roomId, { isArchived: true })).rejects.toMatchObject({
    code: 'facility_in_use',
  });
});

test('no longer offers an archived room', async () => {
  const owner = await createOwner();

  await saveRoom(owner, (await createRoom()).id, { isArchived: true });

  expect((await callApi(owner, 'GET', '/schedule/options')).rooms).toEqual([]);
});

test('keeps an archived class type on its past sessions', async () => {
  const session = await createSession();
  setTime('2027-01-12T10:00:00+01:00');

  await saveClassType(await createOwner(), session.classTypeId, { isArchived: true });

  expect((await getSession(await createMember(), session)).classType.name).toBe('Yoga');
});

test("shows a class type's photo to members", async () => {
  const owner = await createOwner();
  const imageId = await uploadImage(owner);

  await saveClassType(owner, randomUUID(), { imageId });

  expect((await downloadImage(await createMember(), imageId)).status).toBe(200);
});
