import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

async function clockInAt(location) {
  const trainer = await server.createTrainer();
  await server.createShift(trainer, { plannedStartsAt: '2027-01-11T10:10:00+01:00' });
  await renderApp(trainer, { path: '/work/shifts', controlValues: { Location: location } });

  await press('Clock in');
  await press('Continue');
  return trainer;
}

test('a trainer 1 km from the gym is refused with the location message', async () => {
  const trainer = await clockInAt('1 km away');

  expect(await screen.findByText('You must be at the gym to clock in')).toBeOnTheScreen();
  expect(await server.getShiftRows(trainer)).toMatchObject([{ status: 'planned' }]);
});

test('a trainer at the gym 10 minutes before the shift opens it with the clock-in time', async () => {
  const trainer = await clockInAt('At the gym');

  expect(await screen.findByText('On shift since 10:00')).toBeOnTheScreen();
  expect(await server.getShiftRows(trainer)).toMatchObject([{ status: 'open' }]);
});
