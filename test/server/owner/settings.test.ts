import { getGymSettings } from '@gym/server/features/gym/gymQueries';
import { expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { bookSession, createSession } from '../../factories/bookings.ts';
import { createMember, createOwner, createStaff } from '../../factories/users.ts';
import { database } from '../../testServer.ts';

const NEW_TERMS = { termsText: 'Wipe the bench.', privacyText: 'We keep your bookings.' };

test('exposes every column of gym_settings', async () => {
  const { isSingleton, termsVersion, ...editableSettings } = await getGymSettings(database);

  expect(await callApi(await createOwner(), 'GET', '/settings')).toEqual(editableSettings);
});

test('changes the given settings and keeps the others', async () => {
  const owner = await createOwner();
  const previousSettings = await callApi(owner, 'GET', '/settings');
  const update = { name: 'Northline', openingHours: [{ weekday: 1, opensAt: '07:00', closesAt: '24:00' }] };

  expect(await callApi(owner, 'PATCH', '/settings', update)).toEqual({ ...previousSettings, ...update });
});

test('applies a wider booking window at once', async () => {
  const session = await createSession({ startsAt: '2027-01-21T10:00:00+01:00' });

  await callApi(await createOwner(), 'PATCH', '/settings', { bookingWindowDays: 14 });

  expect((await bookSession(await createMember({ creditCount: 1 }), session)).status).toBe('booked');
});

test('audits only the values that changed', async () => {
  await callApi(await createOwner(), 'PATCH', '/settings', { bookingWindowDays: 14, minimumAge: 16 });

  expect(await database.selectFrom('auditEntries').select('summary').execute()).toEqual([
    { summary: 'Changed booking window days from 7 to 14' },
  ]);
});

test.each([
  ['timeZone', 'Europe/Atlantis'],
  ['latitude', 91],
  ['accessTokenSeconds', 0],
  ['minimumAppVersion', 'latest'],
  ['openingHours', [{ weekday: 1, opensAt: '22:00', closesAt: '07:00' }]],
])('refuses an invalid %s and names the field', async (field, value) => {
  const response = await sendRequest(await createOwner(), 'PATCH', '/settings', { [field]: value });

  expect(response).toMatchObject({ status: 400, body: { details: { field } } });
});

test('refuses a change by staff', async () => {
  expect((await sendRequest(await createStaff(), 'PATCH', '/settings', { name: 'Mine' })).status).toBe(403);
});

test('publishes edited terms as a new version and keeps the old one', async () => {
  await callApi(await createOwner(), 'PUT', '/settings/terms', NEW_TERMS);

  expect(await callApi(null, 'GET', '/gym/terms')).toEqual({ version: 2, ...NEW_TERMS });
  expect(await database.selectFrom('termsVersions').select('version').execute()).toHaveLength(2);
});

test('adds no version when the request is repeated', async () => {
  const owner = await createOwner();
  await callApi(owner, 'PUT', '/settings/terms', NEW_TERMS);

  expect((await callApi(owner, 'PUT', '/settings/terms', NEW_TERMS)).version).toBe(2);
});
