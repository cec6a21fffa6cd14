import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

test('adding a reader shows a key that the server accepts', async () => {
  await renderApp(await server.createOwner(), { path: '/owner/readers' });
  await press('Add a reader');
  await fillField('Name', 'Side door');

  await press('Create key');

  const key = (await screen.findByText(/^[0-9a-f]{64}$/)).props.children;
  expect(await server.sendReaderRequest({ key }, '/door/heartbeats')).toMatchObject({ status: 204 });
});

test('revoking a reader shows it as revoked', async () => {
  await server.createReader({ name: 'Side door' });
  await renderApp(await server.createOwner(), { path: '/owner/readers' });

  await press('Revoke Side door');
  await press('Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('choosing a shorter period leaves out older sales', async () => {
  await server.createSaleRow({ paidAt: '2026-12-20T12:00+01', cents: 6900 });
  await server.createSaleRow({ paidAt: '2027-01-10T12:00+01', cents: 1250 });
  await renderApp(await server.createStaff(), { path: '/desk/reports' });
  await screen.findByText(/^€81.50 from 2 orders/);

  await press('Last 7 days');

  expect(await screen.findByText('€12.50 from 1 order · €0.00 refunded')).toBeOnTheScreen();
});

test('the owner shares an export of the chosen period', async () => {
  await renderApp(await server.createOwner(), { path: '/desk/reports' });
  await screen.findByText('Sales net of refunds');

  await press('Export');
  await press('Payments and refunds');

  expect(await screen.findByText('Share payments-2026-12-13-to-2027-01-11.csv')).toBeOnTheScreen();
});
