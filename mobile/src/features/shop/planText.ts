import { formatPrice } from '@gym/contract/money';
import type { ShopPlan } from '@gym/contract/shop';
import { formatCount, formatDayAndTime } from '../../format';
import { describePlan, serviceKindLabels } from '../../components/orderText';
import type { ColorName } from '../../ui/theme';

const LOW_STOCK_COUNT = 5;

/** The label above the plan's name. */
export function getPlanCategory({
  kind,
  durationDays,
  creditCount,
  priceCents,
  hasUnlimitedClasses,
}: ShopPlan): string {
  if (kind === 'membership') {
    return `${formatCount(durationDays ?? 0, 'day')} · ${hasUnlimitedClasses ? 'Every class included' : 'Classes not included'}`;
  }
  if (kind === 'classPack') {
    return `${formatCount(creditCount ?? 0, 'credit')} · ${formatPrice(Math.round(priceCents / (creditCount ?? 1)))} each`;
  }
  return kind === 'product' ? 'Product' : serviceKindLabels[kind];
}

/** The stock, next free time or validity that is shown beside the price. */
export function getPlanAvailability(plan: ShopPlan, today: string): { text: string; color: ColorName } {
  const { kind, stockCount, nextSlotAt } = plan;
  if (stockCount === 0) {
    return { text: 'Sold out', color: 'danger' };
  }
  if (stockCount !== null && stockCount <= LOW_STOCK_COUNT) {
    return { text: `Only ${stockCount} left`, color: 'warning' };
  }
  if (kind === 'massage' || kind === 'nutrition') {
    return nextSlotAt
      ? { text: `Next free: ${formatDayAndTime(nextSlotAt, today)}`, color: 'textSecondary' }
      : { text: 'No free times yet', color: 'warning' };
  }
  return { text: kind === 'product' ? 'In stock' : describePlan(plan), color: 'textSecondary' };
}
