import { describe, expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { createBooking, createSession } from '../../factories/bookings.ts';
import {
  blockMember,
  createCommunityMember,
  createPost,
  followMember,
  getMemberProfile,
  requestFollow,
} from '../../factories/community.ts';
import { getNotifications } from '../../factories/gym.ts';
import { createMember } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

async function getFirstNames(viewer, url) {
  const response = await callApi(viewer, 'GET', url);
  return (response.members ?? response.items).map((member) => member.firstName);
}

describe('following', () => {
  test('follows a public profile at once', async () => {
    const [member, followee] = [await createMember(), await createMember()];

    await requestFollow(member, followee);

    expect(await getMemberProfile(member, followee)).toMatchObject({ followStatus: 'following', followerCount: 1 });
  });

  test('sends a request to a private profile', async () => {
    const [member, followee] = [
      await createMember({ firstName: 'Hugo' }),
      await createMember({ isProfilePublic: false }),
    ];

    await requestFollow(member, followee);

    expect(await getMemberProfile(member, followee)).toMatchObject({ followStatus: 'requested', followerCount: 0 });
    expect(await getFirstNames(followee, '/me/follow-requests')).toEqual(['Hugo']);
  });

  test('notifies a private profile once of a request that is withdrawn and sent again', async () => {
    const [member, followee] = [await createMember(), await createMember({ isProfilePublic: false })];
    await requestFollow(member, followee);
    await callApi(member, 'DELETE', `/me/following/${followee.id}`);

    await requestFollow(member, followee);

    expect(await getNotifications(followee)).toMatchObject([{ body: 'Marta Vidal asked to follow you.' }]);
  });

  test('approves the waiting requests when the profile turns public', async () => {
    const [member, followee] = [await createMember(), await createMember({ isProfilePublic: false })];
    await requestFollow(member, followee);

    await callApi(followee, 'PUT', '/me/privacy', { isProfilePublic: true });

    expect(await getMemberProfile(member, followee)).toMatchObject({ followStatus: 'following' });
  });

  test('refuses to approve a member who has not asked', async () => {
    const [member, other] = [await createMember(), await createMember()];

    expect((await sendRequest(member, 'PUT', `/me/followers/${other.id}`)).status).toBe(404);
  });

  test('refuses to follow oneself', async () => {
    const member = await createMember();

    await expect(requestFollow(member, member)).rejects.toMatchObject({ status: 400 });
  });

  test('lists followers and followed members apart', async () => {
    const member = await createMember();
    await followMember(await createMember({ firstName: 'Follower' }), member);
    await followMember(member, await createMember({ firstName: 'Followee' }));

    expect(await getFirstNames(member, `/profiles/${member.id}/followers`)).toEqual(['Follower']);
    expect(await getFirstNames(member, `/profiles/${member.id}/following`)).toEqual(['Followee']);
  });

  test('pages followers who share a name without a gap or a repeat', async () => {
    const member = await createMember();
    const createdAt = clock.now();
    const followers = await database
      .insertInto('users')
      .values(Array(35).fill({ firstName: 'Sam', createdAt }))
      .returning('id')
      .execute();
    await database
      .insertInto('follows')
      .values(followers.map(({ id }) => ({ followerId: id, followeeId: member.id, isApproved: true, createdAt })))
      .execute();

    const firstPage = await callApi(member, 'GET', `/profiles/${member.id}/followers`);
    const secondPage = await callApi(member, 'GET', `/profiles/${member.id}/followers?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
      followers.map(({ id }) => id).toSorted(),
    );
  });
});

describe('blocking', () => {
  test('ends the follows in both directions', async () => {
    const [member, other] = [await createMember(), await createMember()];
    await followMember(member, other);
    await followMember(other, member);

    await blockMember(member, other);

    expect(await getMemberProfile(member, member)).toMatchObject({ followerCount: 0, followingCount: 0 });
  });

  test('leaves no follow when a block and a follow arrive together', async () => {
    const [member, other] = [await createMember(), await createMember()];

    await Promise.all([sendRequest(other, 'PUT', `/me/following/${member.id}`), blockMember(member, other)]);

    expect(await getMemberProfile(member, member)).toMatchObject({ followerCount: 0 });
  });

  test('refuses a follow of a blocked member', async () => {
    const [member, other] = [await createMember(), await createMember()];
    await blockMember(member, other);

    await expect(requestFollow(member, other)).rejects.toMatchObject({ code: 'member_blocked' });
  });

  test('takes an unblocked member off the list', async () => {
    const [member, hugo, omar] = [
      await createMember(),
      await createMember({ firstName: 'Hugo' }),
      await createMember({ firstName: 'Omar' }),
    ];
    await blockMember(member, hugo);
    await blockMember(member, omar);

    await callApi(member, 'DELETE', `/me/blocks/${hugo.id}`);

    expect(await getFirstNames(member, '/me/blocks')).toEqual(['Omar']);
  });
});

describe('member search', () => {
  test('ignores accents and case', async () => {
    await createMember({ firstName: 'Inés', lastName: 'Muñoz' });

    expect(await getFirstNames(await createCommunityMember(), '/profiles?name=INES%20munoz')).toEqual(['Inés']);
  });

  test('does not match a phone number', async () => {
    await createMember({ phone: '+34 611 222 333' });

    expect(await getFirstNames(await createCommunityMember(), '/profiles?name=611222333')).toEqual([]);
  });

  test('leaves out a member who has never used the app', async () => {
    await createMember({ firstName: 'Inés', onboardedAt: null });

    expect(await getFirstNames(await createCommunityMember(), '/profiles?name=ines')).toEqual([]);
  });

  test('refuses a user who has bought nothing', async () => {
    await expect(callApi(await createMember(), 'GET', '/profiles?name=a')).rejects.toMatchObject({
      code: 'community_access_required',
    });
  });

  test('suggests recent authors whom the member does not follow', async () => {
    const [member, followee] = [await createCommunityMember(), await createMember()];
    await followMember(member, followee);
    await createPost(followee);
    await createPost(await createMember({ firstName: 'Hugo' }));

    expect(await getFirstNames(member, '/profiles/suggested')).toEqual(['Hugo']);
  });
});

test('names only the mutual follows who have a spot in a session', async () => {
  const [member, session] = [await createMember(), await createSession()];
  const attendees = [
    { firstName: 'Mutual', status: 'booked', isFollowingBack: true },
    { firstName: 'Waitlisted', status: 'waitlisted', isFollowingBack: true },
    { firstName: 'One-way', status: 'booked', isFollowingBack: false },
  ];
  for (const { firstName, status, isFollowingBack } of attendees) {
    const attendee = await createMember({ firstName });
    await createBooking(attendee, session, { status });
    await followMember(member, attendee);
    if (isFollowingBack) {
      await followMember(attendee, member);
    }
  }

  expect(await getFirstNames(member, `/sessions/${session.id}/mutual-follows`)).toEqual(['Mutual']);
});
