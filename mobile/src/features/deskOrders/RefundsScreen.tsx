import type { Order } from '@gym/contract/orders';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { OrderRow } from '../../components/OrderRow';
import { formatFullName } from '../../format';
import { ChipTabs } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { OrderSearchList } from './OrderSearchList';

type Filter = 'withdrawals' | 'all';

const TABS: { value: Filter; title: string }[] = [
  { value: 'withdrawals', title: 'Withdrawal requests' },
  { value: 'all', title: 'All orders' },
];

function renderOrder(order: Order): ReactNode {
  return <OrderRow order={order} basePath="/desk/orders" buyerName={formatFullName(order.member)} />;
}

export function RefundsScreen(): ReactNode {
  const params = useLocalSearchParams<{ filter?: string }>();
  const [filter, setFilter] = useState<Filter>(params.filter === 'all' ? 'all' : 'withdrawals');

  const empty =
    filter === 'all' ? (
      <EmptyState
        artworkName="shop-class-pack"
        title="No orders yet"
        message="Purchases in the app and at the desk appear here."
      />
    ) : (
      <EmptyState
        artworkName="shop-membership"
        title="No open requests"
        message="You can refund any paid order without one."
        action={{ title: 'See all orders', onPress: () => setFilter('all') }}
      />
    );

  return (
    <Screen title="Orders and refunds">
      <ChipTabs tabs={TABS} value={filter} onChange={setFilter} />
      <OrderSearchList key={filter} filter={filter} renderOrder={renderOrder} empty={empty} />
    </Screen>
  );
}
