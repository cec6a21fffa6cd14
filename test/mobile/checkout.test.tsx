import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';
import { openCheckoutWith, payWithTestCard } from './support/shopActions';

async function openCheckout() {
  const member = await server.createMember();
  await server.createClassPack();
  const app = await renderApp(member, { path: '/shop?tab=packs' });
  await openCheckoutWith('10-class pack');
  return { member, app };
}

async function getOrders(member) {
  return (await server.callApi(member, 'GET', '/orders')).items;
}

function waitUntilPersisted(app, text) {
  return waitFor(() => expect(JSON.parse(app.storageEntries.get('persist:root')).cart).toContain(text));
}

test('a member who came to book a class sees the memberships that include classes first', async () => {
  const session = await server.createSession();
  await server.createPlan({ name: 'Floor', priceCents: 3900, hasUnlimitedClasses: false });
  await server.createPlan({ name: 'Unlimited', priceCents: 6900, hasUnlimitedClasses: true });

  await renderApp(await server.createMember(), { path: `/shop?tab=memberships&sessionId=${session.id}` });
  await screen.findByText('Yoga, Today 15:00');

  const [firstCategory, secondCategory] = screen.getAllByText(/^30 days · /);
  expect(firstCategory).toHaveTextContent('30 days · Every class included');
  expect(secondCategory).toHaveTextContent('30 days · Classes not included');
});

test('the cart survives a restart', async () => {
  const { app } = await openCheckout();
  await waitUntilPersisted(app, '10-class pack');

  await app.restart({ path: '/shop' });

  expect(await screen.findByRole('button', { name: 'View cart · 1 item, €89.00' })).toBeOnTheScreen();
});

test('a double tap on Pay charges once', async () => {
  await openCheckout();
  await press('Test card: Approved');
  const payButton = screen.getByRole('button', { name: 'Pay €89.00' });

  await fireEvent.press(payButton);
  await fireEvent.press(payButton);

  await screen.findByText('You now have 10 credits.');
  expect(await server.getFakeCharges()).toHaveLength(1);
});

test('a payment whose response is lost still ends in its success screen', async () => {
  await openCheckout();
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (options?.method === 'POST' && url.endsWith('/orders')) {
      fetchSpy.mockRestore();
      throw new TypeError('Network request failed');
    }
    return response;
  });

  await payWithTestCard('Approved');

  expect(await screen.findByText('You now have 10 credits.')).toBeOnTheScreen();
});

test('a second card pays after the first was declined', async () => {
  await openCheckout();
  await payWithTestCard('Declined');
  await screen.findByText('Your card was declined');

  await payWithTestCard('Approved');

  expect(await screen.findByText('You now have 10 credits.')).toBeOnTheScreen();
});

test('a price that changed since the plan was added is shown at checkout', async () => {
  const pack = await server.createClassPack();
  await renderApp(await server.createMember(), { path: '/shop?tab=packs' });
  await press('Add 10-class pack to cart');
  await server.updatePlanRow(pack, { priceCents: 9900 });

  await press(/^View cart/);
  await press('Checkout');

  expect(await screen.findByRole('button', { name: 'Pay €99.00' })).toBeOnTheScreen();
  expect(screen.getByText('10-class pack was €89.00 and now costs €99.00.')).toBeOnTheScreen();
});

test('approving 3-D Secure completes the payment', async () => {
  await openCheckout();
  await payWithTestCard('3-D Secure');

  await press('Approve');

  expect(await screen.findByText('You now have 10 credits.')).toBeOnTheScreen();
});

test('rejecting 3-D Secure fails the payment and says why', async () => {
  await openCheckout();
  await payWithTestCard('3-D Secure');

  await press('Reject');

  expect(await screen.findByText('Your bank could not verify you')).toBeOnTheScreen();
});

test('a pending payment turns into a success when the bank confirms it', async () => {
  const { member } = await openCheckout();
  await payWithTestCard('Late confirmation');
  await screen.findByText('Confirming your payment');

  await server.settleFakeCharge((await getOrders(member))[0]);

  expect(await screen.findByText('You now have 10 credits.')).toBeOnTheScreen();
});

test('a payment confirmed while the app was closed empties the cart', async () => {
  const { member, app } = await openCheckout();
  await payWithTestCard('Late confirmation');
  await screen.findByText('Confirming your payment');
  const [order] = await getOrders(member);
  await waitUntilPersisted(app, order.id);
  await screen.unmount();
  await server.settleFakeCharge(order);

  await renderApp(member, { path: '/cart', storageEntries: app.storageEntries });

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});
