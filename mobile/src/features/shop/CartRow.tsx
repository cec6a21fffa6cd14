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
import { useIsLargeText } from '../../ui/useIsLargeText';
import type { CartItem } from './useCart';

export function CartRow({ item: { line, plan, unitCents, problem } }: { item: CartItem }): ReactNode {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isCompact && <Thumbnail subject={line} size={72} />}
      <View style={isLargeText ? styles.fullWidthText : styles.text}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  fullWidthText: { width: '100%' },
});
