import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createUnlinkedMember, getAuditEntriesAbout } from '../../factories/activation.ts';
import { callApi, sendRequest } from '../../factories/api.ts';
import { connectDevice } from '../../factories/live.ts';
import { createMember, createOwner, createStaff } from '../../factories/users.ts';
import { database } from '../../testServer.ts';

function changeRole(actor, user, role) {
  return sendRequest(actor, 'PUT', `/team/${user.id}`, { role });
}

test('lists a promoted member in the team', async () => {
  const owner = await createOwner();
  const member = await createMember();

  await changeRole(owner, member, 'trainer');

  expect((await callApi(owner, 'GET', '/team')).employees).toMatchObject([
    { id: owner.id },
    { id: member.id, role: 'trainer' },
  ]);
});

test('applies a demotion on the next request', async () => {
  const staff = await createStaff();

  await changeRole(await createOwner(), staff, 'member');

  expect((await sendRequest(staff, 'GET', '/desk/members?search=a')).status).toBe(403);
});

test("closes the user's sockets", async () => {
  const staff = await createStaff();
  const device = await connectDevice(staff);

  await changeRole(await createOwner(), staff, 'member');

  expect(await device.closeCode).toBeGreaterThanOrEqual(4000);
});

test('audits a change once when the request is repeated', async () => {
  const owner = await createOwner();
  const member = await createMember();

  await changeRole(owner, member, 'staff');
  await changeRole(owner, member, 'staff');

  expect(await getAuditEntriesAbout(member)).toMatchObject([
    { actorId: owner.id, summary: 'Changed the role from member to staff' },
  ]);
});

test('refuses to demote the last owner', async () => {
  const owner = await createOwner();

  expect((await changeRole(owner, owner, 'staff')).body.code).toBe('team_needs_owner');
});

test('does not count an owner record that nobody has activated', async () => {
  const owner = await createOwner();
  await createUnlinkedMember({ role: 'owner' });

  expect((await changeRole(owner, owner, 'staff')).body.code).toBe('team_needs_owner');
});

test('leaves one owner when two demote each other at once', async () => {
  const [first, second] = [await createOwner(), await createOwner()];

  await Promise.all([changeRole(first, second, 'staff'), changeRole(second, first, 'staff')]);

  expect(await database.selectFrom('users').select('id').where('role', '=', 'owner').execute()).toHaveLength(1);
});

test('refuses a change by staff', async () => {
  const staff = await createStaff();

  expect((await changeRole(staff, staff, 'owner')).status).toBe(403);
});

test('answers 404 for an unknown user', async () => {
  expect((await changeRole(await createOwner(), { id: randomUUID() }, 'staff')).status).toBe(404);
});
