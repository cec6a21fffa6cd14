import { z } from 'zod';
import { appointmentSchema } from './appointments.ts';
import {
  artworkNameSchema,
  createPageSchema,
  createTextSchema,
  gymDateSchema,
  gymTimeSchema,
  idSchema,
  pageQuerySchema,
  personSchema,
} from './common.ts';
import { shopPlanKindSchema } from './shop.ts';

/** Where a bank's 3-D Secure page sends the buyer back to the app. */
export const PAYMENT_RETURN_URL = 'gym://payment-return';

/** The app polls a pending order for this long. A later failure is sent as a notification. */
export const PAYMENT_POLLING_SECONDS = 60;
export const MAX_ITEM_QUANTITY = 10;
export const MAX_WITHDRAWAL_TEXT_LENGTH = 500;
const MAX_LINE_COUNT = 50;

/** `unitCents` is the price that the buyer saw. The server refuses the order if the plan's price differs. */
const orderLineSchema = z.object({
  planId: idSchema,
  quantity: z.int().min(1).max(MAX_ITEM_QUANTITY),
  unitCents: z.int32().min(0),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

const orderLinesSchema = z
  .array(orderLineSchema)
  .min(1)
  .max(MAX_LINE_COUNT)
  .refine((lines) => new Set(lines.map((line) => line.planId)).size === lines.length, 'planId values must be distinct');

const orderItemSchema = z.object({
  id: idSchema,
  planId: idSchema,
  kind: shopPlanKindSchema,
  name: z.string(),
  artworkName: artworkNameSchema,
  imageId: idSchema.nullable(),
  quantity: z.int(),
  unitCents: z.int(),
  fulfilmentStatus: z.enum(['pending', 'granted', 'readyForPickup', 'collected', 'cancelled']),
  /** Credits per unit. */
  creditCount: z.int().nullable(),
  /** Credits of this item that are still unspent. */
  remainingCreditCount: z.int(),
  /** Last day of the membership period or of the credits that this item granted. */
  validUntil: gymDateSchema.nullable(),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

const paymentFailureReasonSchema = z.enum([
  'declined',
  'insufficientFunds',
  'expiredCard',
  'incorrectCvc',
  'authenticationFailed',
  'cancelled',
  'processingError',
]);
export type PaymentFailureReason = z.infer<typeof paymentFailureReasonSchema>;

export const orderSchema = z.object({
  id: idSchema,
  orderNumber: z.int(),
  member: personSchema.extend({ memberNumber: z.string() }),
  /** `refunding`: the purchase is taken back and the gateway has not yet accepted the refund. */
  status: z.enum(['pending', 'paid', 'failed', 'refunding', 'refunded']),
  paymentMethod: z.enum(['card', 'cash', 'terminal']),
  /** The pending payment waits for 3-D Secure, and the member can cancel it. */
  isAuthenticationRequired: z.boolean(),
  failureReason: paymentFailureReasonSchema.nullable(),
  refundReason: z.enum(['staff', 'gateway', 'soldOut', 'wrongAmount', 'accountDeleted']).nullable(),
  totalCents: z.int(),
  vatCents: z.int(),
  /** Includes a refund that is still in progress. */
  refundedCents: z.int(),
  createdAt: gymTimeSchema,
  items: z.array(orderItemSchema),
  appointments: z.array(appointmentSchema),
  /** Inclusive last day for a withdrawal request, or null if none can be made. */
  withdrawableUntil: gymDateSchema.nullable(),
  withdrawal: z
    .object({
      status: z.enum(['requested', 'accepted', 'declined']),
      requestedAt: gymTimeSchema,
      reason: z.string(),
      reply: z.string(),
    })
    .nullable(),
});
export type Order = z.infer<typeof orderSchema>;

export const orderPageSchema = createPageSchema(orderSchema);

/** One payment attempt. After a failure the next attempt has a new `id`. */
export const checkoutRequestSchema = z.object({
  id: idSchema,
  lines: orderLinesSchema,
  paymentMethodToken: z.string().regex(/^\w{1,255}$/),
});
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;

export const checkoutResultSchema = z.object({
  order: orderSchema,
  /** Set when the card's bank asks for 3-D Secure. */
  authenticationSecret: z.string().nullable(),
});
export type CheckoutResult = z.infer<typeof checkoutResultSchema>;

export const withdrawalRequestSchema = z.object({ reason: createTextSchema(MAX_WITHDRAWAL_TEXT_LENGTH) });

/** Latest order first. `pickups` have an item waiting at reception; `withdrawals` have an unsettled request. */
export const deskOrdersQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'pickups', 'withdrawals']),
  orderNumber: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
});
export type DeskOrdersQuery = z.infer<typeof deskOrdersQuerySchema>;

/** A sale that staff have been paid for. Its products are handed over at once. */
export const deskSaleRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  paymentMethod: z.enum(['cash', 'terminal']),
  lines: orderLinesSchema,
});
export type DeskSaleRequest = z.infer<typeof deskSaleRequestSchema>;

export const collectionRequestSchema = z.object({ itemIds: z.array(idSchema).min(1).max(MAX_LINE_COUNT) });

/** Takes back what is unused and accepts an open withdrawal request. `amountCents` defaults to all that is unrefunded. */
export const refundRequestSchema = z.object({ amountCents: z.int32().min(1).optional() });

export const withdrawalRefusalRequestSchema = z.object({
  reply: createTextSchema(MAX_WITHDRAWAL_TEXT_LENGTH).min(1, 'Tell the member why'),
});
