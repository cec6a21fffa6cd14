import { formatPrice } from '@gym/contract/money';
import type { ShopPlan } from '@gym/contract/shop';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { useGymNow } from '../../hooks/useGymNow';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getPlanAvailability, getPlanCategory } from './planText';
import { useAddToCart } from './useAddToCart';

const BANNER_ASPECT_RATIO = 2;

/** Covers the card's artwork from outside its touch target. Once no more can be added, the button opens the cart. */
function AddButtonOverlay({ plan, aspectRatio }: { plan: ShopPlan; aspectRatio: number }): ReactNode {
  const { quantity, canAdd, addToCart } = useAddToCart(plan);

  return (
    <View style={[styles.overlay, { aspectRatio }]}>
      {canAdd && (
        <IconButton
          icon={Plus}
          label={`Add ${plan.name} to cart`}
          variant="ink"
          badgeCount={quantity}
          onPress={addToCart}
        />
      )}
      {!canAdd && quantity > 0 && (
        <IconButton
          icon={Check}
          label={`${plan.name} is in the cart`}
          variant="ink"
          onPress={() => router.push('/cart')}
        />
      )}
    </View>
  );
}

function PlanLink({ plan, children }: { plan: ShopPlan; children: ReactNode }): ReactNode {
  const availability = getPlanAvailability(plan, useGymNow().today);

  return (
    <Touchable
      label={`${plan.name}, ${formatPrice(plan.priceCents)}, ${availability.text}`}
      accessibilityHint={getPlanCategory(plan)}
      onPress={() => router.push(`/products/${plan.id}`)}
    >
      {children}
    </Touchable>
  );
}

export function PlanAvailability({ plan }: { plan: ShopPlan }): ReactNode {
  const { text, color } = getPlanAvailability(plan, useGymNow().today);
  return (
    <Text variant="detail" color={color}>
      {text}
    </Text>
  );
}

/** Half of a row in the product grid. */
export function ProductTile({ plan }: { plan: ShopPlan }): ReactNode {
  return (
    <View>
      <PlanLink plan={plan}>
        <Artwork subject={plan} style={[styles.tileArtwork, plan.stockCount === 0 && styles.soldOut]} />
        <Text variant="bodyStrong">{plan.name}</Text>
        <View style={styles.priceRow}>
          <Text variant="figure">{formatPrice(plan.priceCents)}</Text>
          <PlanAvailability plan={plan} />
        </View>
      </PlanLink>
      <AddButtonOverlay plan={plan} aspectRatio={1} />
    </View>
  );
}

/** A membership, class pack or service. */
export function PlanCard({ plan }: { plan: ShopPlan }): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <PlanLink plan={plan}>
        <Artwork subject={plan} style={styles.banner} />
        <View style={styles.cardText}>
          <Text variant="label" color="textSecondary">
            {getPlanCategory(plan)}
          </Text>
          <View style={styles.priceRow}>
            <Text variant="headline" style={styles.cardName}>
              {plan.name}
            </Text>
            <Text variant="headline">{formatPrice(plan.priceCents)}</Text>
          </View>
          <PlanAvailability plan={plan} />
        </View>
      </PlanLink>
      <AddButtonOverlay plan={plan} aspectRatio={BANNER_ASPECT_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    padding: spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  tileArtwork: { width: '100%', aspectRatio: 1, borderRadius: radii.card, marginBottom: spacing.sm },
  soldOut: { opacity: 0.35 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  card: { borderRadius: radii.hero, overflow: 'hidden' },
  banner: { width: '100%', aspectRatio: BANNER_ASPECT_RATIO },
  cardText: { padding: spacing.lg, gap: 2 },
  cardName: { flexShrink: 1 },
});
