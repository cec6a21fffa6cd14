import { countCharacters } from '@gym/contract/common';
import { MAX_WITHDRAWAL_TEXT_LENGTH, withdrawalRequestSchema } from '@gym/contract/orders';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetOrderQuery, useRequestWithdrawalMutation } from '../../api/shopApi';
import { FormFooter } from '../../components/FormFooter';
import { QueryView } from '../../components/QueryView';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { OrderSummary } from './OrderSummary';

export function WithdrawalScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetOrderQuery(id);
  const [requestWithdrawal] = useRequestWithdrawalMutation();
  const showToast = useShowToast();
  const form = useForm({
    initialValues: { reason: '' },
    schema: withdrawalRequestSchema,
    async onSubmit({ reason }) {
      await requestWithdrawal({ orderId: id, reason }).unwrap();
      showToast({ tone: 'success', message: 'Request sent to reception.' });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen title="Withdrawal">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(order) => (
          <>
            <ScrollBody>
              <Text variant="title" role="heading">
                Changed your mind?
              </Text>
              <Text color="textSecondary">
                Reception reviews your request. A refund takes back unused credits and days, and cancels the classes and
                appointments that this order paid for.
              </Text>
              <OrderSummary order={order} />
              <TextField
                label="Reason (optional)"
                multiline
                hint={`${countCharacters(form.values.reason)}/${MAX_WITHDRAWAL_TEXT_LENGTH}`}
                {...form.bindField('reason')}
              />
            </ScrollBody>
            <FormFooter form={form} title="Request withdrawal" />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
