import type { Shop } from '@gym/contract/shop';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetShopQuery } from '../../api/shopApi';
import { QueryView } from '../../components/QueryView';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SkeletonRows } from '../../ui/Skeleton';
import { EmptyCart, PendingPaymentNotice, PriceChangeNotices } from './CartNotices';
import { CartRow } from './CartRow';
import { TotalRow } from './OrderSummary';
import { useCart } from './useCart';

function CartContent({ shop: { plans, pendingOrderId } }: { shop: Shop }): ReactNode {
  const { items, totalCents, vatCents, hasProblem } = useCart(plans);
  if (items.length === 0) {
    return <EmptyCart />;
  }

  return (
    <>
      <ScrollBody>
        <PriceChangeNotices items={items} />
        <RowList>
          {items.map((item) => (
            <CartRow key={item.line.planId} item={item} />
          ))}
          <TotalRow totalCents={totalCents} vatCents={vatCents} />
        </RowList>
      </ScrollBody>
      {pendingOrderId ? (
        <Footer>
          <PendingPaymentNotice />
          <Button title="See the payment" onPress={() => router.push(`/checkout/${pendingOrderId}`)} />
        </Footer>
      ) : (
        <Footer>
          {hasProblem && <Notice tone="danger" message="Remove or reduce the items marked in red to continue." />}
          <Button title="Checkout" isDisabled={hasProblem} onPress={() => router.push('/checkout')} />
        </Footer>
      )}
    </>
  );
}

export function CartScreen(): ReactNode {
  const query = useGetShopQuery();

  return (
    <Screen title="Cart">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(shop) => <CartContent shop={shop} />}
      </QueryView>
    </Screen>
  );
}
