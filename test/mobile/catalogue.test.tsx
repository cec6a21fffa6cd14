import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

test('staff add a class pack with a decimal comma in its price', async () => {
  await renderApp(await server.createStaff(), { path: '/desk/catalogue' });
  await press('Add an item');
  await press(/^Class pack/);
  await fillField('Name', 'Five classes');
  await fillField('Price in €', '49,9');
  await fillField('Credits', '5');

  await press('Put on sale');

  expect(await screen.findByRole('button', { name: 'Five classes, 5 credits · no expiry, €49.90' })).toBeOnTheScreen();
});

test('an ambiguous price is refused at its field', async () => {
  await renderApp(await server.createStaff(), { path: '/desk/catalogue/new?kind=massage' });
  await fillField('Price in €', '1.200');

  await press('Put on sale');

  expect(await screen.findByText('Enter a price from €0.50 to €10,000')).toBeOnTheScreen();
});

test('a stock edit that a sale overtook names the new stock, and can then be saved', async () => {
  const product = await server.createProduct({ stockCount: 5 });
  await renderApp(await server.createStaff(), { path: '/desk/catalogue' });
  await press(/^Steel bottle/);
  await fillField('In stock', '15');
  await server.buyPlans(await server.createMember(), [product]);
  await press('Save');
  await screen.findByText(/The stock changed to 4/);

  await fillField('In stock', '14');
  await press('Save');

  expect(await screen.findByText('14 in stock')).toBeOnTheScreen();
});
