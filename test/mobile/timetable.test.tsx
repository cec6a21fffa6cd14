import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

/** Opens the timetable with a booked class at 15:00 and a bookable one at 18:00, and waits until both lists are persisted. */
async function launchAndPersist() {
  const member = await server.createMember({ creditCount: 5 });
  await server.bookSession(member, await server.createSession());
  await server.createSession({ className: 'Boxing', startsAt: '2027-01-11T18:00:00+01:00' });
  const app = await renderApp(member, { path: '/timetable' });
  await waitFor(() =>
    expect(app.storageEntries.get('persist:root')).toMatch(
      /getTimetable.*getUpcomingBookings|getUpcomingBookings.*getTimetable/,
    ),
  );
  return app;
}

test('opens on the first day with a bookable class, which one tap books', async () => {
  const member = await server.createMember({ creditCount: 5 });
  await server.createSession({ startsAt: '2027-01-11T10:10:00+01:00' });
  await server.createSession({ className: 'Boxing', startsAt: '2027-01-13T07:00:00+01:00', bookedCount: 17 });
  await renderApp(member, { path: '/timetable' });
  await screen.findByText('3/20 left');

  await press('Book: Boxing at 07:00');

  expect(await screen.findByRole('button', { name: 'Booked: Boxing at 07:00' })).toBeOnTheScreen();
});

test('filters by class type', async () => {
  await launchAndPersist();

  await press('Show Boxing');

  expect(screen.getAllByRole('button', { name: /^\w+ at \d\d:\d\d/ })).toHaveLength(1);
});

test('filters by trainer', async () => {
  const trainer = await server.createTrainer({ firstName: 'Leo', lastName: 'Marín' });
  await server.createSession({ className: 'Spinning', trainerId: trainer.id });
  await server.createSession();
  await renderApp(await server.createMember(), { path: '/timetable' });

  await press('Filter by trainer: all');
  await press('Leo Marín');

  await screen.findByRole('button', { name: 'Filter by trainer: Leo Marín' });
  expect(screen.getByRole('button', { name: /^\w+ at 15:00/ })).toHaveAccessibleName(/^Spinning/);
});

test('says so on a day without classes', async () => {
  await launchAndPersist();

  await press('Tuesday 12 January', 'tab');

  expect(await screen.findByText('No classes this day')).toBeOnTheScreen();
});

test('offers the waitlist when the last spot goes before the tap arrives', async () => {
  const session = await server.createSession({ capacity: 1 });
  await renderApp(await server.createMember({ creditCount: 5 }), { path: '/timetable' });
  await screen.findByText('1/1 left');
  await server.createBooking(await server.createMember(), session);

  await press('Book: Yoga at 15:00');

  expect(await screen.findByText(/The last spot was just taken/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Waitlist: Yoga at 15:00' })).toBeOnTheScreen();
});

test('is read-only after a restart while offline', async () => {
  const app = await launchAndPersist();

  await app.restart({ path: '/timetable', controlValues: { Network: 'Offline' } });

  expect(await screen.findByRole('button', { name: 'Book: Boxing at 18:00' })).toBeDisabled();
});

test('My bookings opens from the cache after a restart while offline', async () => {
  const app = await launchAndPersist();

  await app.restart({ path: '/bookings', controlValues: { Network: 'Offline' } });

  expect(await screen.findByRole('button', { name: 'Yoga, Today 15:00, Booked' })).toBeOnTheScreen();
});

test('shows the cache at once and the retry banner after the timeout when the server does not answer', async () => {
  const app = await launchAndPersist();
  const sockets = [];
  const silentServer = createServer((socket) => sockets.push(socket)).listen(0, '127.0.0.1');
  await once(silentServer, 'listening');

  await app.restart({ path: '/timetable', overrides: { apiUrl: `http://127.0.0.1:${silentServer.address().port}` } });

  await screen.findByRole('button', { name: 'Book: Boxing at 18:00' });
  expect(await screen.findAllByRole('button', { name: 'Retry' })).not.toHaveLength(0);
  sockets.forEach((socket) => socket.destroy());
  silentServer.close();
});

test('My bookings cancels from the row menu', async () => {
  const member = await server.createMember({ creditCount: 5 });
  await server.bookSession(member, await server.createSession());
  await renderApp(member, { path: '/bookings' });

  await press('Options: Yoga, Today 15:00');
  await press('Cancel booking');

  expect(await screen.findByText('No bookings yet — see the timetable')).toBeOnTheScreen();
});

test('My bookings adds a class to the calendar at its instant', async () => {
  const member = await server.createMember({ creditCount: 5 });
  await server.bookSession(member, await server.createSession());
  await renderApp(member, { path: '/bookings' });

  await press('Options: Yoga, Today 15:00');
  await press('Add to calendar');

  expect(await screen.findByText(/2027-01-11T14:00:00.000Z/)).toBeOnTheScreen();
});

test('My bookings shows the outcome of each past booking', async () => {
  const member = await server.createMember();
  const outcomes = [
    { status: 'attended' },
    { status: 'noShow' },
    { status: 'cancelled', cancellationReason: 'member' },
  ];
  for (const [index, outcome] of outcomes.entries()) {
    await server.createBooking(
      member,
      await server.createSession({ startsAt: `2027-01-0${9 - index}T19:00:00+01:00` }),
      outcome,
    );
  }
  await renderApp(member, { path: '/bookings' });

  await press('Past', 'tab');

  await screen.findByText('Attended');
  expect(screen.getAllByText(/^(Attended|No-show|Cancelled)$/)).toHaveLength(3);
});
