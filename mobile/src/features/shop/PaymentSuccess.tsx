import { formatPrice } from '@gym/contract/money';
import type { Order } from '@gym/contract/orders';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { formatCount } from '../../format';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { playOutcomeHaptic } from '../../ui/haptics';
import { ScrollBody } from '../../ui/ScrollBody';
import { OrderSummary } from './OrderSummary';
import { PaymentOutcome } from './PaymentOutcome';
import { useReturnSession } from './useReturnSession';

export function PaymentSuccess({ order }: { order: Order }): ReactNode {
  const { membership } = useCurrentUser();
  const session = useReturnSession();
  const appointment = order.appointments.find(({ status }) => status === 'unscheduled');
  const hasCredits = order.items.some((item) => item.kind === 'classPack');

  useEffect(() => {
    playOutcomeHaptic('success');
    AccessibilityInfo.announceForAccessibility('Payment confirmed');
  }, []);

  return (
    <>
      <ScrollBody>
        <PaymentOutcome
          isSuccess
          icon={Check}
          orderNumber={order.orderNumber}
          title="You're all set"
          message={
            hasCredits
              ? `You now have ${formatCount(membership.creditCount, 'credit')}.`
              : `We received your payment of ${formatPrice(order.totalCents)}.`
          }
        />
        <OrderSummary order={order} />
      </ScrollBody>
      <Footer>
        {appointment && <Button title="Choose a time" onPress={() => router.push(`/appointments/${appointment.id}`)} />}
        {session ? (
          <Button
            title={`Back to ${session.classType.name}`}
            variant={appointment ? 'secondary' : 'primary'}
            onPress={() => router.replace(`/sessions/${session.id}`)}
          />
        ) : (
          <Button
            title={appointment ? 'Choose later' : 'Done'}
            variant={appointment ? 'secondary' : 'primary'}
            onPress={() => router.back()}
          />
        )}
      </Footer>
    </>
  );
}
