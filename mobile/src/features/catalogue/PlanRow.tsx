import type { CataloguePlan } from '@gym/contract/catalogue';
import { formatPrice } from '@gym/contract/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/Artwork';
import { formatCount } from '../../format';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

function describePlan({ kind, durationDays, creditCount, hasUnlimitedClasses, stockCount }: CataloguePlan): string {
  const duration = durationDays === null ? 'no expiry' : formatCount(durationDays, 'day');
  switch (kind) {
    case 'membership':
      return `${duration} · ${hasUnlimitedClasses ? 'all classes' : 'gym floor'}`;
    case 'classPack':
      return `${formatCount(creditCount ?? 0, 'credit')} · ${duration}`;
    case 'massage':
    case 'nutrition':
      return 'By appointment';
    case 'product':
      if (stockCount === null) {
        return 'Stock not tracked';
      }
      return stockCount === 0 ? 'Sold out' : `${stockCount} in stock`;
  }
}

export function PlanRow({ plan }: { plan: CataloguePlan }): ReactNode {
  const isLargeText = useIsLargeText();
  const details = describePlan(plan);
  const price = formatPrice(plan.priceCents);

  return (
    <Touchable
      label={`${plan.name}, ${details}, ${price}`}
      onPress={() => router.push(`/desk/catalogue/${plan.id}`)}
      style={styles.row}
    >
      <Thumbnail subject={plan} size={52} />
      <View style={styles.lines}>
        <Text variant="bodyStrong">{plan.name}</Text>
        <Text variant="detail" color={plan.stockCount === 0 ? 'warning' : 'textSecondary'}>
          {details}
        </Text>
        {isLargeText && <Text variant="figure">{price}</Text>}
      </View>
      {!isLargeText && <Text variant="figure">{price}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1 },
});
