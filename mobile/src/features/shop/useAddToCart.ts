import type { ShopPlan } from '@gym/contract/shop';
import { AccessibilityInfo } from 'react-native';
import { getMaxQuantity } from '../../components/QuantityStepper';
import { planAdded } from '../../store/cartSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { playSelectionHaptic } from '../../ui/haptics';

export function useAddToCart(plan: ShopPlan): { quantity: number; canAdd: boolean; addToCart: () => void } {
  const dispatch = useAppDispatch();
  const quantity = useAppSelector((state) => state.cart.lines.find((line) => line.planId === plan.id)?.quantity ?? 0);

  function addToCart(): void {
    dispatch(planAdded(plan));
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(`${plan.name} added to the cart`);
  }

  return { quantity, canAdd: quantity < getMaxQuantity(plan), addToCart };
}
