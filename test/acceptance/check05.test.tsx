import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

test('an active member at the reader taps Open door, sees Opened, and a granted event is logged', async () => {
  const reader = await server.registerSimulatedReader();
  const member = await server.createMember({ membership: {} });
  await renderApp(member);

  await press('Open door');

  expect(await screen.findByRole('heading', { name: 'Opened' })).toBeOnTheScreen();
  expect(await server.getAccessEvents()).toMatchObject([{ userId: member.id, readerId: reader.id, result: 'granted' }]);
});

test('replaying the same token is denied with token_used', async () => {
  await server.registerSimulatedReader();
  await renderApp(await server.createMember({ membership: {} }), { controlValues: { 'Door reader': 'Replays token' } });

  await press('Open door');

  expect(await screen.findByText(/That entry code was already used/)).toBeOnTheScreen();
  expect(await server.getAccessEvents()).toMatchObject([
    { result: 'granted' },
    { result: 'denied', denialReason: 'token_used' },
  ]);
});
