import { closureDetailsSchema } from '@gym/contract/schedule';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { usePreviewClosureMutation, useSaveClosureMutation } from '../../api/scheduleApi';
import { FormFooter } from '../../components/FormFooter';
import { formatCount } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useGymNow } from '../../hooks/useGymNow';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { describeImpact } from './describeImpact';

export function NewClosureScreen(): ReactNode {
  const { today } = useGymNow();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const [id] = useState(() => randomUUID());
  const [previewClosure] = usePreviewClosureMutation();
  const [saveClosure] = useSaveClosureMutation();

  const form = useForm({
    initialValues: { startsOn: '', endsOn: '', reason: '' },
    schema: closureDetailsSchema,
    async onSubmit(details) {
      const impact = await previewClosure(details).unwrap();
      const isConfirmed = await confirm({
        title: 'Close on these dates?',
        message: `${formatCount(impact.sessionCount, 'class', 'classes')} will be cancelled. ${describeImpact(impact)}`,
        confirmTitle: 'Close the gym',
        cancelTitle: 'Go back',
        isDestructive: true,
      });
      if (isConfirmed) {
        await saveClosure({ id, ...details }).unwrap();
        showToast({ tone: 'success', message: 'Closure added' });
        router.back();
      }
      return isConfirmed;
    },
  });
  useDiscardGuard(form);

  return (
    <Screen title="New closure">
      <ScrollBody>
        <Text variant="title" role="heading">
          Gym closed
        </Text>
        <Text color="textSecondary">
          Classes on these days are cancelled. Booked members are notified and refunded.
        </Text>
        <DateTimeField label="First day" mode="date" initialValue={today} {...form.bindField('startsOn')} />
        <DateTimeField
          label="Last day"
          mode="date"
          initialValue={form.values.startsOn || today}
          {...form.bindField('endsOn')}
        />
        <TextField label="Reason" placeholder="Public holiday" {...form.bindField('reason')} />
      </ScrollBody>
      <FormFooter form={form} title="Add closure" />
    </Screen>
  );
}
