import { expect, test } from 'vitest';
import { createUnlinkedMember, issueMemberCode, issueOwnCode, redeemCode } from '../../factories/activation.ts';
import { callApi } from '../../factories/api.ts';
import { bookSession, cancelBooking, createBooking, createSession, getBooking } from '../../factories/bookings.ts';
import { createChatMembers, getChatTexts, sendChatMessage } from '../../factories/chat.ts';
import { createCommunityMember, createPost, followMember, likePost } from '../../factories/community.ts';
import { createShift } from '../../factories/shifts.ts';
import {
  buyAppointment,
  buyPlans,
  chooseSlot,
  createAppointmentSlot,
  createClassPack,
  getMemberOrder,
} from '../../factories/shop.ts';
import {
  createMember,
  createOwner,
  createPlan,
  createStaff,
  createTrainer,
  getCreditBalance,
} from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

/** Links `member` to a new record with these options, and resolves to the linked user. */
async function mergeIntoRecord(member, overrides = {}) {
  return redeemCode(member, await issueMemberCode(await createStaff(), await createUnlinkedMember(overrides)));
}

async function mergeInto(source, target) {
  return redeemCode(source, await issueOwnCode(target));
}

test('keeps an order and adds its credits to the imported ones', async () => {
  const member = await createMember();
  const order = await buyPlans(member, [await createClassPack({ creditCount: 10 })]);

  await mergeIntoRecord(member, { creditCount: 3 });

  expect((await getMemberOrder(member, order)).id).toBe(order.id);
  expect(await getCreditBalance(member)).toBe(13);
});

test('adds the unused days of a bought membership after the imported one', async () => {
  const member = await createMember();
  await buyPlans(member, [await createPlan({ durationDays: 30 })]);

  const { membership } = await mergeIntoRecord(member, { membership: { endsOn: '2027-03-31' } });

  // 11 January to 10 February is 31 days.
  expect(membership.endsOn).toBe('2027-05-01');
});

test('keeps the dates of a bought membership when the imported one has lapsed', async () => {
  const member = await createMember({ membership: { startsOn: '2027-01-05', endsOn: '2027-02-04' } });

  const { membership } = await mergeIntoRecord(member, { membership: { endsOn: '2027-01-07' } });

  expect(membership).toMatchObject({ status: 'active', endsOn: '2027-02-04' });
});

test('keeps a booking, whose credit can still be refunded', async () => {
  const member = await createMember({ creditCount: 1 });
  const session = await createSession();
  await bookSession(member, session);
  await mergeIntoRecord(member);

  await cancelBooking(member, await getBooking(member, session));

  expect(await getCreditBalance(member)).toBe(1);
});

test('keeps the higher role', async () => {
  expect((await mergeIntoRecord(await createOwner())).role).toBe('owner');
});

test('does not repeat onboarding, and keeps the details entered there', async () => {
  const user = await mergeIntoRecord(await createMember({ firstName: 'Lucy' }), { memberNumber: '0042' });

  expect(user).toMatchObject({ isOnboarded: true, firstName: 'Lucy', memberNumber: '0042' });
});

test('refuses while both accounts are booked in one future class', async () => {
  const [source, target] = [await createMember(), await createMember()];
  const session = await createSession();
  await createBooking(source, session);
  await createBooking(target, session);

  await expect(mergeInto(source, target)).rejects.toMatchObject({
    code: 'activation_booking_conflict',
    details: { className: 'Yoga' },
  });
});

test('keeps one live booking of a past class that both accounts had booked', async () => {
  const [source, target] = [await createMember(), await createMember()];
  const session = await createSession({ startsAt: '2027-01-04T19:00:00+01:00' });
  await createBooking(source, session, { status: 'noShow' });
  await createBooking(target, session, { status: 'attended' });

  await mergeInto(source, target);

  expect((await getBooking(source, session)).status).toBe('attended');
});

test('keeps both appointments that were at the same time, one of them to schedule again', async () => {
  const members = [await createMember(), await createMember()];
  for (const member of members) {
    await chooseSlot(
      member,
      await buyAppointment(member),
      await createAppointmentSlot({ startsAt: '2027-01-14T10:00:00+01:00' }),
    );
  }

  const user = await mergeInto(...members);

  const appointments = await database
    .selectFrom('appointments')
    .select('status')
    .where('userId', '=', user.id)
    .orderBy('status')
    .execute();
  expect(appointments).toEqual([{ status: 'unscheduled' }, { status: 'scheduled' }]);
});

test('refuses while both accounts are clocked in', async () => {
  const [trainer, record] = [await createTrainer(), await createUnlinkedMember({ role: 'trainer' })];
  for (const employee of [trainer, record]) {
    await createShift(employee, { status: 'open', clockedInAt: clock.now() });
  }

  const request = redeemCode(trainer, await issueMemberCode(await createOwner(), record));

  await expect(request).rejects.toMatchObject({ code: 'activation_shift_conflict' });
});

test('refuses while the accounts provide overlapping appointments', async () => {
  const [trainer, record] = [await createTrainer(), await createUnlinkedMember({ role: 'trainer' })];
  for (const provider of [trainer, record]) {
    const member = await createMember();
    const slot = await createAppointmentSlot({ provider, startsAt: '2027-01-14T10:00:00+01:00' });
    await chooseSlot(member, await buyAppointment(member), slot);
  }

  const request = redeemCode(trainer, await issueMemberCode(await createOwner(), record));

  await expect(request).rejects.toMatchObject({ code: 'activation_appointment_conflict' });
});

test("joins both accounts' conversations with reception", async () => {
  const [source, target] = await createChatMembers();
  await sendChatMessage(target, 'reception', 'From the old phone');
  await sendChatMessage(source, 'reception', 'From the new phone');

  await mergeInto(source, target);

  expect(await getChatTexts(source, 'reception')).toEqual(['From the old phone', 'From the new phone']);
});

test('keeps a conversation with another member', async () => {
  const [source, peer] = await createChatMembers();
  await sendChatMessage(source, peer, 'Hello');

  const user = await mergeIntoRecord(source);

  expect(await getChatTexts(peer, user)).toEqual(['Hello']);
});

test('keeps one follow and one like where both accounts had the same, and no follow between them', async () => {
  const [source, target, author] = [
    await createCommunityMember(),
    await createCommunityMember(),
    await createCommunityMember(),
  ];
  const post = await createPost(author);
  await followMember(source, target);
  for (const member of [source, target]) {
    await followMember(member, author);
    await likePost(member, post);
  }

  await mergeInto(source, target);

  expect(await database.selectFrom('follows').select(['followerId', 'followeeId']).execute()).toEqual([
    { followerId: target.id, followeeId: author.id },
  ]);
  expect(await database.selectFrom('likes').select('userId').execute()).toEqual([{ userId: target.id }]);
});

test('keeps the device signed in, as the record', async () => {
  const member = await createMember();

  await mergeIntoRecord(member, { memberNumber: '0042' });

  expect((await callApi(member, 'GET', '/me')).memberNumber).toBe('0042');
});
