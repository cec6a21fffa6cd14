import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

test.each(['member', 'trainer'])('Home offers a %s no way to the front desk', async (role) => {
  await renderApp(await server.createMember({ role }));

  await screen.findByText('No class booked');

  expect(screen.queryByRole('button', { name: 'Front desk' })).toBeNull();
});

test.each([
  ['member', '/desk'],
  ['member', '/desk/members/:id'],
  ['trainer', '/desk/members/:id/sale'],
])('a %s who opens the link %s lands on Home', async (role, path) => {
  const user = await server.createMember({ role });

  await renderApp(user, { path: path.replace(':id', user.id) });

  expect(await screen.findByRole('heading', { name: 'Hi, Marta' })).toBeOnTheScreen();
});

test('staff reach the front desk from Home', async () => {
  await renderApp(await server.createStaff());

  await press('Front desk');

  expect(await screen.findByRole('heading', { name: 'Needs you' })).toBeOnTheScreen();
});
