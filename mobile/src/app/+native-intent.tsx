import { PAYMENT_RETURN_URL } from '@gym/contract/orders';

/** The return from a bank's page is not a route: null leaves Checkout on screen while the card input handles it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(PAYMENT_RETURN_URL) ? null : path;
}
