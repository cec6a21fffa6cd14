import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import {
  createComment,
  createCommunityMember,
  createPost,
  followMember,
  getFeedPosts,
  getPostComments,
  likePost,
} from '../../factories/community.ts';
import { uploadImage } from '../../factories/media.ts';
import { createMember, createStaff, createTrainer, updateUser } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

function getTexts(items) {
  return items.map((item) => item.text);
}

function getPost(viewer, post) {
  return callApi(viewer, 'GET', `/posts/${post.id}`);
}

describe('creating a post', () => {
  test('keeps the photos in their order, each with a placeholder', async () => {
    const member = await createMember();
    const imageIds = [await uploadImage(member), await uploadImage(member), await uploadImage(member)].reverse();

    const post = await createPost(member, { imageIds });

    expect(post.images).toEqual(imageIds.map((id) => ({ id, thumbhash: expect.stringMatching(/.{20}/) })));
  });

  test('creates one post from two simultaneous requests with the same id', async () => {
    const member = await createMember();
    const request = { id: randomUUID(), imageIds: [await uploadImage(member)] };

    await Promise.all([createPost(member, request), createPost(member, request)]);

    expect(await getFeedPosts(member)).toHaveLength(1);
  });

  test("refuses the id of another member's post", async () => {
    const { id } = await createPost(await createMember());

    await expect(createPost(await createMember(), { id })).rejects.toMatchObject({ code: 'id_conflict' });
  });

  test('accepts 1,000 emoji', async () => {
    const text = '💪'.repeat(1000);

    expect(await createPost(await createMember(), { text })).toMatchObject({ text });
  });

  test.each([
    ['1,001 characters', { text: 'a'.repeat(1001) }, 'text'],
    ['no content', { text: '  ' }, 'text'],
    ['5 photos', { imageIds: Array.from({ length: 5 }, () => randomUUID()) }, 'imageIds'],
  ])('refuses %s', async (_description, overrides, field) => {
    await expect(createPost(await createMember(), overrides)).rejects.toMatchObject({
      status: 400,
      details: { field },
    });
  });

  test('refuses news from a trainer', async () => {
    await expect(createPost(await createTrainer(), { isNews: true })).rejects.toMatchObject({ status: 403 });
  });
});

describe('the feed', () => {
  test('lists own posts, followed members and unpinned news, newest first', async () => {
    const [member, followee, staff] = [await createMember(), await createMember(), await createStaff()];
    await followMember(member, followee);
    await createPost(member, { text: 'Own' });
    const news = await createPost(staff, { text: 'News', isNews: true });
    await callApi(staff, 'DELETE', `/posts/${news.id}/pin`);
    await createPost(await createMember(), { text: 'Stranger' });
    await createPost(followee, { text: 'Followee' });

    expect(getTexts(await getFeedPosts(member))).toEqual(['Followee', 'News', 'Own']);
  });

  test('lists new news as pinned, signed by the gym', async () => {
    const member = await createMember();
    await createPost(await createStaff(), { isNews: true });

    expect((await callApi(member, 'GET', '/posts/pinned')).posts).toMatchObject([
      { author: null, authorName: 'Test Gym' },
    ]);
    expect(await getFeedPosts(member)).toEqual([]);
  });

  test('gives Home the three latest items, pinned news included', async () => {
    const member = await createMember();
    await createPost(member, { text: 'First' });
    await createPost(member, { text: 'Second' });
    await createPost(await createStaff(), { text: 'News', isNews: true });
    await createPost(member, { text: 'Third' });

    expect(getTexts((await callApi(member, 'GET', '/posts/latest')).posts)).toEqual(['Third', 'News', 'Second']);
  });

  test('pages without a gap or a repeat after the post at the cursor is deleted and another is added', async () => {
    const member = await createMember();
    const texts = Array.from({ length: 33 }, (_, index) => `Post ${index}`);
    await database
      .insertInto('posts')
      .values(texts.map((text) => ({ authorId: member.id, text, createdAt: clock.now() })))
      .execute();
    const firstPage = await callApi(member, 'GET', '/posts/feed');
    await callApi(member, 'DELETE', `/posts/${firstPage.nextCursor}`);
    await createPost(member);

    const secondPage = await callApi(member, 'GET', `/posts/feed?cursor=${firstPage.nextCursor}`);

    expect(getTexts([...firstPage.items, ...secondPage.items])).toEqual(texts.toReversed());
  });

  test('names a deleted author "Former member"', async () => {
    const author = await createMember();
    const post = await createPost(author);

    await updateUser(author, { deletedAt: clock.now() });

    expect(await getPost(await createMember(), post)).toMatchObject({ authorName: 'Former member' });
  });
});

