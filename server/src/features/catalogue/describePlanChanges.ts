import { formatPrice } from '@gym/contract/money';
import type { PlanRow } from './catalogueQueries.ts';

function describeValues(plan: PlanRow): Record<string, string> {
  return {
    name: `“${plan.name}”`,
    price: formatPrice(plan.priceCents),
    VAT: `${plan.vatBasisPoints / 100}%`,
    days: String(plan.durationDays ?? 'unlimited'),
    credits: String(plan.creditCount),
    'unlimited classes': plan.hasUnlimitedClasses ? 'on' : 'off',
    stock: String(plan.stockCount ?? 'not tracked'),
  };
}

/** For the audit log: `price €18.00 to €20.00`, one entry per changed value. */
export function describePlanChanges(previous: PlanRow, next: PlanRow): string[] {
  const previousValues = describeValues(previous);
  const changes = Object.entries(describeValues(next))
    .filter(([label, value]) => value !== previousValues[label])
    .map(([label, value]) => `${label} ${previousValues[label]} to ${value}`);
  if (previous.description !== next.description) {
    changes.push('description');
  }
  if (previous.artworkName !== next.artworkName || previous.imageId !== next.imageId) {
    changes.push('picture');
  }
  return changes;
}
