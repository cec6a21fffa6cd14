import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pickDateTime, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

async function signInAsNewUser() {
  await renderApp(null);
  await press('Sign in as a demo user');
  await press(/^Nora Blanco/);
  await screen.findByText('About you');
}

async function submitOnboarding(birthDate) {
  await fillField('Phone', '+34 612 345 678');
  await pickDateTime('Date of birth', birthDate);
  await fireEvent(screen.getByRole('switch', { name: "I accept the gym's terms" }), 'valueChange', true);
  await press('Continue');
}

test('a new user reaches Home through onboarding, with the name that the provider supplied', async () => {
  await signInAsNewUser();

  await submitOnboarding('1990-05-17');

  expect(await screen.findByText('Hi, Nora')).toBeOnTheScreen();
});

test('onboarding shows each missing value at its field', async () => {
  await signInAsNewUser();

  await press('Continue');

  expect(await screen.findByText(/Enter a phone number/)).toBeOnTheScreen();
  expect(screen.getByText('Choose the date of birth')).toBeOnTheScreen();
  expect(screen.getByText('Accept the terms to continue')).toBeOnTheScreen();
});

test('a refusal by the server keeps what was typed', async () => {
  await signInAsNewUser();

  await submitOnboarding('2015-05-17');

  await screen.findByText('You must be at least 16 to join');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+34 612 345 678');
});

test('cancelling the account sheet stays on Sign-in without an error', async () => {
  await renderApp(null);
  await press('Sign in as a demo user');

  await press('Cancel');

  await screen.findByRole('button', { name: 'Sign in as a demo user' });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('"Try again" signs in once the server can be reached', async () => {
  const app = await renderApp(null, { controlValues: { Network: 'Offline' } });
  await press('Sign in as a demo user');
  await screen.findByRole('button', { name: 'Try again' });
  await app.setControl('Network', 'Online');

  await press('Try again');
  await press(/^Nora Blanco/);

  expect(await screen.findByText('About you')).toBeOnTheScreen();
});

test('an expired access token is refreshed without signing the member out', async () => {
  const member = await server.createMember({ creditCount: 5 });
  await server.createSession();
  await renderApp(member, { path: '/timetable' });
  await screen.findByText('20/20 left');
  await server.setTime('2027-01-11T12:00:00+01:00');

  await press('Book: Yoga at 15:00');

  expect(await screen.findByText('19/20 left')).toBeOnTheScreen();
});

test('a device that was signed out elsewhere returns to Sign-in and erases its tokens', async () => {
  const member = await server.createMember({ creditCount: 5 });
  const app = await renderApp(member);
  await screen.findByText('No class booked');
  await server.callApi(null, 'POST', '/auth/sign-out', { refreshToken: member.refreshToken });

  await app.restart();

  await screen.findByRole('button', { name: 'Sign in as a demo user' });
  await waitFor(() => expect(app.storageEntries.has('auth.tokens')).toBe(false));
});
