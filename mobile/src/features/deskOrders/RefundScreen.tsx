import { formatPrice } from '@gym/contract/money';
import type { Order } from '@gym/contract/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useRefundOrderMutation } from '../../api/deskOrderApi';
import { FormFooter } from '../../components/FormFooter';
import { priceTextSchema } from '../../components/priceTextSchema';
import { formatFullName } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { EmptyState } from '../../ui/EmptyState';
import { TextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { ScrollBody } from '../../ui/ScrollBody';
import { useShowToast } from '../../ui/Toast';
import { OrderHeader } from './OrderHeader';
import { OrderItemList } from './OrderItemList';
import { OrderScreen } from './OrderScreen';

const REFUND_INSTRUCTIONS: Record<Order['paymentMethod'], string> = {
  card: 'The money goes back to the card by itself.',
  cash: 'Hand the cash back yourself.',
  terminal: 'Make the refund on the card terminal yourself.',
};

function createFormSchema(refundableCents: number): z.ZodType<{ amountCents: number }> {
  // A free order is refunded with an amount of zero.
  const minimumCents = Math.min(1, refundableCents);
  const rangeMessage = `Enter between ${formatPrice(minimumCents)} and ${formatPrice(refundableCents)}`;
  return z.object({
    amountCents: priceTextSchema.pipe(z.number().min(minimumCents, rangeMessage).max(refundableCents, rangeMessage)),
  });
}

function RefundForm({ order }: { order: Order }): ReactNode {
  const [refundOrder] = useRefundOrderMutation();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const refundableCents = order.totalCents - order.refundedCents;

  const form = useForm({
    initialValues: { amountCents: (refundableCents / 100).toFixed(2) },
    schema: createFormSchema(refundableCents),
    async onSubmit({ amountCents }) {
      const isConfirmed = await confirm({
        title: `Refund ${formatPrice(amountCents)} to ${formatFullName(order.member)}?`,
        message: `${REFUND_INSTRUCTIONS[order.paymentMethod]} This cannot be undone.`,
        confirmTitle: 'Refund now',
        cancelTitle: 'Cancel',
        isDestructive: true,
      });
      if (isConfirmed) {
        await refundOrder({ orderId: order.id, amountCents: amountCents === 0 ? undefined : amountCents }).unwrap();
        showToast({ tone: 'success', message: `Order #${order.orderNumber} refunded` });
        router.back();
      }
      return isConfirmed;
    },
  });
  useDiscardGuard({ isDirty: form.isDirty && order.status === 'paid', isSubmitting: form.isSubmitting });

  if (order.status !== 'paid') {
    return (
      <ScrollBody>
        <EmptyState
          artworkName="shop-membership"
          title="Nothing to refund"
          message="This order is unpaid or already refunded."
          action={{ title: 'Back to the order', onPress: router.back }}
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <ScrollBody>
        <OrderHeader order={order} />
        <OrderItemList order={order} />
        <TextField
          label="Amount in euros"
          hint="Lower it to keep back what was already used."
          inputMode="decimal"
          {...form.bindField('amountCents')}
        />
        <Notice message="Whatever the amount, the whole order is taken back: unused credits, days and appointments go, and so do the bookings that depend on them." />
      </ScrollBody>
      <FormFooter form={form} title="Refund order" />
    </>
  );
}

export function RefundScreen(): ReactNode {
  return <OrderScreen title="Refund">{(order) => <RefundForm order={order} />}</OrderScreen>;
}
