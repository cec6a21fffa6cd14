import { formatPrice } from '@gym/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/Artwork';
import { describePlan } from '../../components/orderText';
import { getMaxQuantity, QuantityStepper } from '../../components/QuantityStepper';
import { quantityChanged } from '../../store/cartSlice';
import { useAppDispatch } from '../../store/hooks';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsCompact } from '../../ui/useIsCompact';
import type { CartItem } from './useCart';

export function CartRow({ item: { line, plan, unitCents, problem } }: { item: CartItem }): ReactNode {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();

  return (
    <View style={styles.row}>
      {!isCompact && <Thumbnail subject={line} size={72} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{line.name}</Text>
        <Text variant="detail" color={problem ? 'danger' : 'textSecondary'}>
          {problem ?? (plan && describePlan(plan))}
        </Text>
        <Text variant="figure">{formatPrice(line.quantity * unitCents)}</Text>
      </View>
      <QuantityStepper
        name={line.name}
        quantity={line.quantity}
        maxQuantity={plan ? getMaxQuantity(plan) : 0}
        onChange={(quantity) => dispatch(quantityChanged({ planId: line.planId, quantity }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
