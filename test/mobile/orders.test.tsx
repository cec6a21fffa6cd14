import { createStripeCardInput } from '@gym/mobile/src/adapters/stripeCardInput';
import { redirectSystemPath } from '@gym/mobile/src/app/+native-intent';
import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';
import { openCheckoutWith, payWithTestCard } from './support/shopActions';

const SLOT_TIME = '2027-01-14T10:00:00+01:00';

test('a massage leads to the slot picker after the purchase', async () => {
  const member = await server.createMember();
  await server.createService();
  await server.createAppointmentSlot({ startsAt: SLOT_TIME });
  await renderApp(member, { path: '/shop?tab=services' });
  await openCheckoutWith('Sports massage');
  await payWithTestCard('Approved');

  await press('Choose a time');
  await press('10:00 with Ana', 'radio');
  await press('Book 10:00–11:00');

  expect(await screen.findByText('Thu 14 Jan · 10:00–11:00')).toBeOnTheScreen();
});

test('an appointment is listed in My bookings', async () => {
  const member = await server.createMember();
  await server.chooseSlot(
    member,
    await server.buyAppointment(member),
    await server.createAppointmentSlot({ startsAt: SLOT_TIME }),
  );

  await renderApp(member, { path: '/bookings' });

  expect(
    await screen.findByRole('button', { name: 'Sports massage, Thu 14 Jan 10:00 · Ana, Booked' }),
  ).toBeOnTheScreen();
});

test('an order shows its withdrawal request once it is sent', async () => {
  const member = await server.createMember();
  await server.buyPlans(member, [await server.createProduct()]);
  await renderApp(member, { path: '/orders' });
  await press(/Steel bottle, €18.00, Ready for pickup/);
  await press(/^Withdraw from this order/);
  await fillField('Reason (optional)', 'Wrong colour');

  await press('Request withdrawal');

  expect(await screen.findByText('Reception has your request')).toBeOnTheScreen();
});

describe('Stripe card input', () => {
  function createCardInput(overrides) {
    return createStripeCardInput({ initStripe: async () => {}, ...overrides }, 'pk_test_example');
  }

  test("returns the payment method's id as the token", async () => {
    const cardInput = createCardInput({ createPaymentMethod: async () => ({ paymentMethod: { id: 'pm_1' } }) });

    expect(await cardInput.createPaymentMethodToken()).toBe('pm_1');
  });

  test('returns no token when Stripe resolves with an error', async () => {
    const cardInput = createCardInput({ createPaymentMethod: async () => ({ error: { code: 'Failed' } }) });

    expect(await cardInput.createPaymentMethodToken()).toBeNull();
  });

  test('hands the link that returns from a challenge to Stripe', async () => {
    const handleURLCallback = jest.fn();
    const cardInput = createCardInput({
      handleURLCallback,
      async handleNextAction(_secret, returnUrl) {
        const [, onUrl] = Linking.addEventListener.mock.lastCall;
        onUrl({ url: `${returnUrl}?payment_intent=pi_1` });
        return {};
      },
    });

    await cardInput.authenticatePayment('pi_1_secret');

    expect(handleURLCallback).toHaveBeenCalledWith('gym://payment-return?payment_intent=pi_1');
  });

  test.each([
    ['gym://payment-return?payment_intent=pi_1', null],
    ['gym://door', 'gym://door'],
  ])('routes the link %s to %s', (path, expectedPath) => {
    expect(redirectSystemPath({ path })).toBe(expectedPath);
  });

  test('reports a dismissed challenge as not authenticated', async () => {
    const cardInput = createCardInput({ handleNextAction: async () => ({ error: { code: 'Canceled' } }) });

    expect(await cardInput.authenticatePayment('pi_1_secret')).toBe(false);
  });
});
