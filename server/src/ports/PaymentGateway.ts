import type { PaymentFailureReason } from '@gym/contract/orders';

/** The gateway's view of one order's payment at some moment. */
export type Charge =
  | { status: 'processing'; id: string; orderId: string }
  | { status: 'requiresAuthentication'; id: string; orderId: string; authenticationSecret: string }
  /** `id` is null when the gateway refused the request without creating a charge. */
  | { status: 'failed'; id: string | null; orderId: string; failureReason: PaymentFailureReason }
  | { status: 'succeeded'; id: string; orderId: string; amountCents: number; currency: string; refundedCents: number };

export type PaymentEvent =
  | { type: 'chargeChanged'; id: string; charge: Charge }
  | { type: 'refundFailed' | 'disputeOpened'; id: string; chargeId: string }
  /** Authentic, but about nothing that this application handles. */
  | { type: 'irrelevant'; id: string };

/** A rejected promise means that the outcome is unknown. A declined card resolves to a failed charge. */
export interface PaymentGateway {
  /** Charges in EUR. Repeating it with the same `orderId` creates no second charge. */
  createCharge(amountCents: number, orderId: string, paymentMethodToken: string): Promise<Charge>;
  /** Searches by `orderId` if `chargeId` is null, and resolves to null if there is no such charge. */
  getChargeStatus(orderId: string, chargeId: string | null): Promise<Charge | null>;
  /** Resolves to the resulting charge, which is not failed if it was too late to cancel. */
  cancelCharge(orderId: string, chargeId: string): Promise<Charge>;
  /** Repeating it with the same arguments refunds once. */
  refundCharge(chargeId: string, amountCents: number): Promise<void>;
  /** Returns null unless the gateway signed `body`. */
  parseWebhook(body: string, headers: Record<string, string | string[] | undefined>): PaymentEvent | null;
}
