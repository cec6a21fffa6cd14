import { createFakePushClient } from '@gym/dev/mobile/fakePushClient';
import { createDevControls } from '@gym/dev/mobile/devControl';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

function createPushClient(overrides) {
  return { ...createFakePushClient({ controls: createDevControls() }), ...overrides };
}

/** Renders the app at `initialPath`, and resolves to the function that taps a push about `path`. */
async function renderWithPushTaps(member, initialPath) {
  await server.createNotification(member);
  const [{ id }] = await server.getNotifications(member);
  let deliverTap;
  const subscribeToTaps = (onTap) => {
    deliverTap = onTap;
    return () => {};
  };
  await renderApp(member, { path: initialPath, overrides: { pushClient: createPushClient({ subscribeToTaps }) } });
  return (path) => act(() => deliverTap({ notificationId: id, userId: member.id, path }));
}

test('permission is asked after the first booking, and granting it registers the device', async () => {
  const member = await server.createMember({ creditCount: 1 });
  const session = await server.createSession();
  await renderApp(member, { path: `/sessions/${session.id}`, controlValues: { 'Push permission': 'Not asked' } });
  await screen.findByRole('button', { name: 'Book' });
  expect(screen.queryByText('Allow notifications?')).toBeNull();

  await press('Book');
  await press('Allow');

  await waitFor(async () => expect(await server.getDeviceTokens()).toContain('ExponentPushToken[fake-device]'));
});

test('the push that launches the app opens its screen', async () => {
  const member = await server.createMember({ creditCount: 1 });
  const session = await server.createSession({ bookedCount: 1 });
  const path = `/sessions/${session.id}`;
  await server.createNotification(member, { path });
  const [{ id }] = await server.getNotifications(member);
  const pendingTaps = [{ notificationId: id, userId: member.id, path }];
  const subscribeToTaps = (onTap) => {
    pendingTaps.splice(0).forEach(onTap);
    return () => {};
  };

  await renderApp(member, { overrides: { pushClient: createPushClient({ subscribeToTaps }) } });

  expect(await screen.findByText('Slow, strong vinyasa.')).toBeOnTheScreen();
});

test('a push about a tab closes the pushed screen instead of stacking a second tab bar on it', async () => {
  const tapPush = await renderWithPushTaps(await server.createMember(), '/chats/reception');
  await screen.findByLabelText('Message');

  await tapPush('/profile');

  await screen.findByRole('button', { name: /^Credit history/ });
  expect(screen.getAllByText('Hi, Marta', { includeHiddenElements: true })).toHaveLength(1);
});

test('a push closes the options sheet before it opens its screen', async () => {
  const member = await server.createCommunityMember();
  const post = await server.createPost(member);
  const tapPush = await renderWithPushTaps(member, `/posts/${post.id}`);
  await press(/^Options for the post/);
  await screen.findByText('Delete post');

  await tapPush('/chats/reception');

  await screen.findByLabelText('Message');
  expect(screen.queryByText('Delete post', { includeHiddenElements: true })).toBeNull();
});

test('a message shows a banner unless its chat is open', async () => {
  const member = await server.createMember();
  let shouldShowBanner;
  const pushClient = createPushClient({ setBannerFilter: (filter) => (shouldShowBanner = filter) });

  await renderApp(member, { path: '/chats/reception', overrides: { pushClient } });

  await waitFor(() => expect(shouldShowBanner({ userId: member.id, path: '/chats/other' })).toBe(true));
  expect(shouldShowBanner({ userId: member.id, path: '/chats/reception' })).toBe(false);
});

test('opening a listed notification shows its screen and marks it read', async () => {
  const member = await server.createMember();
  await server.createNotification(member, { path: '/account/credits' });
  await renderApp(member);

  await press('Notifications, 1 unread');
  await press(/^Unread: Ready for pickup/);

  expect(await screen.findByText('No credits yet')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.callApi(member, 'GET', '/notifications/unread-count')).toEqual({ unreadCount: 0 }),
  );
});

test('switching promotions on saves the preference', async () => {
  const member = await server.createMember();
  await renderApp(member, { path: '/account/notifications' });

  await fireEvent(await screen.findByLabelText('Promotions'), 'valueChange', true);

  await waitFor(async () =>
    expect(await server.callApi(member, 'GET', '/me/notification-preferences')).toMatchObject({
      arePromotionsEnabled: true,
    }),
  );
});
