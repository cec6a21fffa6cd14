import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

test('offline, Open door shows the offline message and starts no scan', async () => {
  const member = await server.createMember({ membership: {} });
  const { dependencies } = await renderApp(member, { controlValues: { Network: 'Offline' } });
  const scan = jest.spyOn(dependencies.bluetoothClient, 'scan');

  await press('Open door');

  expect(await screen.findByText('Connect to the internet to open the door')).toBeOnTheScreen();
  expect(scan).not.toHaveBeenCalled();
});
