import {
  savePlanRequestSchema,
  type CataloguePlan,
  type PlanKind,
  type SavePlanRequest,
} from '@gym/contract/catalogue';
import { z } from 'zod';
import { parseHundredths } from '../../components/priceTextSchema';
import { PLAN_KINDS } from './planKinds';

/** Each field has the name of the request field whose error it shows. Prices are typed in euros, and VAT in percent. */
export type PlanFormValues = Pick<CataloguePlan, 'kind' | 'name' | 'description' | 'hasUnlimitedClasses'> &
  Record<'priceCents' | 'vatBasisPoints' | 'durationDays' | 'creditCount' | 'stockCount', string> & {
    artwork: Pick<CataloguePlan, 'artworkName' | 'imageId'>;
    previousStockCount: number | null;
  };

function parseOptionalInteger(text: string): number | null {
  if (text.trim() === '') {
    return null;
  }
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

export const planFormSchema: z.ZodType<SavePlanRequest> = z.preprocess(
  (values: PlanFormValues) => ({
    ...values,
    ...values.artwork,
    priceCents: parseHundredths(values.priceCents),
    vatBasisPoints: parseHundredths(values.vatBasisPoints),
    durationDays: parseOptionalInteger(values.durationDays),
    creditCount: parseOptionalInteger(values.creditCount),
    stockCount: parseOptionalInteger(values.stockCount),
  }),
  savePlanRequestSchema,
);

export function getNewPlanValues(kind: PlanKind): PlanFormValues {
  return {
    kind,
    name: '',
    description: '',
    priceCents: '',
    vatBasisPoints: '21',
    durationDays: kind === 'membership' ? '30' : '',
    hasUnlimitedClasses: false,
    creditCount: '',
    stockCount: '',
    previousStockCount: null,
    artwork: { artworkName: PLAN_KINDS[kind].artworkName, imageId: null },
  };
}

export function toPlanFormValues(plan: CataloguePlan): PlanFormValues {
  return {
    kind: plan.kind,
    name: plan.name,
    description: plan.description,
    priceCents: (plan.priceCents / 100).toFixed(2),
    vatBasisPoints: String(plan.vatBasisPoints / 100),
    durationDays: String(plan.durationDays ?? ''),
    hasUnlimitedClasses: plan.hasUnlimitedClasses,
    creditCount: String(plan.creditCount ?? ''),
    stockCount: String(plan.stockCount ?? ''),
    previousStockCount: plan.stockCount,
    artwork: { artworkName: plan.artworkName, imageId: plan.imageId },
  };
}
