import type { Order } from '@gym/contract/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Thumbnail } from '../../components/Artwork';
import { formatItemName } from '../../components/orderText';
import { formatDate, formatFullName } from '../../format';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { HandOverButton } from './HandOverButton';
import { OrderSearchList } from './OrderSearchList';

function renderPickup(order: Order): ReactNode {
  const items = order.items.filter((item) => item.fulfilmentStatus === 'readyForPickup');
  const [firstItem] = items;

  return (
    <Row
      leading={firstItem && <Thumbnail subject={firstItem} size={56} />}
      title={formatFullName(order.member)}
      subtitle={`${items.map(formatItemName).join(', ')}\n#${order.orderNumber} · ${formatDate(order.createdAt, 'd MMM')}`}
      trailing={<HandOverButton order={order} items={items} />}
      onPress={() => router.push(`/desk/orders/${order.id}`)}
    />
  );
}

export function PickupsScreen(): ReactNode {
  return (
    <Screen title="Pickups">
      <OrderSearchList
        filter="pickups"
        renderOrder={renderPickup}
        empty={
          <EmptyState
            artworkName="shop-towel"
            title="Nothing waiting"
            message="Products bought in the app wait here until you hand them over."
          />
        }
      />
    </Screen>
  );
}
