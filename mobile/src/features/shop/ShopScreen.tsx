import type { ShopPlan } from '@gym/contract/shop';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetShopQuery } from '../../api/shopApi';
import { QueryView } from '../../components/QueryView';
import { SHOP_TABS, TABS_BY_KIND, type ShopTabOption } from '../../components/shopTabs';
import { formatDayAndTime } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { returnSessionChanged } from '../../store/cartSlice';
import { useAppDispatch } from '../../store/hooks';
import { ChipTabs } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { ScrollBody } from '../../ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { TabScreen } from '../../ui/TabScreen';
import { BUTTON_HEIGHT, radii, spacing } from '../../ui/tokens';
import { CartBar } from './CartBar';
import { PlanCard, ProductTile } from './PlanCards';
import { useCart } from './useCart';
import { useReturnSession } from './useReturnSession';

function ReturnSessionNotice(): ReactNode {
  const session = useReturnSession();
  const { today } = useGymNow();
  if (!session) {
    return null;
  }

  return (
    <Notice
      icon={CalendarClock}
      title={`${session.classType.name}, ${formatDayAndTime(session.startsAt, today)}`}
      message="It takes a class pack, or a membership with every class included. After paying you can go straight back and book."
    />
  );
}

function TabPlans({ tab, allPlans }: { tab: ShopTabOption; allPlans: ShopPlan[] }): ReactNode {
  const plans = allPlans.filter((plan) => TABS_BY_KIND[plan.kind] === tab.value);
  // A member who came to book a class sees the memberships that cover it first.
  if (useReturnSession()) {
    plans.sort((first, second) => Number(second.hasUnlimitedClasses) - Number(first.hasUnlimitedClasses));
  }

  if (plans.length === 0) {
    return (
      <EmptyState
        artworkName={tab.artworkName}
        title={`No ${tab.title.toLowerCase()} yet`}
        message="Reception can tell you what is on offer."
        action={{ title: 'Write to reception', onPress: () => router.push('/chats/reception') }}
      />
    );
  }
  if (tab.value !== 'products') {
    return plans.map((plan) => <PlanCard key={plan.id} plan={plan} />);
  }
  return (
    <View style={styles.grid}>
      {plans.map((plan) => (
        <View key={plan.id} style={styles.cell}>
          <ProductTile plan={plan} />
        </View>
      ))}
    </View>
  );
}

export function ShopScreen(): ReactNode {
  const { tab: tabValue, sessionId } = useLocalSearchParams<{ tab?: string; sessionId?: string }>();
  const dispatch = useAppDispatch();
  const query = useGetShopQuery();
  const { itemCount } = useCart(query.data?.plans ?? []);
  const tab = SHOP_TABS.find(({ value }) => value === tabValue) ?? SHOP_TABS[0];

  useEffect(() => {
    if (sessionId) {
      dispatch(returnSessionChanged(sessionId));
    }
  }, [dispatch, sessionId]);

  const actions = (
    <>
      <IconButton icon={ReceiptText} label="Orders" onPress={() => router.push('/orders')} />
      <IconButton icon={ShoppingCart} label="Cart" badgeCount={itemCount} onPress={() => router.push('/cart')} />
    </>
  );
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={280} radius={radii.hero} />
      <SkeletonBlock height={280} radius={radii.hero} />
    </Skeleton>
  );

  return (
    <TabScreen title="Shop" actions={actions}>
      <ChipTabs tabs={SHOP_TABS} value={tab.value} onChange={(value) => router.setParams({ tab: value })} />
      <QueryView query={query} skeleton={skeleton}>
        {({ plans }) => (
          <>
            <ScrollBody key={tab.value} onRefresh={query.refetch}>
              <ReturnSessionNotice />
              <TabPlans tab={tab} allPlans={plans} />
              {itemCount > 0 && <View style={styles.cartBarClearance} />}
            </ScrollBody>
            <CartBar plans={plans} />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md / 2, rowGap: spacing.lg },
  cell: { width: '50%', paddingHorizontal: spacing.md / 2 },
  cartBarClearance: { height: BUTTON_HEIGHT },
});
