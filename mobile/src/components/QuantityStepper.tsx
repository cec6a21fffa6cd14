import { MAX_ITEM_QUANTITY } from '@gym/contract/orders';
import type { ShopPlan } from '@gym/contract/shop';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function getMaxQuantity({ kind, stockCount }: ShopPlan): number {
  return Math.min(kind === 'membership' ? 1 : MAX_ITEM_QUANTITY, stockCount ?? Infinity);
}

interface QuantityStepperProps {
  name: string;
  quantity: number;
  maxQuantity: number;
  onChange: (quantity: number) => void;
}

/** At 0 it shows only Add. Above `maxQuantity`, one step down returns to it. */
export function QuantityStepper({ name, quantity, maxQuantity, onChange }: QuantityStepperProps): ReactNode {
  const lowerQuantity = Math.min(quantity - 1, maxQuantity);

  function changeQuantity(newQuantity: number): void {
    playSelectionHaptic();
    onChange(newQuantity);
  }

  return (
    <View style={styles.stepper}>
      {quantity > 0 && (
        <>
          <IconButton
            icon={lowerQuantity === 0 ? Trash : Minus}
            label={lowerQuantity === 0 ? `Remove ${name}` : `Remove one ${name}`}
            onPress={() => changeQuantity(lowerQuantity)}
          />
          <Text variant="figure" align="center" aria-label={`Quantity ${quantity}`} style={styles.quantity}>
            {quantity}
          </Text>
        </>
      )}
      <IconButton
        icon={Plus}
        label={`Add ${name}`}
        isDisabled={quantity >= maxQuantity}
        onPress={() => changeQuantity(quantity + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  quantity: { minWidth: 28 },
});
