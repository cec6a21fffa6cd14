import { buildServer } from '@gym/server/buildServer';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { expect, onTestFinished, test } from 'vitest';
import { getAccessToken } from '../../factories/api.ts';
import { createBooking, createSession } from '../../factories/bookings.ts';
import { sendChatMessage } from '../../factories/chat.ts';
import {
  blockMember,
  createComment,
  createCommunityMember,
  createPost,
  followMember,
  reportPost,
} from '../../factories/community.ts';
import { adjustMemberCredits, sendDeskPromotion } from '../../factories/desk.ts';
import { createShift } from '../../factories/shifts.ts';
import { buyPlans, createAppointmentSlot, createProduct, createService } from '../../factories/shop.ts';
import { createMember, createOwner } from '../../factories/users.ts';
import { clock, dependencies } from '../../testServer.ts';

const LONG_LIST_LENGTH = 4;

async function createListOwners() {
  const owner = await createOwner({ membership: {} });
  return { owner, peer: await createCommunityMember(), post: await createPost(owner), session: await createSession() };
}

/** Adds one item to each list of `getListUrls`. The owner has every role, and so reads them all. */
async function addListItems({ owner, peer, post, session }, index) {
  const startsAt = addHours(clock.now(), 1 + index);
  const member = await createCommunityMember();
  await createBooking(member, session);
  await createBooking(owner, await createSession({ startsAt }));
  await createBooking(owner, await createSession({ startsAt: subDays(startsAt, 7) }), { status: 'attended' });
  await createSession({ startsAt, trainerId: owner.id });
  await createShift(owner, { plannedStartsAt: startsAt });
  await createAppointmentSlot({ startsAt });
  await buyPlans(owner, [await createProduct(), await createService()]);
  await adjustMemberCredits(owner, owner, 1);
  await sendDeskPromotion(owner);

  await followMember(owner, member);
  await followMember(member, owner);
  await blockMember(owner, await createMember());
  await createPost(owner);
  await createComment(member, post);
  await reportPost(owner, await createPost(member));
  await sendChatMessage(member, owner, 'Hello');
  await sendChatMessage(member, 'reception', 'Hello');
  await sendChatMessage(peer, owner, 'Hello');
}

function getListUrls({ owner, peer, post, session }) {
  return [
    '/timetable',
    '/bookings/upcoming',
    '/bookings/past',
    '/me/credits',
    '/me/export',
    '/notifications',
    '/shop',
    '/orders',
    '/appointments',
    '/slots?kind=massage',
    '/posts/feed',
    '/posts/discover',
    `/posts/${post.id}/comments`,
    '/profiles?name=marta',
    `/profiles/${owner.id}/posts`,
    `/profiles/${owner.id}/followers`,
    `/profiles/${owner.id}/following`,
    '/me/blocks',
    '/chats',
    `/chats/${peer.id}`,
    '/inbox',
    '/moderation/cases?status=open',
    '/work',
    '/shifts?date=2027-01-11',
    '/schedule?date=2027-01-11',
    `/sessions/${session.id}/attendance`,
    `/sessions/${session.id}/mutual-follows`,
    '/desk/overview',
    '/desk/members?search=marta',
    `/desk/members/${owner.id}`,
    '/desk/orders?filter=all',
    '/desk/slots?date=2027-01-11',
    '/desk/promotions',
    '/catalogue',
    '/team',
    '/audit-entries',
    '/reports?startsOn=2027-01-01&endsOn=2027-01-11',
  ];
}

/** Resolves to the `statementCount` and `bodyLength` of each list, by URL. */
async function measureLists(listOwners) {
  let statementCount = 0;
  const database = dependencies.database.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      statementCount += 1;
      return result;
    },
  });
  const server = await buildServer({ ...dependencies, database });
  onTestFinished(() => server.close());
  const headers = { authorization: `Bearer ${await getAccessToken(listOwners.owner)}` };

  const measurements = {};
  for (const url of getListUrls(listOwners)) {
    statementCount = 0;
    const { body } = await server.inject({ url, headers });
    measurements[url] = { statementCount, bodyLength: body.length };
  }
  return measurements;
}

test('a longer list runs the same number of statements', async () => {
  const listOwners = await createListOwners();
  await addListItems(listOwners, 0);
  const shortLists = await measureLists(listOwners);

  for (let index = 1; index < LONG_LIST_LENGTH; index += 1) {
    await addListItems(listOwners, index);
  }
  const longLists = await measureLists(listOwners);

  for (const url of getListUrls(listOwners)) {
    expect.soft(longLists[url].bodyLength, `bodyLength of ${url}`).toBeGreaterThan(shortLists[url].bodyLength);
    expect.soft(longLists[url].statementCount, `statementCount of ${url}`).toBe(shortLists[url].statementCount);
  }
});
