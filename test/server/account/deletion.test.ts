import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { bookSession, createSession, getBooking, joinWaitlist } from '../../factories/bookings.ts';
import { createChatMembers, getChatTexts, sendChatMessage } from '../../factories/chat.ts';
import { createCommunityMember, createPost } from '../../factories/community.ts';
import { runQueuedJobs } from '../../factories/gym.ts';
import { getDeviceTokens, getPushMessages } from '../../factories/push.ts';
import { buyAppointment, chooseSlot, createAppointmentSlot } from '../../factories/shop.ts';
import { createMember, createOwner, createStaff, createTrainer } from '../../factories/users.ts';
import { clock, database, dependencies } from '../../testServer.ts';

function requestDeletion(user, isPostTextErased = false) {
  return sendRequest(user, 'POST', '/me/deletion', { isPostTextErased });
}

test('signs out and revokes the device tokens', async () => {
  const member = await createMember();

  await requestDeletion(member);

  expect((await sendRequest(member, 'GET', '/me')).status).toBe(401);
  expect(await getDeviceTokens()).toEqual([]);
});

test('revokes the Apple grant', async () => {
  const member = await createMember();
  await database
    .insertInto('identities')
    .values({
      provider: 'apple',
      subject: 'subject',
      userId: member.id,
      providerRefreshToken: 'grant',
      createdAt: clock.now(),
    })
    .execute();
  const revokedGrants = [];
  dependencies.identityVerifiers = { apple: { revokeGrant: async (token) => revokedGrants.push(token) } };

  await requestDeletion(member);
  await runQueuedJobs();

  expect(revokedGrants).toEqual(['grant']);
});

test("gives a future booking's spot to the waitlist", async () => {
  const [member, waitingMember] = [await createMember({ creditCount: 1 }), await createMember({ creditCount: 1 })];
  const session = await createSession({ capacity: 1 });
  await bookSession(member, session);
  await joinWaitlist(waitingMember, session);

  await requestDeletion(member);
  await runQueuedJobs();

  expect(await getBooking(waitingMember, session)).toMatchObject({ status: 'booked' });
});

test("frees a future appointment's slot", async () => {
  const [member, otherMember] = [await createMember(), await createMember()];
  const slot = await createAppointmentSlot({ startsAt: addDays(clock.now(), 3) });
  await chooseSlot(member, await buyAppointment(member), slot);

  await requestDeletion(member);

  expect(await chooseSlot(otherMember, await buyAppointment(otherMember), slot)).toMatchObject({ status: 'scheduled' });
});

test('keeps a post under "Former member"', async () => {
  const [member, reader] = [await createCommunityMember(), await createCommunityMember()];
  const post = await createPost(member, { text: 'New record' });

  await requestDeletion(member);

  expect(await callApi(reader, 'GET', `/posts/${post.id}`)).toMatchObject({
    text: 'New record',
    author: { firstName: 'Former', lastName: 'member' },
  });
});

test('erases the posts on request', async () => {
  const member = await createCommunityMember();
  await createPost(member, { text: 'New record' });

  await requestDeletion(member, true);

  expect(await database.selectFrom('posts').select('text').execute()).toEqual([{ text: '' }]);
});

test("removes the member's messages from the other participant's view", async () => {
  const [member, friend] = await createChatMembers();
  await sendChatMessage(member, friend, 'Hello');
  await sendChatMessage(friend, member, 'Goodbye');

  await requestDeletion(member);

  expect(await getChatTexts(friend, member)).toEqual(['Goodbye']);
});

test("tells staff when a deleted trainer's classes need a substitute", async () => {
  const [trainer, staff] = [await createTrainer(), await createStaff()];
  await createSession({ trainerId: trainer.id });

  await requestDeletion(trainer);

  expect(await getPushMessages(staff)).toMatchObject([{ workflow: 'account-update', path: '/desk/timetable' }]);
});

test("removes a deleted trainer's future shifts", async () => {
  const trainer = await createTrainer();
  await database
    .insertInto('shifts')
    .values({ userId: trainer.id, plannedStartsAt: addHours(clock.now(), 2), plannedEndsAt: addHours(clock.now(), 4) })
    .execute();

  await requestDeletion(trainer);

  expect(await database.selectFrom('shifts').select('id').execute()).toEqual([]);
});

test('refuses to delete the last owner who can sign in', async () => {
  await createOwner({ onboardedAt: null });

  expect(await requestDeletion(await createOwner())).toMatchObject({
    status: 409,
    body: { code: 'last_owner_undeletable' },
  });
});

test('keeps one of two owners who delete their accounts at once', async () => {
  const owners = [await createOwner(), await createOwner()];

  const responses = await Promise.all(owners.map((owner) => requestDeletion(owner)));

  expect(responses.map((response) => response.status).toSorted()).toEqual([204, 409]);
});

test('a suspended member can export their data and then delete the account', async () => {
  const member = await createMember({ suspendedAt: clock.now() });

  expect((await sendRequest(member, 'GET', '/me/export')).status).toBe(200);
  expect((await requestDeletion(member)).status).toBe(204);
});

test("an owner's repeated deletion of a member is audited once", async () => {
  const [owner, member] = [await createOwner(), await createMember()];

  await callApi(owner, 'POST', `/users/${member.id}/deletion`, { isPostTextErased: true });
  await callApi(owner, 'POST', `/users/${member.id}/deletion`, { isPostTextErased: true });

  expect(await database.selectFrom('auditEntries').selectAll().execute()).toMatchObject([
    { actorId: owner.id, subjectUserId: member.id, summary: 'Deleted the account' },
  ]);
});

test("staff can neither export nor delete a member's account", async () => {
  const [staff, member] = [await createStaff(), await createMember()];

  expect((await sendRequest(staff, 'GET', `/users/${member.id}/export`)).status).toBe(403);
  expect((await sendRequest(staff, 'POST', `/users/${member.id}/deletion`, { isPostTextErased: true })).status).toBe(
    403,
  );
});
