import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';
import { openCheckoutWith, payWithTestCard } from '../mobile/support/shopActions';

async function openCheckoutWithClassPack() {
  const member = await server.createMember({ creditCount: 2 });
  await server.createClassPack();
  await renderApp(member, { path: '/shop?tab=packs' });
  await openCheckoutWith('10-class pack');
  return member;
}

test('paying for a 10-class pack with a test card pays the order and adds 10 credits', async () => {
  const member = await openCheckoutWithClassPack();

  await payWithTestCard('Approved');

  expect(await screen.findByText('You now have 12 credits.')).toBeOnTheScreen();
  const { items } = await server.callApi(member, 'GET', '/orders');
  expect(items).toMatchObject([{ status: 'paid' }]);
  expect(screen.getByText(`Order #${items[0].orderNumber}`)).toBeOnTheScreen();
});

test('a declined test card fails the order and keeps the cart', async () => {
  const member = await openCheckoutWithClassPack();

  await payWithTestCard('Declined');

  expect(await screen.findByText('Your card was declined')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay €89.00' })).toBeEnabled();
  expect((await server.callApi(member, 'GET', '/orders')).items).toMatchObject([{ status: 'failed' }]);
  expect(await server.getCreditBalance(member)).toBe(2);
});
