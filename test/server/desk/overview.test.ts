import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { createSession } from '../../factories/bookings.ts';
import { sendChatMessage } from '../../factories/chat.ts';
import { createCommunityMember, createPost, reportPostByNewMembers } from '../../factories/community.ts';
import { getDeskOverview } from '../../factories/desk.ts';
import { createDoorVisit } from '../../factories/door.ts';
import { buyPlans, createClassPack, createProduct } from '../../factories/shop.ts';
import { createMember, createStaff, createTrainer } from '../../factories/users.ts';
import { database } from '../../testServer.ts';

async function getPendingCounts() {
  return (await getDeskOverview(await createStaff())).pendingCounts;
}

test('counts visits by gym-local hour, beside those of a week ago', async () => {
  const member = await createMember();
  await createDoorVisit(member, '2027-01-11T07:00:00+01:00');
  await createDoorVisit(member, '2027-01-11T07:59:00+01:00');
  await createDoorVisit(member, '2027-01-10T07:30:00+01:00');
  await createDoorVisit(member, '2027-01-04T07:30:00+01:00');

  const { hourlyVisits } = await getDeskOverview(await createStaff());

  expect(hourlyVisits).toContainEqual({ hour: 7, visitCount: 2, lastWeekVisitCount: 1 });
});

test('covers the opening hours from 06:00 to 23:00', async () => {
  const { hourlyVisits } = await getDeskOverview(await createStaff());

  expect([hourlyVisits[0].hour, hourlyVisits.at(-1).hour]).toEqual([6, 22]);
});

test('includes a visit before opening time', async () => {
  await createDoorVisit(await createTrainer(), '2027-01-11T00:30:00+01:00');

  const { hourlyVisits } = await getDeskOverview(await createStaff());

  expect(hourlyVisits[0]).toMatchObject({ hour: 0, visitCount: 1 });
});

test("reports the fill of today's classes that are not cancelled", async () => {
  await createSession({ capacity: 10, bookedCount: 2 });
  await createSession({ startsAt: '2027-01-11T20:00:00+01:00', status: 'cancelled' });
  await createSession({ startsAt: '2027-01-12T00:00:00+01:00' });

  expect((await getDeskOverview(await createStaff())).sessions).toMatchObject([{ capacity: 10, bookedCount: 2 }]);
});

test('counts an unanswered conversation with reception', async () => {
  await sendChatMessage(await createMember(), 'reception', 'Are you open on Sunday?');

  expect((await getPendingCounts()).conversations).toBe(1);
});

test('counts an order with two waiting products as one pickup', async () => {
  await buyPlans(await createMember(), [await createProduct(), await createProduct({ name: 'Bottle' })]);

  expect((await getPendingCounts()).pickups).toBe(1);
});

test('counts an open withdrawal request', async () => {
  const member = await createMember();
  const order = await buyPlans(member, [await createClassPack()]);
  await callApi(member, 'POST', `/orders/${order.id}/withdrawal`, { reason: '' });

  expect((await getPendingCounts()).withdrawals).toBe(1);
});

test('counts a post with three reports as one moderation case', async () => {
  await reportPostByNewMembers(await createPost(await createCommunityMember()), 3);

  expect((await getPendingCounts()).moderationCases).toBe(1);
});

test('counts a missed shift', async () => {
  const trainer = await createTrainer();
  await database
    .insertInto('shifts')
    .values({
      userId: trainer.id,
      status: 'missed',
      plannedStartsAt: '2027-01-10T09:00:00+01:00',
      plannedEndsAt: '2027-01-10T14:00:00+01:00',
    })
    .execute();

  expect((await getPendingCounts()).shifts).toBe(1);
});
