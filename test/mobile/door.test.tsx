import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

async function renderAtReader(options = {}) {
  await server.registerSimulatedReader();
  return renderApp(await server.createMember({ membership: {} }), options);
}

/** Taps Open door with no reader in range, and resolves to the signal that ends the scan. */
async function startEndlessScan() {
  const { dependencies } = await renderAtReader({ controlValues: { 'Door reader': 'Absent' } });
  const scan = jest.spyOn(dependencies.bluetoothClient, 'scan');
  await press('Open door');
  await waitFor(() => expect(scan).toHaveBeenCalled());
  return scan.mock.calls[0][1];
}

test('a deep link waits for a tap', async () => {
  await renderAtReader({ path: '/door' });

  expect(await screen.findByRole('heading', { name: 'Ready' })).toBeOnTheScreen();
  expect(await server.getDoorTokenRows()).toEqual([]);
});

test('a launch from the quick action opens the door without a tap', async () => {
  await renderAtReader({ controlValues: { 'Quick action': 'Open door' } });

  expect(await screen.findByRole('heading', { name: 'Opened' })).toBeOnTheScreen();
});

test('the first use explains Bluetooth, asks for it, and then opens', async () => {
  await renderAtReader({ controlValues: { Bluetooth: 'Not asked yet' } });
  await press('Open door');

  await press('Continue');
  await press('Allow');

  expect(await screen.findByRole('heading', { name: 'Opened' })).toBeOnTheScreen();
});

test('Bluetooth off links to its settings', async () => {
  await renderAtReader({ controlValues: { Bluetooth: 'Off' } });
  await press('Open door');

  await press('Open Settings');

  expect(await screen.findByText('The phone opens its bluetooth settings here.')).toBeOnTheScreen();
});

test('an expired member reads the end date and is offered a renewal', async () => {
  await renderApp(await server.createMember({ membership: { endsOn: '2027-01-03' } }));

  await press('Open door');

  expect(await screen.findByText('Your membership ended on 3 January.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Renew membership' })).toBeOnTheScreen();
});

test('closing the screen stops the scan', async () => {
  const scanSignal = await startEndlessScan();

  await press('Close');

  await waitFor(() => expect(scanSignal.aborted).toBe(true));
});

test('going to the background stops the scan', async () => {
  AppState.addEventListener.mockClear();
  const scanSignal = await startEndlessScan();

  await act(() =>
    AppState.addEventListener.mock.calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener('background')),
  );

  expect(scanSignal.aborted).toBe(true);
});
