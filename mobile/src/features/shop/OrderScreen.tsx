import { formatPrice } from '@gym/contract/money';
import type { Order } from '@gym/contract/orders';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetOrderQuery } from '../../api/shopApi';
import { AppointmentRow } from '../../components/AppointmentRow';
import { getOrderStatusTag } from '../../components/orderText';
import { QueryView } from '../../components/QueryView';
import { formatClockTime, formatDate } from '../../format';
import { Notice, type NoticeProps } from '../../ui/Notice';
import { Row, RowGroup, RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { OrderSummary } from './OrderSummary';
import { describePaymentFailure, describeRefund } from './paymentText';

const PAYMENT_METHOD_LABELS = { card: 'Card', cash: 'Cash at reception', terminal: 'Card at reception' };

function getNotices(order: Order): NoticeProps[] {
  const { status, withdrawal, refundedCents } = order;
  const notices: NoticeProps[] = [];

  if (status === 'pending') {
    const action = { title: 'Follow', onPress: () => router.push(`/checkout/${order.id}`) };
    notices.push({
      tone: 'warning',
      icon: Clock,
      title: 'Waiting for your bank',
      message: 'There is no need to pay again.',
      action,
    });
  }
  if (status === 'failed') {
    notices.push({
      tone: 'danger',
      title: describePaymentFailure(order).title,
      message: 'You were not charged for this order.',
    });
  }
  if (refundedCents > 0) {
    notices.push({
      icon: RotateCcw,
      title: `${formatPrice(refundedCents)} ${status === 'refunding' ? 'is being refunded' : 'refunded'}`,
      message: describeRefund(order),
    });
  }
  if (withdrawal?.status === 'requested') {
    notices.push({
      tone: 'warning',
      icon: Clock,
      title: 'Reception has your request',
      message: `You asked to withdraw on ${formatDate(withdrawal.requestedAt)}. We will notify you of the answer.`,
    });
  }
  if (withdrawal?.status === 'declined') {
    notices.push({ title: 'Your withdrawal was declined', message: withdrawal.reply });
  }
  if (order.items.some((item) => item.fulfilmentStatus === 'readyForPickup')) {
    notices.push({ icon: MapPin, message: 'Show this order number at reception to collect.' });
  }
  return notices;
}

function OrderContent({ order }: { order: Order }): ReactNode {
  return (
    <>
      <View>
        <View style={styles.heading}>
          <Text variant="hero" role="heading">
            #{order.orderNumber}
          </Text>
          <Tag {...getOrderStatusTag(order)} />
        </View>
        <Text color="textSecondary">
          {formatDate(order.createdAt)}, {formatClockTime(order.createdAt)} ·{' '}
          {PAYMENT_METHOD_LABELS[order.paymentMethod]}
        </Text>
      </View>
      {getNotices(order).map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
      <OrderSummary order={order} />
      {order.appointments.length > 0 && (
        <Section title="Appointments">
          <RowList>
            {order.appointments.map((appointment) => (
              <AppointmentRow key={appointment.id} appointment={appointment} />
            ))}
          </RowList>
        </Section>
      )}
      <RowGroup>
        {order.withdrawableUntil && (
          <Row
            icon={RotateCcw}
            title="Withdraw from this order"
            subtitle={`Until ${formatDate(order.withdrawableUntil)}`}
            onPress={() => router.push(`/orders/${order.id}/withdrawal`)}
          />
        )}
        <Row icon={MessageCircle} title="Ask reception" onPress={() => router.push('/chats/reception')} />
      </RowGroup>
    </>
  );
}

export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetOrderQuery(id);

  return (
    <Screen title="Order">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(order) => (
          <ScrollBody onRefresh={query.refetch}>
            <OrderContent order={order} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
