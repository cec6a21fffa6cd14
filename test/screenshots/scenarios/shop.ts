import { press, setControl, stallRequests, failRequests, waitForText } from '../../preview/support/pageActions.ts';

const persona = 'credits';

function getPlan(gym, name) {
  return gym.database.selectFrom('plans').selectAll().where('name', '=', name).executeTakeFirstOrThrow();
}

async function updatePlan(gym, name, columns) {
  await gym.database.updateTable('plans').set(columns).where('name', '=', name).execute();
}

async function buyPlan(gym, name, paymentMethodToken = 'approved') {
  const plan = await getPlan(gym, name);
  const lines = [{ planId: plan.id, quantity: 1, unitCents: plan.priceCents }];
  return (await gym.callApi(persona, 'POST', '/orders', { id: crypto.randomUUID(), lines, paymentMethodToken })).order;
}

async function findOrder(gym, itemName) {
  const { items } = await gym.callApi(persona, 'GET', '/orders');
  return items.find((order) => order.items.some((item) => item.name === itemName));
}

async function fillCart(page) {
  await press(page, 'Add 10-class pack to cart');
  await press(page, 'Products', 'tab');
  await press(page, 'Add Steel bottle to cart');
}

/** Starts in the shop with a class pack and a bottle in the cart. */
function showWithCart(name, act, expectedText) {
  return {
    name,
    persona,
    path: '/shop?tab=packs',
    expectedText,
    async act(page, gym) {
      await fillCart(page);
      await act(page, gym);
    },
  };
}

async function openCheckout(page) {
  await press(page, 'Cart');
  await press(page, 'Checkout');
}

function payWithCard(cardLabel) {
  return async (page) => {
    await openCheckout(page);
    await press(page, `Test card: ${cardLabel}`);
    await press(page, 'Pay €107.00');
  };
}

function changePlanThenOpenCart(columns) {
  return async (page, gym) => {
    await updatePlan(gym, 'Steel bottle', columns);
    await press(page, 'Cart');
  };
}

function showProduct(state, planName, expectedText) {
  return {
    name: `product--${state}`,
    persona,
    expectedText,
    arrange: async (gym) => `/products/${(await getPlan(gym, planName)).id}`,
  };
}

function showOrder(state, itemName, expectedText) {
  return {
    name: `order--${state}`,
    persona,
    expectedText,
    arrange: async (gym) => `/orders/${(await findOrder(gym, itemName)).id}`,
  };
}

async function getSlotPickerPath(gym) {
  return `/appointments/${(await buyPlan(gym, 'Sports massage')).appointments[0].id}`;
}

const shop = [
  { name: 'shop--memberships', persona, path: '/shop', expectedText: 'Gym floor' },
  { name: 'shop--packs', persona, path: '/shop?tab=packs', expectedText: '10-class pack' },
  { name: 'shop--services', persona, path: '/shop?tab=services', expectedText: 'Sports massage' },
  showWithCart('shop--products', () => {}, 'View cart'),
  { name: 'shop--loading', persona, path: '/shop', arrange: (gym, page) => stallRequests(page, `${gym.apiUrl}/shop`) },
  {
    name: 'shop--error',
    persona,
    path: '/shop',
    arrange: (gym, page) => failRequests(page, `${gym.apiUrl}/shop`),
    expectedText: /Try again|Retry/,
  },
  {
    name: 'shop--empty',
    persona,
    path: '/shop',
    async arrange(gym) {
      await gym.database.updateTable('plans').set({ archivedAt: gym.clock.now() }).execute();
    },
    expectedText: 'No memberships yet',
  },
  showProduct('membership', 'Unlimited', 'Your new end date'),
  showProduct('service', 'Sports massage', 'Choose after paying'),
  showProduct('sold-out', 'Boxing gloves', 'Sold out'),
];

