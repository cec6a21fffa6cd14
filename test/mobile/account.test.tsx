import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

async function signOut() {
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByText('Sign in as a demo user');
}

test('the profile shows an edited name', async () => {
  await renderApp(await server.createMember(), { path: '/profile' });

  await press('Edit profile');
  await fillField('First name', 'Núria');
  await press('Save');

  expect(await screen.findByText('Núria Vidal')).toBeOnTheScreen();
});

test('the profile of an expired member leads to the memberships in the shop', async () => {
  const member = await server.createMember({ membership: { startsOn: '2026-12-01', endsOn: '2026-12-31' } });
  // The shop is left on another section, so that the change is observable.
  await renderApp(member, { path: '/shop?tab=packs' });
  await screen.findByRole('tab', { name: 'Class packs', selected: true });
  await act(() => router.navigate('/profile'));

  await press('Renew your membership');

  expect(await screen.findByRole('tab', { name: 'Memberships', selected: true })).toBeOnTheScreen();
});

test('sign-out leaves nothing of the user in storage', async () => {
  const member = await server.createMember({ creditCount: 1 });
  const booking = await server.bookSession(member, await server.createSession());
  const { storageEntries } = await renderApp(member, { path: '/account' });
  const getStoredText = () => [...storageEntries.values()].join();
  await waitFor(() => expect(getStoredText()).toContain(booking.id));

  await signOut();

  await waitFor(() =>
    expect(getStoredText()).not.toMatch(
      new RegExp([member.id, member.firstName, member.refreshToken, booking.id].join('|')),
    ),
  );
});

test('a sign-out while offline removes the device token once the app is online again', async () => {
  const app = await renderApp(await server.createMember(), { path: '/account', controlValues: { Network: 'Offline' } });
  await signOut();
  expect(await server.getDeviceTokens()).toHaveLength(1);

  await app.restart();

  await waitFor(async () => expect(await server.getDeviceTokens()).toEqual([]));
});

test('deletion warns of the lost membership and credits, then ends at sign-in', async () => {
  const member = await server.createMember({ creditCount: 4, membership: { endsOn: '2027-03-14' } });
  await renderApp(member, { path: '/account' });

  await press('Delete account');
  await screen.findByText('You lose your membership until 14 Mar 2027 and 4 credits');
  await press('Delete my account');
  await press('Delete for good');

  expect(await screen.findByText('Sign in as a demo user')).toBeOnTheScreen();
  expect((await server.sendRequest(member, 'GET', '/me')).status).toBe(401);
});

test('a suspended member exports their data', async () => {
  await renderApp(await server.createMember({ suspendedAt: new Date() }));

  await press('Export my data');

  expect(await screen.findByText(/"firstName": "Marta"/)).toBeOnTheScreen();
});

test('version 1.9.0 must update when the minimum is 1.10.0', async () => {
  await server.updateSettings({ minimumAppVersion: '1.10.0' });

  await renderApp(await server.createMember(), { overrides: { appVersion: '1.9.0' } });

  expect(await screen.findByText('Update required')).toBeOnTheScreen();
});

test('a screen that throws is reported, and the app restarts at Home', async () => {
  // React logs the error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const DateTimePicker = () => {
    throw new Error('Picker failed');
  };
  await renderApp(await server.createTrainer(), { path: '/account/edit', overrides: { DateTimePicker } });
  await press(/^Date of birth/);

  await waitFor(async () =>
    expect(await server.getErrorReports()).toEqual([{ message: 'Picker failed', role: 'trainer' }]),
  );
  await press('Restart the app');

  expect(await screen.findByText('Hi, Ana')).toBeOnTheScreen();
  consoleError.mockRestore();
});
