import type { Charge, PaymentEvent, PaymentGateway } from '@gym/server/ports/PaymentGateway';

/** The key is the payment method token. */
export const testCards = {
  approved: { number: '4242424242424242', label: 'Approved' },
  declined: { number: '4000000000000002', label: 'Declined' },
  insufficientFunds: { number: '4000000000009995', label: 'No funds' },
  authentication: { number: '4000002760003184', label: '3-D Secure' },
  late: { number: '4000000000007726', label: 'Late confirmation' },
};

export const FAKE_AUTHENTICATION_PATH = '/dev/payments/authentication';
export const FAKE_SIGNATURE_HEADER = 'x-fake-signature';

type WebhookSender = (body: string, headers: Record<string, string>) => Promise<void>;

export interface FakePaymentGateway extends PaymentGateway {
  /** By order id. */
  charges: Map<string, Charge>;
  /** `down` rejects a request before it has any effect, `timeout` after. */
  fault: 'down' | 'timeout' | null;
  /** Null drops every webhook. */
  sendWebhook: WebhookSender | null;
  /** Called for each charge of the late card, which stays processing until `settleCharge`. */
  onLateCharge: (orderId: string) => void;
  sendEvent(event: PaymentEvent): Promise<void>;
  /** Ends a charge that is processing or requires authentication, and sends its webhook. */
  settleCharge(orderId: string, isApproved: boolean): Promise<void>;
}

/** An in-memory gateway. It sends each webhook before it answers the request that caused it. */
export function createFakePaymentGateway(): FakePaymentGateway {
  const signature = crypto.randomUUID();
  const amountsByOrderId = new Map<string, number>();
  const refundKeys = new Set<string>();

  async function saveCharge(charge: Charge): Promise<Charge> {
    gateway.charges.set(charge.orderId, charge);
    if (charge.status === 'succeeded' || charge.status === 'failed') {
      await gateway.sendEvent({ type: 'chargeChanged', id: crypto.randomUUID(), charge });
    }
    return charge;
  }

  async function handleRequest<Result>(getResult: () => Promise<Result>): Promise<Result> {
    if (gateway.fault === 'down') {
      throw new Error('Fake payment gateway is down');
    }
    const result = await getResult();
    if (gateway.fault === 'timeout') {
      throw new Error('Fake payment gateway timed out');
    }
    return result;
  }

  const gateway: FakePaymentGateway = {
    charges: new Map(),
    fault: null,
    sendWebhook: null,
    onLateCharge() {},

    createCharge: (amountCents, orderId, paymentMethodToken) =>
      handleRequest(async () => {
        const existingCharge = gateway.charges.get(orderId);
        if (existingCharge) {
          return existingCharge;
        }
        amountsByOrderId.set(orderId, amountCents);
        if (paymentMethodToken === 'late') {
          gateway.onLateCharge(orderId);
        }
        return saveCharge(createTestCharge(amountCents, orderId, paymentMethodToken));
      }),

    getChargeStatus: (orderId) => handleRequest(async () => gateway.charges.get(orderId) ?? null),

    cancelCharge: (orderId, id) =>
      handleRequest(async () => {
        const charge = gateway.charges.get(orderId);
        return charge && charge.status !== 'requiresAuthentication'
          ? charge
          : saveCharge({ status: 'failed', id, orderId, failureReason: 'cancelled' });
      }),

    refundCharge: (chargeId, amountCents) =>
      handleRequest(async () => {
        const refundKey = `${chargeId}:${amountCents}`;
        const charge = [...gateway.charges.values()].find(({ id }) => id === chargeId);
        // Charges from before a restart of the dev server are unknown, and their refunds are accepted.
        if (refundKeys.has(refundKey) || charge?.status !== 'succeeded') {
          return;
        }
        const refundedCents = charge.refundedCents + amountCents;
        if (refundedCents > charge.amountCents) {
          throw new Error(`refundedCents ${refundedCents} exceeds amountCents ${charge.amountCents} of ${chargeId}`);
        }
        refundKeys.add(refundKey);
        await saveCharge({ ...charge, refundedCents });
      }),

    parseWebhook: (body, headers) => (headers[FAKE_SIGNATURE_HEADER] === signature ? JSON.parse(body) : null),

    async sendEvent(event) {
      await gateway.sendWebhook?.(JSON.stringify(event), { [FAKE_SIGNATURE_HEADER]: signature });
    },

    async settleCharge(orderId, isApproved) {
      const charge = gateway.charges.get(orderId);
      const amountCents = amountsByOrderId.get(orderId);
      if (
        amountCents === undefined ||
        (charge?.status !== 'processing' && charge?.status !== 'requiresAuthentication')
      ) {
        return;
      }
      const failureReason = charge.status === 'processing' ? 'declined' : 'authenticationFailed';
      await saveCharge(
        isApproved
          ? createTestCharge(amountCents, orderId, 'approved')
          : { status: 'failed', id: charge.id, orderId, failureReason },
      );
    },
  };
  return gateway;
}

function createTestCharge(amountCents: number, orderId: string, paymentMethodToken: string): Charge {
  const ids = { id: `fake_${orderId}`, orderId };
  switch (paymentMethodToken) {
    case 'approved':
      return { ...ids, status: 'succeeded', amountCents, currency: 'eur', refundedCents: 0 };
    case 'late':
      return { ...ids, status: 'processing' };
    case 'authentication':
      return { ...ids, status: 'requiresAuthentication', authenticationSecret: orderId };
    case 'insufficientFunds':
      return { ...ids, status: 'failed', failureReason: 'insufficientFunds' };
    default:
      return { ...ids, status: 'failed', failureReason: 'declined' };
  }
}
