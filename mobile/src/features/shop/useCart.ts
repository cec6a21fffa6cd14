import { calculateTotals, type ShopPlan, type Totals } from '@gym/contract/shop';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetOrderQuery } from '../../api/shopApi';
import { getMaxQuantity } from '../../components/QuantityStepper';
import type { CartLine } from '../../store/cartSlice';
import { useAppSelector } from '../../store/hooks';

export interface CartItem {
  line: CartLine;
  /** Undefined once the plan has left the shop. */
  plan: ShopPlan | undefined;
  /** The current price. */
  unitCents: number;
  /** Why the item cannot be bought as it is. */
  problem: string | null;
}

export interface Cart extends Totals {
  items: CartItem[];
  itemCount: number;
  hasProblem: boolean;
}

function findProblem({ quantity }: CartLine, plan: ShopPlan | undefined): string | null {
  if (!plan) {
    return 'No longer on sale';
  }
  if (plan.stockCount === 0) {
    return 'Sold out';
  }
  return quantity > getMaxQuantity(plan) ? `Only ${getMaxQuantity(plan)} left` : null;
}

/** The cart at the current terms of `plans`. */
export function useCart(plans: ShopPlan[]): Cart {
  const { lines, orderId } = useAppSelector((state) => state.cart);
  // Reading the order settles the cart, also when the app was closed during the payment.
  useGetOrderQuery(orderId ?? skipToken);

  const items = lines.map((line) => {
    const plan = plans.find(({ id }) => id === line.planId);
    return { line, plan, unitCents: plan?.priceCents ?? line.unitCents, problem: findProblem(line, plan) };
  });
  return {
    items,
    itemCount: lines.reduce((itemCount, line) => itemCount + line.quantity, 0),
    hasProblem: items.some((item) => item.problem),
    ...calculateTotals(
      items.map(({ line, plan, unitCents }) => ({
        quantity: line.quantity,
        unitCents,
        vatBasisPoints: plan?.vatBasisPoints ?? 0,
      })),
    ),
  };
}
