import { press } from '../../preview/support/pageActions.ts';

export const scenarios = [
  { name: 'catalogue--on-sale', expectedText: 'Memberships' },
  {
    name: 'catalogue--empty',
    async arrange(gym) {
      await gym.database.updateTable('plans').set({ archivedAt: gym.clock.now() }).execute();
    },
    expectedText: 'Nothing on sale',
  },
  { name: 'catalogue--kind-sheet', act: (page) => press(page, 'Add an item'), expectedText: 'Picked up at reception' },
  {
    name: 'catalogue--edit',
    act: (page) => page.getByRole('button', { name: /^10-class pack/ }).click(),
    expectedText: 'Valid for days',
  },
  {
    name: 'catalogue--field-errors',
    path: '/desk/catalogue/new?kind=product',
    act: (page) => press(page, 'Put on sale'),
    expectedText: 'Enter a name',
  },
].map((scenario) => ({ persona: 'owner', path: '/desk/catalogue', ...scenario }));
