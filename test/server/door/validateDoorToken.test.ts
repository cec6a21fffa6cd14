import { expect, test } from 'vitest';
import {
  createReader,
  getAccessEvents,
  issueDoorToken,
  sendReaderRequest,
  validateDoorToken,
} from '../../factories/door.ts';
import { getAccessToken } from '../../factories/api.ts';
import { setTime } from '../../factories/gym.ts';
import { createMember, createOwner, updateUser } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

async function issueMemberToken() {
  return issueDoorToken(await createMember({ membership: {} }));
}

test('logs a granted entry with its member and reader', async () => {
  const member = await createMember({ membership: {} });
  const reader = await createReader();

  await validateDoorToken(reader, await issueDoorToken(member));

  expect(await getAccessEvents()).toMatchObject([{ userId: member.id, readerId: reader.id, result: 'granted' }]);
});

test('grants a token just under 30 s old', async () => {
  const token = await issueMemberToken();
  setTime('2027-01-11T10:00:29.999+01:00');

  expect(await validateDoorToken(await createReader(), token)).toEqual({ r: 'granted' });
});

test('denies a token exactly 30 s old', async () => {
  const token = await issueMemberToken();
  setTime('2027-01-11T10:00:30+01:00');

  expect(await validateDoorToken(await createReader(), token)).toEqual({ r: 'denied', why: 'expired' });
});

test('grants one of several readers that present one token at once', async () => {
  const token = await issueMemberToken();
  const readers = await Promise.all(Array.from({ length: 6 }, () => createReader()));

  const replies = await Promise.all(readers.map((reader) => validateDoorToken(reader, token)));

  expect(replies.map((reply) => reply.why ?? reply.r).sort()).toEqual(['granted', ...Array(5).fill('token_used')]);
});

test('logs an unknown token without a user', async () => {
  await validateDoorToken(await createReader(), '0'.repeat(32));

  expect(await getAccessEvents()).toMatchObject([{ userId: null, denialReason: 'token_invalid' }]);
});

test('denies a membership that ends between issue and validation', async () => {
  const openingHours = [1, 2].map((weekday) => ({ weekday, opensAt: '00:00', closesAt: '24:00' }));
  await database
    .updateTable('gymSettings')
    .set({ openingHours: JSON.stringify(openingHours) })
    .execute();
  setTime('2027-01-11T23:59:50+01:00');
  const token = await issueDoorToken(await createMember({ membership: { endsOn: '2027-01-11' } }));
  setTime('2027-01-12T00:00:05+01:00');

  expect(await validateDoorToken(await createReader(), token)).toEqual({ r: 'denied', why: 'membership_inactive' });
});

test('denies a member who is suspended between issue and validation', async () => {
  const member = await createMember({ membership: {} });
  const token = await issueDoorToken(member);
  await updateUser(member, { suspendedAt: clock.now() });

  expect(await validateDoorToken(await createReader(), token)).toEqual({ r: 'denied', why: 'membership_inactive' });
});

test('denies a member when the gym closes between issue and validation', async () => {
  setTime('2027-01-11T22:59:50+01:00');
  const token = await issueMemberToken();
  setTime('2027-01-11T23:00:05+01:00');

  expect(await validateDoorToken(await createReader(), token)).toEqual({ r: 'denied', why: 'gym_closed' });
});

test("refuses a user's access token as a reader key", async () => {
  const key = await getAccessToken(await createOwner());

  const response = await sendReaderRequest({ key }, '/door/validations', { token: await issueMemberToken() });

  expect(response.status).toBe(401);
});
