import type { Order } from '@gym/contract/orders';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetDeskOrderQuery } from '../../api/deskOrderApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';

const skeleton = (
  <>
    <Skeleton>
      <SkeletonBlock width="50%" height={56} />
    </Skeleton>
    <SkeletonRows rowCount={3} />
  </>
);

interface OrderScreenProps {
  title: string;
  children: (order: Order, refetch: () => unknown) => ReactNode;
}

/** The frame of every screen under /desk/orders/[id]: it loads that order. */
export function OrderScreen({ title, children }: OrderScreenProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetDeskOrderQuery(id);

  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {(order) => children(order, query.refetch)}
      </QueryView>
    </Screen>
  );
}
