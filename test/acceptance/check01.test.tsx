import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

test('a member with 5 credits books a class with 10 of 20 spots left, and has 4 credits and sees 9 left', async () => {
  const member = await server.createMember({ creditCount: 5 });
  const session = await server.createSession({ capacity: 20, bookedCount: 10, creditCost: 1 });
  await renderApp(member, { path: `/sessions/${session.id}` });
  await screen.findByText('10/20 left');

  await press('Book');

  expect(await screen.findByText('Booked')).toBeOnTheScreen();
  expect(await screen.findByText('You have 4')).toBeOnTheScreen();
  expect(await screen.findByText('9/20 left')).toBeOnTheScreen();
});