describe('Discover', () => {
  test("lists other members' public posts", async () => {
    const member = await createCommunityMember();
    await createPost(member, { text: 'Own' });
    await createPost(await createMember(), { text: 'Public' });

    expect(getTexts((await callApi(member, 'GET', '/posts/discover')).items)).toEqual(['Public']);
  });

  test.each([
    ['an expired membership', { membership: { startsOn: '2025-01-01', endsOn: '2025-01-31' } }, 200],
    ['a class pack', { creditCount: 1 }, 200],
    ['an employee role', { role: 'trainer' }, 200],
    ['no purchase', {}, 403],
  ])('answers a user with %s', async (_description, overrides, expectedStatus) => {
    expect((await sendRequest(await createMember(overrides), 'GET', '/posts/discover')).status).toBe(expectedStatus);
  });
});

describe('likes', () => {
  test('counts a repeated like once', async () => {
    const member = await createMember();
    const post = await createPost(await createMember());

    await Promise.all([likePost(member, post), likePost(member, post)]);

    expect(await getPost(member, post)).toMatchObject({ isLiked: true, likeCount: 1 });
  });

  test('takes a like back', async () => {
    const member = await createMember();
    const post = await createPost(await createMember());
    await likePost(member, post);

    await callApi(member, 'DELETE', `/posts/${post.id}/like`);

    expect(await getPost(member, post)).toMatchObject({ isLiked: false, likeCount: 0 });
  });
});

describe('comments', () => {
  test('stores a retried comment once', async () => {
    const member = await createMember();
    const post = await createPost(member);
    const comment = await createComment(member, post);

    await createComment(member, post, comment);

    expect(await getPost(member, post)).toMatchObject({ commentCount: 1 });
  });

  test('refuses 301 characters', async () => {
    const member = await createMember();

    await expect(createComment(member, await createPost(member), { text: 'a'.repeat(301) })).rejects.toMatchObject({
      details: { field: 'text' },
    });
  });

  test('lets the author delete a comment', async () => {
    const member = await createMember();
    const post = await createPost(await createMember());
    const comment = await createComment(member, post);

    await callApi(member, 'DELETE', `/comments/${comment.id}`);

    expect(await getPostComments(member, post)).toEqual([]);
  });

  test("refuses to delete another member's comment", async () => {
    const author = await createMember();
    const comment = await createComment(author, await createPost(author));

    expect((await sendRequest(await createMember(), 'DELETE', `/comments/${comment.id}`)).status).toBe(404);
  });
});

describe('deleting a post', () => {
  test('removes it from the feed', async () => {
    const member = await createMember();
    const post = await createPost(member);

    await callApi(member, 'DELETE', `/posts/${post.id}`);

    expect(await getFeedPosts(member)).toEqual([]);
  });

  test("refuses another member's post", async () => {
    const post = await createPost(await createMember());

    expect((await sendRequest(await createMember(), 'DELETE', `/posts/${post.id}`)).status).toBe(404);
  });

  test("lets staff delete a colleague's news", async () => {
    const staff = await createStaff();
    const news = await createPost(await createStaff(), { isNews: true });

    await callApi(staff, 'DELETE', `/posts/${news.id}`);

    expect(await callApi(staff, 'GET', '/posts/pinned')).toEqual({ posts: [] });
  });
});
