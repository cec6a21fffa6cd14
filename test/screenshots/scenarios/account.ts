import {
  failRequests,
  fillField,
  press,
  setControl,
  stallRequests,
  waitForText,
} from '../../preview/support/pageActions.ts';

const persona = 'credits';

async function deleteNotifications(gym) {
  await gym.database.deleteFrom('notifications').execute();
}

export const scenarios = [
  { name: 'profile--active', persona, path: '/profile', expectedText: 'following' },
  { name: 'profile--expired', persona: 'expired', path: '/profile', expectedText: 'following' },
  {
    name: 'profile--no-plan',
    persona: 'trainer',
    path: '/profile',
    async arrange(gym) {
      await gym.database
        .deleteFrom('memberships')
        .where('userId', '=', await gym.getUserId('trainer'))
        .execute();
    },
    expectedText: 'following',
  },
  {
    name: 'profile--offline',
    persona,
    path: '/profile',
    async act(page) {
      await waitForText(page, 'following');
      await setControl(page, 'Network', 'Offline');
    },
    expectedText: 'You are offline',
  },
  { name: 'profile--edit', persona, path: '/account/edit', expectedText: 'Date of birth' },
  {
    name: 'profile--edit-errors',
    persona,
    path: '/account/edit',
    async act(page) {
      await fillField(page, 'Phone', '12');
      await press(page, 'Save');
    },
    expectedText: 'Enter a phone number',
  },
  {
    name: 'profile--avatar',
    persona,
    path: '/account/edit',
    controlValues: { 'Photo picker': '1 photo' },
    act: (page) => press(page, 'Add a photo'),
    expectedText: 'Change photo',
  },
  { name: 'profile--credit-history', persona, path: '/account/credits', expectedText: 'Get more' },
  {
    name: 'profile--credit-history-empty',
    persona: 'trainer',
    path: '/account/credits',
    expectedText: 'No credits yet',
  },
  { name: 'profile--preferences', persona, path: '/account/notifications', expectedText: 'Remind me' },
  { name: 'profile--privacy', persona, path: '/account/privacy', expectedText: 'Blocked members' },
  { name: 'profile--account', persona, path: '/account', expectedText: 'Export my data' },
  { name: 'profile--contact', persona, path: '/account/gym', expectedText: 'Opening hours' },
  {
    name: 'profile--export',
    persona,
    path: '/account',
    act: (page) => press(page, 'Export my data'),
    expectedText: 'gym-data.json',
  },
  {
    name: 'profile--sign-out',
    persona,
    path: '/account',
    act: (page) => press(page, 'Sign out'),
    expectedText: 'Stay signed in',
  },
  {
    name: 'profile--delete',
    persona,
    path: '/account',
    act: (page) => press(page, 'Delete account'),
    expectedText: 'You lose',
  },
  { name: 'notifications--unread', persona, path: '/notifications', expectedText: 'Mark all read' },
  {
    name: 'notifications--permission-off',
    persona,
    path: '/notifications',
    controlValues: { 'Push permission': 'Denied' },
    expectedText: 'Notifications are off',
  },
  {
    name: 'notifications--empty',
    persona,
    path: '/notifications',
    arrange: deleteNotifications,
    expectedText: 'No notifications',
  },
  {
    name: 'notifications--loading',
    persona,
    path: '/notifications',
    arrange: (gym, page) => stallRequests(page, `${gym.apiUrl}/notifications`),
  },
  {
    name: 'notifications--error',
    persona,
    path: '/notifications',
    arrange: (gym, page) => failRequests(page, `${gym.apiUrl}/notifications`),
  },
  {
    name: 'sign-in--update-required',
    arrange: (gym) => gym.database.updateTable('gymSettings').set({ minimumAppVersion: '2.0.0' }).execute(),
    expectedText: 'Update required',
  },
];