const checkout = [
  { name: 'cart--empty', persona, path: '/cart', expectedText: 'Your cart is empty' },
  showWithCart('cart--filled', (page) => press(page, 'Cart'), 'Total'),
  showWithCart('cart--price-changed', changePlanThenOpenCart({ priceCents: 2000 }), 'A price has changed'),
  showWithCart('cart--sold-out', changePlanThenOpenCart({ stockCount: 0 }), 'Remove or reduce'),
  showWithCart('checkout--form', openCheckout, 'Pay by card'),
  showWithCart(
    'checkout--offline',
    async (page) => {
      await openCheckout(page);
      await setControl(page, 'Network', 'Offline');
    },
    'You are offline',
  ),
  showWithCart(
    'checkout--card-error',
    async (page) => {
      await openCheckout(page);
      await press(page, 'Pay €107.00');
    },
    'Check your card details',
  ),
  showWithCart('checkout--declined', payWithCard('Declined'), 'Your card was declined'),
  showWithCart('checkout--3d-secure', payWithCard('3-D Secure'), 'Test Bank'),
  showWithCart('checkout--pending', payWithCard('Late confirmation'), 'Confirming your payment'),
  showWithCart('checkout--success', payWithCard('Approved'), 'You now have 14 credits'),
  {
    name: 'checkout--delayed',
    persona,
    async arrange(gym, page) {
      await page.clock.install();
      return `/checkout/${(await buyPlan(gym, 'Unlimited', 'late')).id}`;
    },
    async act(page) {
      await waitForText(page, 'Confirming your payment');
      await page.clock.fastForward('01:00');
    },
    expectedText: 'Your bank is taking longer',
  },
];

const orders = [
  { name: 'orders--list', persona, path: '/orders', expectedText: 'Ready for pickup' },
  { name: 'orders--empty', persona: 'expired', path: '/orders', expectedText: 'No orders yet' },
  showOrder('ready-for-pickup', 'Steel bottle', 'Show this order number'),
  showOrder('collected', 'Gym towel', 'Collected'),
  showOrder('refunded', 'Whey, 900 g', 'Refunded'),
  {
    name: 'order--withdrawal-form',
    persona,
    arrange: async (gym) => `/orders/${(await findOrder(gym, 'Steel bottle')).id}/withdrawal`,
    expectedText: 'Changed your mind?',
  },
  {
    name: 'order--withdrawal-requested',
    persona,
    async arrange(gym) {
      const order = await findOrder(gym, 'Sports massage');
      await gym.callApi(persona, 'POST', `/orders/${order.id}/withdrawal`, { reason: '' });
      return `/orders/${order.id}`;
    },
    expectedText: 'Reception has your request',
  },
];

const appointments = [
  {
    name: 'slot-picker--selected',
    persona,
    arrange: getSlotPickerPath,
    act: (page) => page.getByRole('radio').nth(1).click(),
    expectedText: /^Book \d/,
  },
  {
    name: 'slot-picker--slot-taken',
    persona,
    arrange: getSlotPickerPath,
    async act(page, gym) {
      await page.getByRole('radio').first().click();
      const { slots } = await gym.callApi(persona, 'GET', '/slots?kind=massage');
      await gym.database
        .updateTable('appointments')
        .set({ startsAt: new Date(slots[0].startsAt), endsAt: new Date(slots[0].endsAt) })
        .where('userId', '=', await gym.getUserId(persona))
        .where('status', '=', 'scheduled')
        .execute();
      await page.getByRole('button', { name: /^Book \d/ }).click();
    },
    expectedText: 'That time was just taken',
  },
  {
    name: 'slot-picker--no-slots',
    persona,
    async arrange(gym) {
      await gym.database.deleteFrom('appointmentSlots').execute();
      return getSlotPickerPath(gym);
    },
    expectedText: 'No free times yet',
  },
  {
    name: 'appointment--booked',
    persona,
    arrange: async (gym) => `/appointments/${(await findOrder(gym, 'Sports massage')).appointments[0].id}`,
    expectedText: 'Move it free',
  },
];

export const scenarios = [...shop, ...checkout, ...orders, ...appointments];
