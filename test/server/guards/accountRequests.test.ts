import { expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { createPost } from '../../factories/community.ts';
import { createMember, createOwner } from '../../factories/users.ts';

// The owner answers the export and deletion requests of members who cannot use the app.

function requestDeletion(owner, user, { isPostTextErased = false } = {}) {
  return sendRequest(owner, 'POST', `/users/${user.id}/deletion`, { isPostTextErased });
}

test("the owner's export of a member equals the member's own", async () => {
  const member = await createMember({ firstName: 'Zuriñe', creditCount: 3, membership: {} });
  await createPost(member);

  const accountExport = await callApi(await createOwner(), 'GET', `/users/${member.id}/export`);

  expect(JSON.stringify(accountExport)).toContain('Zuriñe');
  expect(accountExport).toEqual(await callApi(member, 'GET', '/me/export'));
});

test('the export of a deleted member is a 404', async () => {
  const [owner, member] = [await createOwner(), await createMember()];
  await requestDeletion(owner, member);

  expect((await sendRequest(owner, 'GET', `/users/${member.id}/export`)).status).toBe(404);
});

test('deletion signs out the member and not the owner', async () => {
  const [owner, member] = [await createOwner(), await createMember()];

  await requestDeletion(owner, member);

  expect((await sendRequest(member, 'GET', '/me')).status).toBe(401);
  expect((await sendRequest(owner, 'GET', '/me')).status).toBe(200);
});

test('deletion keeps the posts of the member under "Former member"', async () => {
  const [owner, member] = [await createOwner(), await createMember()];
  const post = await createPost(member);

  await requestDeletion(owner, member);

  expect(await callApi(owner, 'GET', `/posts/${post.id}`)).toMatchObject({
    authorName: 'Former member',
    text: post.text,
  });
});

test('deletion erases the posts of the member on request', async () => {
  const [owner, member] = [await createOwner(), await createMember()];
  const post = await createPost(member);

  await requestDeletion(owner, member, { isPostTextErased: true });

  expect((await sendRequest(owner, 'GET', `/posts/${post.id}`)).status).toBe(404);
});

test('the last owner cannot delete themself by id', async () => {
  const owner = await createOwner();

  expect((await requestDeletion(owner, owner)).body.code).toBe('last_owner_undeletable');
});
