import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';
import { openCheckoutWith, payWithTestCard } from '../mobile/support/shopActions';

async function openSessionAsExpiredMember() {
  const member = await server.createMember({ membership: { startsOn: '2026-12-01', endsOn: '2026-12-31' } });
  const session = await server.createSession();
  await server.createPlan({ name: 'Monthly', hasUnlimitedClasses: true });
  await renderApp(member, { path: `/sessions/${session.id}` });
  await screen.findByRole('button', { name: 'Get a plan' });
}

test('an expired member with no credits is offered "Get a plan" in place of Book, which opens the Shop', async () => {
  await openSessionAsExpiredMember();
  expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen();

  await press('Get a plan');

  expect(await screen.findByText('Yoga, Today 15:00')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Memberships', selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Monthly, €69.00, Until 10 Feb 2027' })).toBeOnTheScreen();
});

test('after buying the plan the member returns to the class and can book it', async () => {
  await openSessionAsExpiredMember();
  await press('Get a plan');
  await openCheckoutWith('Monthly');
  await payWithTestCard('Approved');

  await press('Back to Yoga');

  expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
});
