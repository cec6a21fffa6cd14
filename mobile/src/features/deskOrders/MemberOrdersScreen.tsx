import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetDeskMemberOrdersInfiniteQuery } from '../../api/deskOrderApi';
import { OrderRow } from '../../components/OrderRow';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function MemberOrdersScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetDeskMemberOrdersInfiniteQuery(id);

  return (
    <Screen title="Orders">
      <PagedList
        query={query}
        renderItem={(order) => <OrderRow order={order} basePath="/desk/orders" />}
        empty={
          <EmptyState
            artworkName="shop-class-pack"
            title="Nothing bought yet"
            message="Purchases in the app and at the desk appear here."
          />
        }
      />
    </Screen>
  );
}
