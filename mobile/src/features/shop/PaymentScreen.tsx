import type { Order } from '@gym/contract/orders';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useCancelPaymentMutation } from '../../api/shopApi';
import { QueryView } from '../../components/QueryView';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii } from '../../ui/tokens';
import { OrderSummary } from './OrderSummary';
import { PaymentOutcome } from './PaymentOutcome';
import { PaymentSuccess } from './PaymentSuccess';
import { describePaymentFailure, describeRefund } from './paymentText';
import { usePolledOrder } from './usePolledOrder';

const POLLING_OUTCOME = {
  title: 'Confirming your payment',
  message: 'We are waiting for your bank. There is no need to pay again.',
};
const DELAYED_OUTCOME = {
  icon: Clock,
  title: 'Your bank is taking longer',
  message:
    'You can leave this screen. We will notify you when the bank answers, and your purchase is added by itself. There is no need to pay again.',
};

function PendingPayment({ order, hasTimedOut }: { order: Order; hasTimedOut: boolean }): ReactNode {
  const runAction = useRunAction();
  const [cancelPayment, { isLoading }] = useCancelPaymentMutation();

  function handleCancel(): void {
    void runAction(async () => {
      await cancelPayment(order.id).unwrap();
    });
  }

  return (
    <>
      <ScrollBody>
        <PaymentOutcome orderNumber={order.orderNumber} {...(hasTimedOut ? DELAYED_OUTCOME : POLLING_OUTCOME)} />
        <OrderSummary order={order} />
      </ScrollBody>
      <Footer>
        {order.isAuthenticationRequired && (
          <Button title="Cancel this payment" variant="danger" isPending={isLoading} onPress={handleCancel} />
        )}
        <Button title="See my orders" variant="secondary" onPress={() => router.dismissTo('/orders')} />
      </Footer>
    </>
  );
}

function UnsuccessfulPayment({ order }: { order: Order }): ReactNode {
  const outcome =
    order.status === 'failed'
      ? { icon: X, ...describePaymentFailure(order) }
      : { icon: RotateCcw, title: 'You get your money back', message: describeRefund(order) };

  return (
    <>
      <ScrollBody>
        <PaymentOutcome orderNumber={order.orderNumber} {...outcome} />
        <OrderSummary order={order} />
      </ScrollBody>
      <Footer>
        <Button title="Back to the cart" onPress={() => router.dismissTo('/cart')} />
      </Footer>
    </>
  );
}

/** Follows one payment from pending to its outcome. */
export function PaymentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, hasTimedOut } = usePolledOrder(id);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={240} radius={radii.hero} />
      <SkeletonBlock height={160} radius={radii.card} />
    </Skeleton>
  );

  function renderOrder(order: Order): ReactNode {
    if (order.status === 'pending') {
      return <PendingPayment order={order} hasTimedOut={hasTimedOut} />;
    }
    return order.status === 'paid' ? <PaymentSuccess order={order} /> : <UnsuccessfulPayment order={order} />;
  }

  return (
    <Screen title="Payment">
      <QueryView query={query} skeleton={skeleton}>
        {renderOrder}
      </QueryView>
    </Screen>
  );
}
