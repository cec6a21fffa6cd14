import { withdrawalRefusalRequestSchema, type Order } from '@gym/contract/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDeclineWithdrawalMutation } from '../../api/deskOrderApi';
import { FormFooter } from '../../components/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../../ui/form/TextField';
import { ScrollBody } from '../../ui/ScrollBody';
import { useShowToast } from '../../ui/Toast';
import { OrderHeader } from './OrderHeader';
import { OrderScreen } from './OrderScreen';
import { WithdrawalNotice } from './WithdrawalNotice';

function DeclineForm({ order }: { order: Order }): ReactNode {
  const [declineWithdrawal] = useDeclineWithdrawalMutation();
  const showToast = useShowToast();

  const form = useForm({
    initialValues: { reply: '' },
    schema: withdrawalRefusalRequestSchema,
    async onSubmit({ reply }) {
      await declineWithdrawal({ orderId: order.id, reply }).unwrap();
      showToast({ tone: 'success', message: 'Request declined' });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <>
      <ScrollBody>
        <OrderHeader order={order} />
        <WithdrawalNotice order={order} />
        <TextField
          label="Your reply"
          hint={`${order.member.firstName} reads this on the order.`}
          multiline
          {...form.bindField('reply')}
        />
      </ScrollBody>
      <FormFooter form={form} title="Decline request" />
    </>
  );
}

export function DeclineWithdrawalScreen(): ReactNode {
  return <OrderScreen title="Decline withdrawal">{(order) => <DeclineForm order={order} />}</OrderScreen>;
}
