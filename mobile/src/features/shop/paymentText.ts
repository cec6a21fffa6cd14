import type { Order, PaymentFailureReason } from '@gym/contract/orders';

export interface PaymentMessage {
  title: string;
  message: string;
}

const FAILURES: Record<PaymentFailureReason, { title: string; advice: string }> = {
  declined: { title: 'Your card was declined', advice: 'Try another card.' },
  insufficientFunds: { title: 'Your card has insufficient funds', advice: 'Try another card.' },
  expiredCard: { title: 'Your card has expired', advice: 'Try another card.' },
  incorrectCvc: { title: 'The security code is wrong', advice: 'Check the CVC and try again.' },
  authenticationFailed: { title: 'Your bank could not verify you', advice: 'Try again or use another card.' },
  cancelled: { title: 'The payment was cancelled', advice: 'You can pay when you are ready.' },
  processingError: { title: 'The payment did not go through', advice: 'Try again in a moment.' },
};

export function describePaymentFailure({ failureReason }: Order): PaymentMessage {
  const { title, advice } = FAILURES[failureReason ?? 'processingError'];
  return { title, message: `You have not been charged and your cart is saved. ${advice}` };
}

const REFUND_CAUSES: Partial<Record<NonNullable<Order['refundReason']>, string>> = {
  soldOut: 'An item sold out before your payment was confirmed. ',
  wrongAmount: 'The payment did not match the order. ',
};

export function describeRefund({ refundReason, paymentMethod }: Order): string {
  const cause = (refundReason && REFUND_CAUSES[refundReason]) ?? '';
  return (
    cause +
    (paymentMethod === 'card'
      ? 'The refund can take up to 10 days to reach your card.'
      : 'The refund was made at reception.')
  );
}
