import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetDeskMemberOrdersInfiniteQuery } from '../../api/deskOrderApi';
import { DeskOrderRow } from '../../components/DeskOrderRow';
import { QueryView } from '../../components/QueryView';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';

export function MemberOrdersScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetDeskMemberOrdersInfiniteQuery(id);

  return (
    <Screen title="Orders">
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {({ pages }) => (
          <List
            items={pages.flatMap((page) => page.items)}
            renderItem={(order) => <DeskOrderRow order={order} />}
            empty={
              <EmptyState
                artworkName="shop-class-pack"
                title="Nothing bought yet"
                message="Purchases in the app and at the desk appear here."
              />
            }
            onRefresh={query.refetch}
            paging={query}
          />
        )}
      </QueryView>
    </Screen>
  );
}
