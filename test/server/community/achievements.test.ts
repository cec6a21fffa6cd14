import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { createBooking, createSession } from '../../factories/bookings.ts';
import { createPost, getFeedPosts } from '../../factories/community.ts';
import { createMember } from '../../factories/users.ts';

// The clock stands at Monday 2027-01-11.
const FOUR_WEEK_STREAK = ['2026-12-15T10:00Z', '2026-12-22T10:00Z', '2026-12-29T10:00Z', '2027-01-05T10:00Z'];

async function createAttendee(startTimes, status = 'attended') {
  const member = await createMember();
  for (const startsAt of startTimes) {
    await createBooking(member, await createSession({ startsAt, status: 'done' }), { status });
  }
  return member;
}

function getFigures(member) {
  return callApi(member, 'GET', '/me/attendance');
}

async function getOffer(member) {
  return (await callApi(member, 'GET', '/me/achievement-offer')).offer;
}

test('keeps a streak while the current week has no class yet', async () => {
  expect(await getFigures(await createAttendee(FOUR_WEEK_STREAK))).toEqual({
    classCount: 4,
    weeklyStreak: 4,
    monthClassCount: 1,
  });
});

test('ends a streak at a week without a class', async () => {
  const member = await createAttendee(['2026-12-22T10:00Z', '2027-01-05T10:00Z', '2027-01-11T06:00Z']);

  expect(await getFigures(member)).toMatchObject({ weeklyStreak: 2 });
});

test("assigns a class to its week in the gym's time zone", async () => {
  // Sunday in UTC, and Monday 2027-01-04 at 00:30 in Madrid.
  expect(await getFigures(await createAttendee(['2027-01-03T23:30Z']))).toMatchObject({ weeklyStreak: 1 });
});

test('does not count a no-show', async () => {
  expect(await getFigures(await createAttendee(['2027-01-05T10:00Z'], 'noShow'))).toMatchObject({ classCount: 0 });
});

test('offers a reached milestone without posting it', async () => {
  const member = await createAttendee(FOUR_WEEK_STREAK);

  expect(await getOffer(member)).toEqual({ kind: 'streak', count: 4 });
  expect(await getFeedPosts(member)).toEqual([]);
});

test('offers nothing below the first milestone', async () => {
  expect(await getOffer(await createAttendee(FOUR_WEEK_STREAK.slice(1)))).toBeNull();
});

test('stops offering a dismissed milestone', async () => {
  const member = await createAttendee(FOUR_WEEK_STREAK);

  await callApi(member, 'DELETE', '/me/achievement-offer/streak');

  expect(await getOffer(member)).toBeNull();
});

test('stops offering a shared milestone', async () => {
  const member = await createAttendee(FOUR_WEEK_STREAK);

  await createPost(member, { achievementKind: 'streak' });

  expect(await getOffer(member)).toBeNull();
});

test('takes the count of a shared achievement from attendance', async () => {
  const post = await createPost(await createAttendee(FOUR_WEEK_STREAK), { achievementKind: 'classCount' });

  expect(post.achievement).toEqual({ kind: 'classCount', count: 4 });
});

test('refuses a streak that attendance does not back', async () => {
  await expect(createPost(await createMember(), { achievementKind: 'streak' })).rejects.toMatchObject({
    code: 'achievement_not_reached',
  });
});
