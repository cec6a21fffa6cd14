import { formatPrice } from '@gym/contract/money';
import type { ShopPlan } from '@gym/contract/shop';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetShopQuery } from '../../api/shopApi';
import { Artwork } from '../../components/Artwork';
import { QueryView } from '../../components/QueryView';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { PlanAvailability } from './PlanCards';
import { PlanFacts } from './PlanFacts';
import { getPlanCategory } from './planText';
import { useAddToCart } from './useAddToCart';

function ProductContent({ plan, onRefresh }: { plan: ShopPlan; onRefresh: () => unknown }): ReactNode {
  const { quantity, canAdd, addToCart } = useAddToCart(plan);

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <Artwork subject={plan} style={[styles.artwork, { aspectRatio: plan.kind === 'product' ? 1 : 1.5 }]} />
        <View style={styles.heading}>
          <Text variant="label" color="textSecondary">
            {getPlanCategory(plan)}
          </Text>
          <Text variant="title" role="heading">
            {plan.name}
          </Text>
          {plan.description ? <Text color="textSecondary">{plan.description}</Text> : null}
        </View>
        <PlanFacts plan={plan} />
      </ScrollBody>
      <Footer>
        <View style={styles.footerRow}>
          <View>
            <Text variant="section">{formatPrice(plan.priceCents)}</Text>
            {plan.stockCount === null ? (
              <Text variant="detail" color="textSecondary">
                VAT included
              </Text>
            ) : (
              <PlanAvailability plan={plan} />
            )}
          </View>
          {quantity > 0 ? (
            <Button
              title="In your cart · View"
              label="View cart"
              variant="accent"
              onPress={() => router.push('/cart')}
              style={styles.button}
            />
          ) : (
            <Button title="Add to cart" isDisabled={!canAdd} onPress={addToCart} style={styles.button} />
          )}
        </View>
      </Footer>
    </>
  );
}

export function ProductScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetShopQuery();
  const plan = query.data?.plans.find((other) => other.id === id);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={240} radius={radii.hero} />
      <SkeletonBlock width="60%" height={44} />
      <SkeletonBlock height={100} />
    </Skeleton>
  );

  return (
    <Screen title="Shop">
      <QueryView query={query} skeleton={skeleton}>
        {() =>
          plan ? (
            <ProductContent plan={plan} onRefresh={query.refetch} />
          ) : (
            <ScrollBody>
              <EmptyState
                artworkName="shop-towel"
                title="No longer on sale"
                action={{ title: 'Browse the shop', onPress: () => router.dismissTo('/shop') }}
              />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '100%', borderRadius: radii.hero },
  heading: { gap: spacing.xs, paddingVertical: spacing.xs },
  footerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  button: { flexGrow: 1 },
});
