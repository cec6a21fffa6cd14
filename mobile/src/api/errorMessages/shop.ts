import type { shopErrorCodes } from '@gym/contract/errorCodes/shop';
import { formatPrice } from '@gym/contract/money';
import type { ErrorMessages } from '../apiError';

export const shopErrorMessages: ErrorMessages<(typeof shopErrorCodes)[number]> = {
  plan_unavailable: 'An item in the order is no longer on sale.',
  price_changed: ({ name, priceCents }) => `${name} now costs ${formatPrice(Number(priceCents))}. Check the new total.`,
  out_of_stock: ({ name, stockCount }) =>
    stockCount === 0 ? `${name} has sold out.` : `${name}: only ${stockCount} left.`,
  total_out_of_range: ({ minimumCents, maximumCents }) =>
    `The total must be between ${formatPrice(Number(minimumCents))} and ${formatPrice(Number(maximumCents))}. Ask at reception.`,
  payment_pending: 'An earlier payment is still being confirmed.',
  order_not_paid: 'This order is not paid, or was already refunded.',
  refund_too_large: ({ refundableCents }) => `At most ${formatPrice(Number(refundableCents))} can be refunded.`,
  withdrawal_closed: 'The withdrawal period for this order has ended.',
  withdrawal_not_requested: 'This order has no open withdrawal request.',
  invalid_webhook: 'The payment confirmation is not valid.',
  slot_taken: 'That time was just taken. Choose another.',
  slot_in_past: 'That time has already passed.',
  slot_booked: 'A member has booked this slot. Cancel the appointment first.',
  appointment_overlap: 'You have another appointment at that time.',
  appointment_closed: 'This appointment is already done or cancelled.',
  appointment_not_started: 'This appointment has not started yet.',
  reschedule_closed: 'It is too late to move this appointment in the app. Write to reception.',
};
