import { formatPrice } from '@gym/contract/money';
import type { Shop } from '@gym/contract/shop';
import { Redirect, router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useGetShopQuery } from '../../api/shopApi';
import { describePlan } from '../../components/orderText';
import { QueryView } from '../../components/QueryView';
import { useDependencies } from '../../dependencies';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { EmptyCart, PendingPaymentNotice, PriceChangeNotices } from './CartNotices';
import { SummaryCard } from './OrderSummary';
import { useCart } from './useCart';
import { usePayment } from './usePayment';

function CheckoutContent({ shop: { plans, pendingOrderId } }: { shop: Shop }): ReactNode {
  const { CardField } = useDependencies().cardInput;
  const isOnline = useIsOnline();
  const cart = useCart(plans);
  const { orderId, isCardComplete, isPaying, error, onCardChange, submitPayment } = usePayment(cart);
  if (cart.items.length === 0 && !orderId) {
    return <EmptyCart />;
  }
  if (cart.items.length === 0) {
    // Only a paid order empties the cart. If `submitPayment` has ended, the response to that payment was lost.
    return isPaying ? null : <Redirect href={`/checkout/${orderId}`} />;
  }

  const lines = cart.items.map(({ line, plan, unitCents, problem }) => ({
    ...line,
    unitCents,
    description: problem ?? (plan ? describePlan(plan) : ''),
  }));
  let notice = error && <Notice tone="danger" title={error.title} message={error.message} />;
  let button: ButtonProps = {
    title: `Pay ${formatPrice(cart.totalCents)}`,
    icon: Lock,
    isPending: isPaying,
    isDisabled: !isOnline,
    onPress: submitPayment,
  };
  if (!isPaying && pendingOrderId && !error?.isCardError) {
    notice = <PendingPaymentNotice />;
    button = { title: 'See the payment', onPress: () => router.replace(`/checkout/${pendingOrderId}`) };
  } else if (!isPaying && cart.hasProblem) {
    notice = <Notice tone="danger" title="An item is no longer available" message="You have not been charged." />;
    button = { title: 'Review the cart', onPress: () => router.dismissTo('/cart') };
  }

  return (
    <>
      <ScrollBody>
        <PriceChangeNotices items={cart.items} />
        <SummaryCard lines={lines} totals={cart} />
        <Section title="Pay by card">
          <CardField hasError={error?.isCardError === true} isDisabled={isPaying} onChange={onCardChange} />
        </Section>
        {isCardComplete && notice}
        <Text variant="detail" color="textSecondary">
          Your card details go to the payment provider and never reach the gym.
        </Text>
      </ScrollBody>
      <Footer>
        {/* Until a card is entered, the field may be scrolled out of view. */}
        {!isCardComplete && notice}
        <Button {...button} />
      </Footer>
    </>
  );
}

export function CheckoutScreen(): ReactNode {
  const query = useGetShopQuery();

  return (
    <Screen title="Checkout">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(shop) => <CheckoutContent shop={shop} />}
      </QueryView>
    </Screen>
  );
}
