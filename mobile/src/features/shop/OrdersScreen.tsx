import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetOrdersInfiniteQuery } from '../../api/shopApi';
import { OrderRow } from '../../components/OrderRow';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function OrdersScreen(): ReactNode {
  const query = useGetOrdersInfiniteQuery();

  return (
    <Screen title="Orders">
      <PagedList
        query={query}
        renderItem={(order) => <OrderRow order={order} basePath="/orders" />}
        empty={
          <EmptyState
            artworkName="shop-t-shirt"
            title="No orders yet"
            message="What you buy in the app or at reception shows here."
            action={{ title: 'Browse the shop', onPress: () => router.dismissTo('/shop') }}
          />
        }
      />
    </Screen>
  );
}
