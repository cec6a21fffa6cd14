import { PAYMENT_RETURN_URL, type PaymentFailureReason } from '@gym/contract/orders';
import type { Logger } from 'pino';
import Stripe from 'stripe';
import { z } from 'zod';
import type { Charge, PaymentEvent, PaymentGateway } from '../ports/PaymentGateway.ts';

// Two attempts and the delay between them end before the app's 10 s timeout.
const CLIENT_OPTIONS = { timeout: 4000, maxNetworkRetries: 1 };

const FAILURE_REASONS: Record<string, PaymentFailureReason> = {
  insufficient_funds: 'insufficientFunds',
  expired_card: 'expiredCard',
  incorrect_cvc: 'incorrectCvc',
  invalid_cvc: 'incorrectCvc',
  payment_intent_authentication_failure: 'authenticationFailed',
  processing_error: 'processingError',
};

function getFailureReason(error: { code?: string; decline_code?: string } | null): PaymentFailureReason {
  return FAILURE_REASONS[error?.decline_code ?? ''] ?? FAILURE_REASONS[error?.code ?? ''] ?? 'declined';
}

function toCharge(intent: Stripe.PaymentIntent, orderId: string): Charge {
  const { id, status, latest_charge: latestCharge } = intent;
  if (status === 'succeeded') {
    const refundedCents = latestCharge && typeof latestCharge === 'object' ? latestCharge.amount_refunded : 0;
    return {
      status: 'succeeded',
      id,
      orderId,
      amountCents: intent.amount_received,
      currency: intent.currency,
      refundedCents,
    };
  }
  if (status === 'requires_action' && intent.client_secret) {
    return { status: 'requiresAuthentication', id, orderId, authenticationSecret: intent.client_secret };
  }
  // Stripe has no failed status: a failed attempt returns the intent to requires_payment_method.
  if (status === 'requires_payment_method') {
    return { status: 'failed', id, orderId, failureReason: getFailureReason(intent.last_payment_error) };
  }
  if (status === 'canceled') {
    return { status: 'failed', id, orderId, failureReason: 'cancelled' };
  }
  return { status: 'processing', id, orderId };
}

/** Other integrations on the same Stripe account create payments without an order id. */
function findOrderId(metadata: Stripe.Metadata): string | undefined {
  return z.uuid().safeParse(metadata.order_id).data;
}

function toPaymentEvent(event: Stripe.Event): PaymentEvent {
  const { id } = event;
  const irrelevantEvent = { type: 'irrelevant', id } as const;

  switch (event.type) {
    case 'payment_intent.succeeded':
    case 'payment_intent.payment_failed':
    case 'payment_intent.canceled': {
      const orderId = findOrderId(event.data.object.metadata);
      return orderId ? { type: 'chargeChanged', id, charge: toCharge(event.data.object, orderId) } : irrelevantEvent;
    }
    case 'charge.refunded': {
      const {
        payment_intent: chargeId,
        metadata,
        amount: amountCents,
        currency,
        amount_refunded: refundedCents,
      } = event.data.object;
      const orderId = findOrderId(metadata);
      if (!orderId || typeof chargeId !== 'string') {
        return irrelevantEvent;
      }
      return {
        type: 'chargeChanged',
        id,
        charge: { status: 'succeeded', id: chargeId, orderId, amountCents, currency, refundedCents },
      };
    }
    case 'refund.failed':
    case 'charge.dispute.created': {
      const chargeId = event.data.object.payment_intent;
      const type = event.type === 'refund.failed' ? 'refundFailed' : 'disputeOpened';
      return typeof chargeId === 'string' ? { type, id, chargeId } : irrelevantEvent;
    }
    default:
      return irrelevantEvent;
  }
}

interface StripeOptions {
  secretKey: string;
  webhookSecret: string;
  logger: Logger;
  /** Defaults to Stripe's API. */
  connection?: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol' | 'timeout'>;
}

export function createStripePaymentGateway({
  secretKey,
  webhookSecret,
  logger,
  connection,
}: StripeOptions): PaymentGateway {
  const stripe = new Stripe(secretKey, { ...CLIENT_OPTIONS, ...connection });

  async function retrieveCharge(orderId: string, chargeId: string): Promise<Charge> {
    return toCharge(await stripe.paymentIntents.retrieve(chargeId, { expand: ['latest_charge'] }), orderId);
  }

  return {
    async createCharge(amountCents, orderId, paymentMethodToken) {
      try {
        const intent = await stripe.paymentIntents.create(
          {
            amount: amountCents,
            currency: 'eur',
            payment_method: paymentMethodToken,
            allowed_payment_method_types: ['card'],
            confirm: true,
            use_stripe_sdk: true,
            return_url: PAYMENT_RETURN_URL,
            metadata: { order_id: orderId },
          },
          { idempotencyKey: `charge-${orderId}` },
        );
        return toCharge(intent, orderId);
      } catch (error) {
        if (error instanceof Stripe.errors.StripeCardError) {
          return {
            status: 'failed',
            id: error.payment_intent?.id ?? null,
            orderId,
            failureReason: getFailureReason(error),
          };
        }
        // Stripe refused the parameters or the key, so nothing was charged.
        if (
          error instanceof Stripe.errors.StripeInvalidRequestError ||
          error instanceof Stripe.errors.StripeAuthenticationError
        ) {
          logger.error({ err: error, orderId }, 'Stripe refused the charge');
          return { status: 'failed', id: null, orderId, failureReason: 'processingError' };
        }
        throw error;
      }
    },

    async getChargeStatus(orderId, chargeId) {
      if (chargeId) {
        return retrieveCharge(orderId, chargeId);
      }
      const { data } = await stripe.paymentIntents.search({ query: `metadata['order_id']:'${orderId}'` });
      // The search index lags, so the status comes from the intent itself.
      return data[0] ? retrieveCharge(orderId, data[0].id) : null;
    },

    async cancelCharge(orderId, chargeId) {
      try {
        return toCharge(await stripe.paymentIntents.cancel(chargeId), orderId);
      } catch (error) {
        if (error instanceof Stripe.errors.StripeError && error.code === 'payment_intent_unexpected_state') {
          return retrieveCharge(orderId, chargeId);
        }
        throw error;
      }
    },

    async refundCharge(chargeId, amountCents) {
      await stripe.refunds.create(
        { payment_intent: chargeId, amount: amountCents },
        { idempotencyKey: `refund-${chargeId}-${amountCents}` },
      );
    },

    parseWebhook(body, headers) {
      try {
        return toPaymentEvent(stripe.webhooks.constructEvent(body, String(headers['stripe-signature']), webhookSecret));
      } catch (error) {
        if (error instanceof Stripe.errors.StripeSignatureVerificationError) {
          return null;
        }
        throw error;
      }
    },
  };
}
