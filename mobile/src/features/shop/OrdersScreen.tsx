import { formatPrice } from '@gym/contract/money';
import type { Order } from '@gym/contract/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetOrdersInfiniteQuery } from '../../api/shopApi';
import { Thumbnail } from '../../components/Artwork';
import { getOrderStatusTag, summarizeOrderItems } from '../../components/orderText';
import { QueryView } from '../../components/QueryView';
import { formatDay } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import type { TagTone } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const STATUS_COLORS: Record<TagTone, ColorName> = {
  neutral: 'textSecondary',
  ink: 'text',
  accent: 'success',
  warning: 'warning',
  danger: 'danger',
};

function OrderRow({ order }: { order: Order }): ReactNode {
  const { today } = useGymNow();
  const [firstItem] = order.items;
  const status = getOrderStatusTag(order);
  const summary = summarizeOrderItems(order);

  return (
    <Touchable
      label={`Order ${order.orderNumber}, ${summary}, ${formatPrice(order.totalCents)}, ${status.title}`}
      onPress={() => router.push(`/orders/${order.id}`)}
      style={styles.row}
    >
      {firstItem && <Thumbnail subject={firstItem} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {summary}
        </Text>
        <Text variant="detail" color="textSecondary">
          #{order.orderNumber} · {formatDay(order.createdAt, today)}
        </Text>
        <Text variant="detailStrong" color={STATUS_COLORS[status.tone]}>
          {status.title}
        </Text>
      </View>
      <Text variant="figure">{formatPrice(order.totalCents)}</Text>
    </Touchable>
  );
}

export function OrdersScreen(): ReactNode {
  const query = useGetOrdersInfiniteQuery();

  return (
    <Screen title="Orders">
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {({ pages }) => (
          <List
            items={pages.flatMap((page) => page.items)}
            renderItem={(order) => <OrderRow order={order} />}
            empty={
              <EmptyState
                artworkName="shop-t-shirt"
                title="No orders yet"
                message="What you buy in the app or at reception shows here."
                action={{ title: 'Browse the shop', onPress: () => router.dismissTo('/shop') }}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
