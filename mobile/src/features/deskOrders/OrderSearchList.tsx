import type { DeskOrdersQuery, Order } from '@gym/contract/orders';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetDeskOrdersInfiniteQuery } from '../../api/deskOrderApi';
import { PagedList } from '../../components/PagedList';
import { useSearchText } from '../../hooks/useSearchText';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/form/SearchField';
import { spacing } from '../../ui/tokens';

const MAX_ORDER_NUMBER_LENGTH = 9;

interface OrderSearchListProps {
  filter: DeskOrdersQuery['filter'];
  renderOrder: (order: Order) => ReactNode;
  empty: ReactElement;
}

/** The orders that match `filter`, under a field that narrows them to one order number. */
export function OrderSearchList({ filter, renderOrder, empty }: OrderSearchListProps): ReactNode {
  const searchText = useSearchText();
  const orderNumber = searchText.debouncedValue || undefined;
  const query = useGetDeskOrdersInfiniteQuery({ filter, orderNumber });

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label="Order number"
          value={searchText.value}
          onChange={(text) => searchText.onChange(text.replace(/\D/g, '').slice(0, MAX_ORDER_NUMBER_LENGTH))}
        />
      </View>
      <PagedList
        query={query}
        renderItem={renderOrder}
        empty={
          orderNumber ? (
            <EmptyState
              artworkName="class-generic"
              title={`No order #${orderNumber} here`}
              message="Check the number, or find the member and open their orders."
            />
          ) : (
            empty
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
