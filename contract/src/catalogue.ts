import { z } from 'zod';
import { artworkNameSchema, createTextSchema, idSchema } from './common.ts';
import { shopPlanKindSchema, shopPlanSchema } from './shop.ts';

export const cataloguePlanSchema = shopPlanSchema
  .omit({ period: true, nextSlotAt: true })
  .extend({ isArchived: z.boolean() });
export type CataloguePlan = z.infer<typeof cataloguePlanSchema>;
export type PlanKind = CataloguePlan['kind'];

export const catalogueSchema = z.object({ plans: z.array(cataloguePlanSchema) });

function createIntegerSchema(min: number, max: number, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

const durationDaysSchema = createIntegerSchema(1, 3650, 'Enter a number of days from 1 to 3650');
const stockCountSchema = createIntegerSchema(0, 100_000, 'Enter a whole number from 0 to 100000').nullable();

const commonFieldsSchema = z.object({
  name: createTextSchema(60).min(1, 'Enter a name'),
  description: createTextSchema(500),
  // Card gateways refuse a charge below 50 cents.
  priceCents: createIntegerSchema(50, 1_000_000, 'Enter a price from €0.50 to €10,000'),
  vatBasisPoints: createIntegerSchema(0, 10_000, 'Enter a rate from 0 to 100'),
  artworkName: artworkNameSchema,
  imageId: idSchema.nullable(),
});

/** Each kind takes only the fields that apply to it. */
export const savePlanRequestSchema = z.discriminatedUnion('kind', [
  commonFieldsSchema.extend({
    kind: z.literal('membership'),
    durationDays: durationDaysSchema,
    hasUnlimitedClasses: z.boolean(),
  }),
  commonFieldsSchema.extend({
    kind: z.literal('classPack'),
    creditCount: createIntegerSchema(1, 1000, 'Enter a number of credits from 1 to 1000'),
    /** Null: the credits never expire. */
    durationDays: durationDaysSchema.nullable(),
  }),
  commonFieldsSchema.extend({ kind: shopPlanKindSchema.extract(['massage', 'nutrition']) }),
  commonFieldsSchema.extend({
    kind: z.literal('product'),
    stockCount: stockCountSchema,
    /** The stock that the editor was shown. A `stockCount` equal to it leaves the stored stock as it is. */
    previousStockCount: z.int32().nullable(),
  }),
]);
export type SavePlanRequest = z.infer<typeof savePlanRequestSchema>;

export const archivePlanRequestSchema = z.object({ isArchived: z.boolean() });
