import { formatPrice } from '@gym/contract/money';
import type { ShopPlan } from '@gym/contract/shop';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatCount } from '../../format';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { BUTTON_HEIGHT, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCart } from './useCart';

/** Floats above the tab bar while the cart holds anything. */
export function CartBar({ plans }: { plans: ShopPlan[] }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { itemCount, totalCents } = useCart(plans);
  if (itemCount === 0) {
    return null;
  }

  const title = `View cart · ${formatCount(itemCount, 'item')}`;
  return (
    <Touchable
      label={`${title}, ${formatPrice(totalCents)}`}
      onPress={() => router.push('/cart')}
      style={[styles.bar, { bottom: insets.bottom + spacing.md, backgroundColor: colors.text }]}
    >
      <Text variant="name" color="background" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      <Text variant="name" color="background" maxFontSizeMultiplier={1.3}>
        {formatPrice(totalCents)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});
