import { describe, expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import {
  createComment,
  createPost,
  getModerationCases,
  getPostComments,
  reportPost,
  reportPostByNewMembers,
} from '../../factories/community.ts';
import { downloadImage, uploadImage } from '../../factories/media.ts';
import { createMember, createOwner, createStaff, createTrainer } from '../../factories/users.ts';

const FLAGGED_TEXT = 'That last set kicked my ass';

async function isVisibleToMembers(post) {
  return (await sendRequest(await createMember(), 'GET', `/posts/${post.id}`)).status === 200;
}

async function decideOpenCase(decision) {
  const staff = await createStaff();
  const [{ id }] = await getModerationCases(staff);
  await callApi(staff, 'PUT', `/moderation/cases/${id}/decision`, { decision });
}

async function createReportedPost(reporterCount) {
  const post = await createPost(await createMember());
  return { post, reporters: await reportPostByNewMembers(post, reporterCount) };
}

describe('reports', () => {
  test('leave a post visible at 2 reporters', async () => {
    const { post } = await createReportedPost(2);

    expect(await isVisibleToMembers(post)).toBe(true);
  });

  test('hide a post at 3 simultaneous reporters', async () => {
    const post = await createPost(await createMember());
    const reporters = [await createMember(), await createMember(), await createMember()];

    await Promise.all(reporters.map((reporter) => reportPost(reporter, post)));

    expect(await isVisibleToMembers(post)).toBe(false);
  });

  test('count one reporter once', async () => {
    const [post, reporter] = [await createPost(await createMember()), await createMember()];

    await Promise.all([reportPost(reporter, post), reportPost(reporter, post), reportPost(reporter, post)]);

    expect(await getModerationCases(await createStaff())).toMatchObject([{ reasons: ['spam'], isHidden: false }]);
  });

  test('accept a retry of the report that hid the post', async () => {
    const { post, reporters } = await createReportedPost(3);

    expect((await sendRequest(reporters[2], 'POST', `/posts/${post.id}/reports`, { reason: 'spam' })).status).toBe(200);
  });

  test("refuse the author's own post", async () => {
    const author = await createMember();

    await expect(reportPost(author, await createPost(author))).rejects.toMatchObject({ status: 400 });
  });

  test('hide a comment at 3 reporters', async () => {
    const author = await createMember();
    const post = await createPost(author);
    const comment = await createComment(await createMember(), post);

    for (const reporter of [author, await createMember(), await createMember()]) {
      await callApi(reporter, 'POST', `/comments/${comment.id}/reports`, { reason: 'harassment' });
    }

    expect(await getPostComments(author, post)).toEqual([]);
  });

  test('send a profile to Moderation', async () => {
    const member = await createMember();

    await callApi(await createMember(), 'POST', `/profiles/${member.id}/reports`, { reason: 'other' });

    expect(await getModerationCases(await createStaff())).toMatchObject([
      { targetKind: 'profile', author: { id: member.id } },
    ]);
  });

  test('show the photo of a hidden post to staff and not to members', async () => {
    const author = await createMember();
    const imageId = await uploadImage(author);

    await reportPostByNewMembers(await createPost(author, { imageIds: [imageId] }), 3);

    expect((await downloadImage(await createStaff(), imageId)).status).toBe(200);
    expect((await downloadImage(await createMember(), imageId)).status).toBe(404);
  });

  test('leave Moderation when the author deletes the post', async () => {
    const author = await createMember();
    const post = await createPost(author);
    await reportPostByNewMembers(post, 1);

    await callApi(author, 'DELETE', `/posts/${post.id}`);

    expect(await getModerationCases(await createStaff())).toEqual([]);
  });
});

describe('decisions', () => {
  test('hiding takes a post away below the threshold', async () => {
    const { post } = await createReportedPost(1);

    await decideOpenCase('hide');

    expect(await isVisibleToMembers(post)).toBe(false);
  });

  test('the same reporters cannot hide a restored post again', async () => {
    const { post, reporters } = await createReportedPost(3);
    await decideOpenCase('allow');

    await Promise.all(reporters.map((reporter) => reportPost(reporter, post)));

    expect(await isVisibleToMembers(post)).toBe(true);
    expect(await getModerationCases(await createStaff())).toEqual([]);
  });

  test('a new reporter reopens a restored post with a count of 1', async () => {
    const { post } = await createReportedPost(3);
    await decideOpenCase('allow');

    await reportPostByNewMembers(post, 1);

    expect(await getModerationCases(await createStaff())).toMatchObject([{ reasons: ['spam'], isHidden: false }]);
  });

  test('a trainer cannot read Moderation', async () => {
    await expect(getModerationCases(await createTrainer())).rejects.toMatchObject({ status: 403 });
  });
});

describe('the word filter', () => {
  test('holds a flagged post for Moderation', async () => {
    const post = await createPost(await createMember(), { text: FLAGGED_TEXT });

    expect(await isVisibleToMembers(post)).toBe(false);
    expect(await getModerationCases(await createStaff())).toMatchObject([
      { text: FLAGGED_TEXT, isFlaggedByFilter: true },
    ]);
  });

  test('shows a flagged comment to its author only', async () => {
    const [author, commenter] = [await createMember(), await createMember()];
    const post = await createPost(author);

    await createComment(commenter, post, { text: FLAGGED_TEXT });

    expect(await getPostComments(author, post)).toEqual([]);
    expect(await getPostComments(commenter, post)).toMatchObject([{ isHidden: true }]);
  });

  test('passes everyday gym words', async () => {
    const text = 'Assisted pull-ups, a snatch and a clean and jerk in class, then a massage. My pass expires soon.';

    expect(await createPost(await createMember(), { text })).toMatchObject({ isHidden: false });
  });
});

describe('suspended posting', () => {
  async function createSuspendedMember() {
    const member = await createMember();
    await callApi(await createStaff(), 'PUT', `/moderation/suspensions/${member.id}`);
    return member;
  }

  test('refuses a post', async () => {
    await expect(createPost(await createSuspendedMember())).rejects.toMatchObject({ code: 'posting_suspended' });
  });

  test('refuses a comment', async () => {
    const post = await createPost(await createMember());

    await expect(createComment(await createSuspendedMember(), post)).rejects.toMatchObject({
      code: 'posting_suspended',
    });
  });

  test('ends when staff lift it', async () => {
    const member = await createSuspendedMember();

    await callApi(await createStaff(), 'DELETE', `/moderation/suspensions/${member.id}`);

    expect(await createPost(member, { text: 'Back again' })).toMatchObject({ text: 'Back again' });
  });

  test('cannot be imposed on the owner by staff', async () => {
    const owner = await createOwner();

    expect((await sendRequest(await createStaff(), 'PUT', `/moderation/suspensions/${owner.id}`)).status).toBe(403);
  });
});
