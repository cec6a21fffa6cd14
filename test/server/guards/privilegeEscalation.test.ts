import { expect, test } from 'vitest';
import { createUnlinkedMember, issueMemberCode } from '../../factories/activation.ts';
import { createPost } from '../../factories/community.ts';
import { editMemberAtDesk, setMemberSuspension } from '../../factories/desk.ts';
import { callApi } from '../../factories/api.ts';
import { createMember, createOwner, createStaff, createTrainer } from '../../factories/users.ts';

// Refusals that depend on the request's target or body, on routes that admit the caller.

const FORBIDDEN = { status: 403, code: 'forbidden' };

test('staff cannot edit the owner', async () => {
  const edit = editMemberAtDesk(await createStaff(), await createOwner(), { email: 'staff@example.com' });

  await expect(edit).rejects.toMatchObject({ status: 403 });
});

test('staff cannot suspend the owner', async () => {
  await expect(setMemberSuspension(await createStaff(), await createOwner(), true)).rejects.toMatchObject({
    status: 403,
  });
});

test('the owner cannot suspend themself by their id in upper case', async () => {
  const owner = await createOwner();

  await expect(setMemberSuspension(owner, { id: owner.id.toUpperCase() }, true)).rejects.toMatchObject({ status: 403 });
});

test("staff cannot issue an activation code for an owner's unlinked record", async () => {
  const ownerRecord = await createUnlinkedMember({ role: 'owner' });

  await expect(issueMemberCode(await createStaff(), ownerRecord)).rejects.toMatchObject(FORBIDDEN);
});

test('a trainer cannot post news', async () => {
  await expect(createPost(await createTrainer(), { isNews: true })).rejects.toMatchObject(FORBIDDEN);
});

test('a member cannot set their role through their profile', async () => {
  const member = await createMember();
  const { firstName, lastName, phone, birthDate, email } = member;

  const user = await callApi(member, 'PUT', '/me/profile', {
    firstName,
    lastName,
    phone,
    birthDate,
    email,
    role: 'owner',
  });

  expect(user.role).toBe('member');
});
