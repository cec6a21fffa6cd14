import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

async function openAttendees(bookedCount) {
  const trainer = await server.createTrainer();
  const session = await server.createSession({
    trainerId: trainer.id,
    startsAt: '2027-01-11T10:00:00+01:00',
    bookedCount,
  });
  await renderApp(trainer, { path: `/work/attendees/${session.id}` });
}

test('a denied location has its own message and a link to Settings', async () => {
  const trainer = await server.createTrainer();
  await server.createShift(trainer);
  await renderApp(trainer, { path: '/work/shifts', controlValues: { Location: 'Permission denied' } });

  await press('Clock in');
  await press('Continue');

  expect(await screen.findByText('Allow location access to clock in.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('clocking out moves the shift to the history', async () => {
  const trainer = await server.createTrainer();
  await server.createShift(trainer, {
    plannedStartsAt: '2027-01-11T06:00:00+01:00',
    status: 'open',
    clockedInAt: '2027-01-11T05:51:00+01:00',
  });
  await renderApp(trainer, { path: '/work/shifts' });

  await press('Clock out');
  await press('End shift');

  expect(await screen.findByText('05:51–10:00')).toBeOnTheScreen();
  expect(screen.getByText('4 h this month')).toBeOnTheScreen();
});

test('a trainer marks one attendee and then the rest', async () => {
  await openAttendees(3);

  await press('Member 1', 'checkbox');
  await screen.findByLabelText('Present: 1/3');
  await press('Mark all present');

  expect(await screen.findByLabelText('Present: 3/3')).toBeOnTheScreen();
});

test('a walk-in appears on the list as present', async () => {
  await server.createMember({ firstName: 'Hugo', lastName: 'Muñoz', creditCount: 1 });
  await openAttendees(0);

  await press('Add a walk-in');
  await fillField('Name, phone or number', 'munoz');
  await press('Add Hugo Muñoz');
  await press('Add to class');

  expect(await screen.findByRole('checkbox', { name: 'Hugo Muñoz', checked: true })).toBeOnTheScreen();
});

test("a deep link to another trainer's attendee list is refused", async () => {
  const session = await server.createSession({ bookedCount: 1 });

  await renderApp(await server.createTrainer(), { path: `/work/attendees/${session.id}` });

  expect(await screen.findByText('Your account is not allowed to do that.')).toBeOnTheScreen();
});
