import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

async function submitDraftWithPhotos(member, controlValues) {
  const app = await renderApp(member, { path: '/compose', controlValues });
  await fillField('Post text', 'Back on the mat');
  await press('Add photos');
  await screen.findByLabelText('Remove photo 1');
  await press('Post');
  return app;
}

describe('the composer', () => {
  test('keeps the draft after a failed upload, and posts it on retry', async () => {
    const member = await server.createMember();
    const { setControl } = await submitDraftWithPhotos(member, { Uploads: 'Fail' });
    await screen.findByText('Not sent');

    await setControl('Uploads', 'Succeed');
    await press('Try again');

    await screen.findByText('Posted');
    expect(await server.getFeedPosts(member)).toMatchObject([{ text: 'Back on the mat', images: [{}, {}] }]);
  });

  test('shows the progress of an upload', async () => {
    await submitDraftWithPhotos(await server.createMember(), { Uploads: 'Stall' });

    expect(await screen.findByText('60%')).toBeOnTheScreen();
  });

  test('says that a file is not a photo', async () => {
    await submitDraftWithPhotos(await server.createMember(), { 'Photo picker': 'Not an image' });

    expect(await screen.findByText(/not a photo we can use/)).toBeOnTheScreen();
  });
});

describe('a post', () => {
  async function openPost() {
    const member = await server.createMember();
    const post = await server.createPost(await server.createMember({ firstName: 'Hugo' }));
    const app = await renderApp(member, { path: `/posts/${post.id}` });
    await screen.findByText('No comments yet. Write the first one.');
    await screen.findByRole('button', { name: 'Like, 0 likes' });
    return app;
  }

  test('shows a like', async () => {
    await openPost();

    await press('Like, 0 likes');

    expect(await screen.findByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
  });

  test('takes back a like that could not be sent', async () => {
    const { setControl } = await openPost();
    await setControl('Network', 'Offline');

    await press('Like, 0 likes');

    await screen.findByText('You are offline. Connect to the internet and try again.');
    expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
  });

  test('lists a new comment', async () => {
    await openPost();

    await fillField('Add a comment', 'Well done');
    await press('Send comment');

    expect(await screen.findByText('Well done')).toBeOnTheScreen();
  });
});

describe('a profile', () => {
  test('reads "Requested" after following a private member', async () => {
    const other = await server.createMember({ firstName: 'Pau', isProfilePublic: false });
    await renderApp(await server.createMember(), { path: `/members/${other.id}` });

    await press('Follow: Pau Vidal');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
  });

  test('says that the member is blocked after blocking them', async () => {
    const other = await server.createMember({ firstName: 'Hugo' });
    await renderApp(await server.createMember(), { path: `/members/${other.id}` });

    await press('Profile options');
    await press('Block Hugo');
    await press('Block');

    expect(await screen.findByText('You blocked Hugo')).toBeOnTheScreen();
  });
});

test('approving a follow request makes the member a follower', async () => {
  const member = await server.createMember({ isProfilePublic: false });
  const requester = await server.createMember({ firstName: 'Hugo' });
  await server.requestFollow(requester, member);
  await renderApp(member, { path: '/account/follow-requests' });

  await press('Approve: Hugo Vidal');

  await screen.findByText('No requests');
  expect(await server.getMemberProfile(requester, member)).toMatchObject({ followStatus: 'following' });
});

test('Session detail names a mutual follow who is going', async () => {
  const [member, friend] = [await server.createMember(), await server.createMember({ firstName: 'Inés' })];
  const session = await server.createSession();
  await server.followMember(member, friend);
  await server.followMember(friend, member);
  await server.createBooking(friend, session);

  await renderApp(member, { path: `/sessions/${session.id}` });

  expect(await screen.findByText('Inés is going')).toBeOnTheScreen();
});

test('staff restore a hidden post from Moderation', async () => {
  const post = await server.createPost(await server.createMember({ firstName: 'Hugo' }));
  const [reporter] = await server.reportPostByNewMembers(post, 3);
  await renderApp(await server.createStaff(), { path: '/desk/moderation' });

  await press('Restore: post by Hugo Vidal');

  await screen.findByText('Nothing to review');
  expect((await server.sendRequest(reporter, 'GET', `/posts/${post.id}`)).status).toBe(200);
});
