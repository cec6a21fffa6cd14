import { failRequests, press } from '../../preview/support/pageActions.ts';

export const scenarios = [
  { name: 'sign-in--default', expectedText: 'Northline Gym' },
  {
    name: 'sign-in--demo-users',
    act: (page) => press(page, 'Sign in as a demo user'),
    expectedText: 'Fictional demo users',
  },
  {
    name: 'sign-in--cancelled',
    async act(page) {
      await press(page, 'Sign in as a demo user');
      await press(page, 'Cancel');
    },
  },
  {
    name: 'sign-in--try-again',
    arrange: (_gym, page) => failRequests(page, '**/auth/nonces'),
    act: (page) => press(page, 'Sign in as a demo user'),
    expectedText: 'Try again',
  },
  { name: 'onboarding--default', persona: 'new', expectedText: 'About you' },
  {
    name: 'onboarding--field-errors',
    persona: 'new',
    act: (page) => press(page, 'Continue'),
    expectedText: 'Choose the date of birth',
  },
  {
    name: 'onboarding--terms',
    persona: 'new',
    act: (page) => press(page, 'Read the terms and privacy notice'),
    expectedText: 'Version',
  },
  {
    name: 'suspended--default',
    persona: 'expired',
    async arrange(gym) {
      await gym.database
        .updateTable('users')
        .set({ suspendedAt: gym.clock.now() })
        .where('id', '=', await gym.getUserId('expired'))
        .execute();
    },
    expectedText: 'Account suspended',
  },
];
