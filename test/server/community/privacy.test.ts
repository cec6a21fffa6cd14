import { attachImages } from '@gym/server/features/media/attachImages';
import { beforeEach, describe, expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import {
  blockMember,
  createComment,
  createCommunityMember,
  createPost,
  followMember,
  getFeedPosts,
  getMemberProfile,
  getPostComments,
  requestFollow,
} from '../../factories/community.ts';
import { downloadImage, uploadImage } from '../../factories/media.ts';
import { createMember, createStaff, updateUser } from '../../factories/users.ts';
import { database } from '../../testServer.ts';

async function createAuthorWithContent(overrides) {
  const author = await createMember({ firstName: 'Pau', ...overrides });
  const [imageId, avatarImageId] = [await uploadImage(author), await uploadImage(author)];
  await database
    .transaction()
    .execute((transaction) => attachImages(transaction, [avatarImageId], { uploaderId: author.id, purpose: 'avatar' }));
  await updateUser(author, { avatarImageId });
  const post = await createPost(author, { imageIds: [imageId] });
  return { author, post, imageId, avatarImageId, comment: await createComment(author, post) };
}

/** The status of every request that reads or touches the content by its id. */
async function getStatuses(viewer, { author, post, comment, imageId }) {
  const getStatus = async (...request) => (await sendRequest(viewer, ...request)).status;
  return {
    post: await getStatus('GET', `/posts/${post.id}`),
    comments: await getStatus('GET', `/posts/${post.id}/comments`),
    newComment: await getStatus('POST', `/posts/${post.id}/comments`, { id: crypto.randomUUID(), text: 'Hi' }),
    like: await getStatus('PUT', `/posts/${post.id}/like`),
    image: await getStatus('GET', `/images/${imageId}/large`),
    followers: await getStatus('GET', `/profiles/${author.id}/followers`),
    following: await getStatus('GET', `/profiles/${author.id}/following`),
    postReport: await getStatus('POST', `/posts/${post.id}/reports`, { reason: 'spam' }),
    commentReport: await getStatus('POST', `/comments/${comment.id}/reports`, { reason: 'spam' }),
  };
}

function expectEveryStatus(statuses, expectedStatus) {
  expect(statuses).toEqual(Object.fromEntries(Object.keys(statuses).map((name) => [name, expectedStatus])));
}

async function getListedPosts(viewer, author) {
  const pages = await Promise.all(
    ['/posts/feed', '/posts/discover', '/posts/latest', `/profiles/${author.id}/posts`].map((url) =>
      callApi(viewer, 'GET', url),
    ),
  );
  return pages.flatMap((page) => page.items ?? page.posts);
}

describe('a private profile', () => {
  let content;
  let viewer;
  beforeEach(async () => {
    content = await createAuthorWithContent({ isProfilePublic: false });
    viewer = await createCommunityMember();
  });

  test('cannot be reached by id by a stranger', async () => {
    expectEveryStatus(await getStatuses(viewer, content), 404);
  });

  test('cannot be reached by id by a member whose request is waiting', async () => {
    await requestFollow(viewer, content.author);

    expectEveryStatus(await getStatuses(viewer, content), 404);
  });

  test('cannot be reached by id by staff', async () => {
    expectEveryStatus(await getStatuses(await createStaff(), content), 404);
  });

  test('can be reached by an approved follower', async () => {
    await followMember(viewer, content.author);

    expectEveryStatus(await getStatuses(viewer, content), 200);
  });

  test('cannot be reached by a removed follower', async () => {
    await followMember(viewer, content.author);
    await callApi(content.author, 'DELETE', `/me/followers/${viewer.id}`);

    expectEveryStatus(await getStatuses(viewer, content), 404);
  });

  test('has its posts in no list of a member whose request is waiting', async () => {
    await requestFollow(viewer, content.author);

    expect(await getListedPosts(viewer, content.author)).toEqual([]);
  });

  test('shows only its name in a search', async () => {
    const { members } = await callApi(viewer, 'GET', '/profiles?name=pau');

    expect(members).toEqual([
      {
        id: content.author.id,
        firstName: 'Pau',
        lastName: 'Vidal',
        avatarImageId: null,
        isPrivate: true,
        isFormerMember: false,
        followStatus: 'none',
      },
    ]);
  });

  test('hides its avatar from a stranger', async () => {
    expect((await downloadImage(viewer, content.avatarImageId)).status).toBe(404);
  });

  test('shows its avatar to a follower', async () => {
    await followMember(viewer, content.author);

    expect((await downloadImage(viewer, content.avatarImageId)).status).toBe(200);
  });

  test('is never suggested', async () => {
    expect(await callApi(viewer, 'GET', '/profiles/suggested')).toEqual({ members: [] });
  });
});

describe('a public profile', () => {
  let content;
  let viewer;
  beforeEach(async () => {
    content = await createAuthorWithContent({ isProfilePublic: true });
    viewer = await createCommunityMember();
  });

  test('can be reached by any member', async () => {
    expectEveryStatus(await getStatuses(viewer, content), 200);
  });

  test('serves no image without sign-in', async () => {
    expect((await downloadImage(null, content.imageId)).status).toBe(401);
  });

  test('cannot be reached once it turns private', async () => {
    await callApi(content.author, 'PUT', '/me/privacy', { isProfilePublic: false });

    expectEveryStatus(await getStatuses(viewer, content), 404);
  });

  test('cannot be reached by a member whom it has blocked', async () => {
    await blockMember(content.author, viewer);

    expectEveryStatus(await getStatuses(viewer, content), 404);
  });

  test('does not exist for a member whom it has blocked', async () => {
    await blockMember(content.author, viewer);

    await expect(getMemberProfile(viewer, content.author)).rejects.toMatchObject({ status: 404 });
    expect(await callApi(viewer, 'GET', '/profiles?name=pau')).toEqual({ members: [] });
  });

  test('has its posts in no list of a follower who blocks it', async () => {
    await followMember(viewer, content.author);

    await blockMember(viewer, content.author);

    expect(await getListedPosts(viewer, content.author)).toEqual([]);
  });
});

test("hides a blocked member's comments on a third member's post", async () => {
  const [viewer, commenter] = [await createMember(), await createMember()];
  const post = await createPost(await createMember());
  await createComment(commenter, post);

  await blockMember(viewer, commenter);

  expect(await getPostComments(viewer, post)).toEqual([]);
});

test('keeps news visible to a member who has blocked its author', async () => {
  const [viewer, staff] = [await createMember(), await createStaff({ isProfilePublic: false })];
  const news = await createPost(staff, { isNews: true });
  await callApi(staff, 'DELETE', `/posts/${news.id}/pin`);

  await blockMember(viewer, staff);

  expect(await getFeedPosts(viewer)).toMatchObject([{ id: news.id }]);
});
