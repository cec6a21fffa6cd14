import type { PaymentGateway } from '@gym/server/ports/PaymentGateway';

export type FakePaymentGateway = PaymentGateway;

export function createFakePaymentGateway(): FakePaymentGateway {
  return {};
}
