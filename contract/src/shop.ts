import { z } from 'zod';
import { artworkNameSchema, gymDateSchema, gymTimeSchema, idSchema } from './common.ts';

export const shopPlanKindSchema = z.enum(['membership', 'classPack', 'massage', 'nutrition', 'product']);

export const shopPlanSchema = z.object({
  id: idSchema,
  kind: shopPlanKindSchema,
  name: z.string(),
  description: z.string(),
  priceCents: z.int(),
  vatBasisPoints: z.int(),
  durationDays: z.int().nullable(),
  hasUnlimitedClasses: z.boolean(),
  creditCount: z.int().nullable(),
  /** Null: stock is not tracked. */
  stockCount: z.int().nullable(),
  artworkName: artworkNameSchema,
  imageId: idSchema.nullable(),
  /** Memberships only: the period that buying it today gives this member. */
  period: z.object({ startsOn: gymDateSchema, endsOn: gymDateSchema }).nullable(),
  /** Services only: the earliest slot that this member can take. */
  nextSlotAt: gymTimeSchema.nullable(),
});
export type ShopPlan = z.infer<typeof shopPlanSchema>;

export const shopSchema = z.object({
  plans: z.array(shopPlanSchema),
  /** While it is set, the server refuses another card payment of this member. */
  pendingOrderId: idSchema.nullable(),
});
export type Shop = z.infer<typeof shopSchema>;

interface PricedLine {
  quantity: number;
  unitCents: number;
  vatBasisPoints: number;
}

export interface Totals {
  totalCents: number;
  /** The part of `totalCents` that is VAT. */
  vatCents: number;
}

/** The server charges its own result; the app calls this only to display a cart. */
export function calculateTotals(lines: PricedLine[]): Totals {
  const totals = { totalCents: 0, vatCents: 0 };
  for (const { quantity, unitCents, vatBasisPoints } of lines) {
    const lineCents = quantity * unitCents;
    totals.totalCents += lineCents;
    totals.vatCents += Math.round((lineCents * vatBasisPoints) / (10_000 + vatBasisPoints));
  }
  return totals;
}
