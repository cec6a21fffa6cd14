import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, pickDateTime, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

async function selectOption(label, title) {
  await press(label);
  await press(title);
  await screen.findByRole('button', { name: `${label}, ${title}` });
}

test('a new class appears on its day with the capacity of its room', async () => {
  await server.createClassType({ name: 'Boxing' });
  await server.createRoom({ name: 'Ring', defaultCapacity: 16 });
  await renderApp(await server.createStaff(), { path: '/desk/timetable' });

  await press('Add a class');
  await selectOption('Class', 'Boxing');
  await pickDateTime('Start', '19:00');
  await selectOption('Trainer', 'Carla Mendes');
  await selectOption('Room', 'Ring');
  await press('Add to timetable');

  expect(
    await screen.findByRole('button', { name: /^Boxing at 19:00, Carla · Ring, 0 of 16 booked/ }),
  ).toBeOnTheScreen();
});

test('a capacity below the booked count is refused at its field', async () => {
  const session = await server.createSession({ bookedCount: 3 });
  await renderApp(await server.createStaff(), { path: `/desk/timetable/${session.id}/edit` });

  await fillField('Spots', '2');
  await press('Save');

  expect(await screen.findByText('3 people are already booked')).toBeOnTheScreen();
});

test("after a colleague's edit, saving is refused and their version can be loaded", async () => {
  const session = await server.createSession();
  await renderApp(await server.createStaff(), { path: `/desk/timetable/${session.id}/edit` });
  await fillField('Spots', '25');
  await server.editSession(await server.createStaff(), session, { startTime: '17:00' });

  await press('Save');
  await screen.findByText('A colleague has just changed this class. Nothing was saved.');
  await press('Load');

  expect(await screen.findByRole('button', { name: 'Start, 17:00' })).toBeOnTheScreen();
});

test('cancelling the following weeks states the refunds first', async () => {
  const staff = await server.createStaff();
  const session = await server.planSession(staff, { date: '2027-01-12', isWeekly: true });
  await server.bookSession(await server.createMember({ creditCount: 1 }), session);
  await renderApp(staff, { path: `/desk/timetable/${session.id}` });

  await press('Cancel class');
  await press('This and following weeks');
  await screen.findByText('Cancel 8 classes?');
  await screen.findByText(/^1 member will be notified, and 1 will be refunded/);
  await press('Yes, cancel');

  expect(await screen.findByText(/^This class was cancelled/)).toBeOnTheScreen();
});

test('staff correct a missed shift from the planner', async () => {
  await server.createShift(await server.createTrainer(), {
    plannedStartsAt: '2027-01-11T05:00:00+01:00',
    status: 'missed',
  });
  await renderApp(await server.createStaff(), { path: '/desk/shifts' });

  await press('Ana Ruiz, Today · No clock-in');
  await pickDateTime('Clock-in', '05:05');
  await pickDateTime('Clock-out', '09:00');
  await fillField('Reason', 'Phone was flat');
  await press('Save correction');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

test('a new class type appears in the list', async () => {
  await renderApp(await server.createOwner(), { path: '/owner/class-types' });

  await press('Add a class type');
  await fillField('Name', 'Barre');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Barre' })).toBeOnTheScreen();
});

test('a substitute takes over one week of a series', async () => {
  const staff = await server.createStaff();
  const session = await server.planSession(staff, { isWeekly: true });
  await renderApp(staff, { path: `/desk/timetable/${session.id}` });

  await press('Substitute trainer');
  await press('Carla Mendes');
  await press('Only this class');
  await press('Confirm change');

  expect(await screen.findByText('Mon 18 Jan 19:00 · Studio 1 · Carla')).toBeOnTheScreen();
});

test('a new shift appears in the planner', async () => {
  await server.createTrainer();
  await renderApp(await server.createStaff(), { path: '/desk/shifts' });

  await press('Add a shift');
  await selectOption('Employee', 'Ana Ruiz');
  await pickDateTime('Start', '15:00');
  await pickDateTime('End', '20:00');
  await press('Add shift');

  expect(await screen.findByRole('button', { name: 'Ana Ruiz, 15:00–20:00' })).toBeOnTheScreen();
});

test('an edited shift shows its new end in the planner', async () => {
  await server.createShift(await server.createTrainer(), { plannedStartsAt: '2027-01-11T15:00:00+01:00' });
  await renderApp(await server.createStaff(), { path: '/desk/shifts' });

  await press('Ana Ruiz, 15:00–19:00');
  await pickDateTime('End', '21:00');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Ana Ruiz, 15:00–21:00' })).toBeOnTheScreen();
});

test('a removed shift leaves the planner', async () => {
  await server.createShift(await server.createTrainer(), { plannedStartsAt: '2027-01-11T15:00:00+01:00' });
  await renderApp(await server.createStaff(), { path: '/desk/shifts' });

  await press('Ana Ruiz, 15:00–19:00');
  await press('Remove shift');
  await press('Remove');

  expect(await screen.findByText('No shifts this day')).toBeOnTheScreen();
});

test('a new closure states the classes that it cancels, then appears in the list', async () => {
  await server.createSession({ startsAt: '2027-01-13T19:00:00+01:00' });
  await renderApp(await server.createStaff(), { path: '/desk/timetable/closures' });

  await press('Add a closure');
  await pickDateTime('First day', '2027-01-13');
  await pickDateTime('Last day', '2027-01-14');
  await fillField('Reason', 'New flooring');
  await press('Add closure');
  await screen.findByText(/^1 class will be cancelled/);
  await press('Close the gym');

  expect(await screen.findByText('13 Jan – 14 Jan 2027')).toBeOnTheScreen();
});

test('a removed closure leaves the list', async () => {
  const staff = await server.createStaff();
  await server.addClosure(staff, '2027-01-13');
  await renderApp(staff, { path: '/desk/timetable/closures' });

  await press(/^Remove /);
  await press('Remove closure');

  expect(await screen.findByText('No closures planned')).toBeOnTheScreen();
});

test('a new room appears in the list', async () => {
  await renderApp(await server.createOwner(), { path: '/owner/rooms' });

  await press('Add a room');
  await fillField('Name', 'Loft');
  await fillField('Spots', '12');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Loft, 12 spots by default' })).toBeOnTheScreen();
});
