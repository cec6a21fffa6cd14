import { randomUUID } from 'node:crypto';
import { SIMULATED_READER_KEY } from '@gym/dev/simulatedReader.ts';
import { generateSecret, hashSecret } from '@gym/server/secrets';
import { clock, database, server } from '../testServer.ts';
import { callApi } from './api.ts';

export async function createReader({ key = generateSecret(), ...columns } = {}) {
  const reader = await database
    .insertInto('readers')
    .values({ name: 'Main entrance', keyHash: hashSecret(key), createdAt: clock.now(), ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...reader, key };
}

/** Registers the reader behind the app's fake Bluetooth client. */
export function registerSimulatedReader() {
  return createReader({ key: SIMULATED_READER_KEY });
}

export function addReaderAsOwner(owner, overrides = {}) {
  return callApi(owner, 'POST', '/readers', { id: randomUUID(), name: 'Main entrance', ...overrides });
}

export async function issueDoorToken(user) {
  return (await callApi(user, 'POST', '/door/tokens')).token;
}

/** Resolves to `{ status, body }` for any status. */
export async function sendReaderRequest(reader, url, body = undefined) {
  const response = await server.inject({
    method: 'POST',
    url,
    headers: { authorization: `Bearer ${reader.key}` },
    body,
  });
  return { status: response.statusCode, body: response.body ? response.json() : undefined };
}

/** Resolves to the reply that the reader passes on to the phone. */
export async function validateDoorToken(reader, token) {
  return (await sendReaderRequest(reader, '/door/validations', { token })).body;
}

/** Inserts a granted entry. */
export async function createDoorVisit(user, occurredAt, columns = {}) {
  await database
    .insertInto('accessEvents')
    .values({ userId: user.id, result: 'granted', occurredAt: new Date(occurredAt), ...columns })
    .execute();
}

/** Granted events first. */
export function getAccessEvents() {
  return database.selectFrom('accessEvents').selectAll().orderBy('result').orderBy('occurredAt').execute();
}

export function getDoorTokenRows() {
  return database.selectFrom('doorTokens').selectAll().execute();
}
