import { randomUUID } from 'node:crypto';
import { recordManualCheckIn } from '@gym/server/features/door/accessEvents';
import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { addReaderAsOwner, getAccessEvents, sendReaderRequest } from '../../factories/door.ts';
import { setTime } from '../../factories/gym.ts';
import { createMember, createOwner, createStaff } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

function sendHeartbeat(reader) {
  return sendReaderRequest(reader, '/door/heartbeats');
}

test('lists a new reader without its key', async () => {
  const owner = await createOwner();

  const { id } = await addReaderAsOwner(owner);

  expect(await callApi(owner, 'GET', '/readers')).toEqual([
    { id, name: 'Main entrance', status: 'neverConnected', lastContactAt: null },
  ]);
});

test('records a heartbeat as the last contact', async () => {
  const owner = await createOwner();

  await sendHeartbeat(await addReaderAsOwner(owner));

  expect(await callApi(owner, 'GET', '/readers')).toMatchObject([
    { status: 'online', lastContactAt: '2027-01-11T10:00:00+01:00' },
  ]);
});

test('lists a reader as offline after three missed heartbeats', async () => {
  const owner = await createOwner();
  await sendHeartbeat(await addReaderAsOwner(owner));

  setTime('2027-01-11T10:03:00+01:00');

  expect(await callApi(owner, 'GET', '/readers')).toMatchObject([{ status: 'offline' }]);
});

test('refuses the key of a revoked reader', async () => {
  const owner = await createOwner();
  const reader = await addReaderAsOwner(owner);

  await callApi(owner, 'POST', `/readers/${reader.id}/revocation`);

  expect((await sendHeartbeat(reader)).status).toBe(401);
});

test('answers a retried request with a key that replaces the first', async () => {
  const owner = await createOwner();
  const firstResponse = await addReaderAsOwner(owner);

  const secondResponse = await addReaderAsOwner(owner, { id: firstResponse.id });

  expect((await sendHeartbeat(firstResponse)).status).toBe(401);
  expect((await sendHeartbeat(secondResponse)).status).toBe(204);
});

test('keeps the key of a reader that has connected when the request is repeated', async () => {
  const owner = await createOwner();
  const reader = await addReaderAsOwner(owner);
  await sendHeartbeat(reader);

  await expect(addReaderAsOwner(owner, { id: reader.id })).rejects.toMatchObject({ code: 'id_conflict' });
});

test('refuses to let staff add a reader', async () => {
  await expect(addReaderAsOwner(await createStaff())).rejects.toMatchObject({ code: 'forbidden' });
});

test('records a repeated manual check-in once', async () => {
  const checkIn = { id: randomUUID(), userId: (await createMember()).id, occurredAt: clock.now() };

  await recordManualCheckIn(database, checkIn);
  await recordManualCheckIn(database, checkIn);

  expect(await getAccessEvents()).toMatchObject([{ result: 'granted', isManual: true, readerId: null }]);
});
