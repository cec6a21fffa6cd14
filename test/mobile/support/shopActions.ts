import { press } from './renderApp';

/** From the Shop tab that lists `planName`. */
export async function openCheckoutWith(planName) {
  await press(`Add ${planName} to cart`);
  await press(/^View cart/);
  await press('Checkout');
}

/** `cardLabel` is the label of one of `testCards`. */
export async function payWithTestCard(cardLabel) {
  await press(`Test card: ${cardLabel}`);
  await press(/^Pay €/);
}
