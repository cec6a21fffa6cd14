import { planningDateSchema } from '@gym/contract/planning';
import { createShiftRequestSchema } from '@gym/contract/shifts';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCreateShiftMutation } from '../../api/shiftPlanApi';
import { FormFooter } from '../../components/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { SwitchField } from '../../ui/form/SwitchField';
import { RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { ShiftFields } from './ShiftFields';

export function NewShiftScreen(): ReactNode {
  const params = useLocalSearchParams<{ date?: string }>();
  const showToast = useShowToast();
  const [id] = useState(() => randomUUID());
  const [createShift] = useCreateShiftMutation();

  const form = useForm({
    initialValues: {
      id,
      userId: '',
      date: planningDateSchema.safeParse(params.date).data ?? '',
      startTime: '',
      endTime: '',
      isWeekly: false,
    },
    schema: createShiftRequestSchema,
    async onSubmit(request) {
      await createShift(request).unwrap();
      showToast({ tone: 'success', message: request.isWeekly ? 'Weekly shift added' : 'Shift added' });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen title="New shift">
      <ScrollBody>
        <Text variant="title" role="heading">
          Who works when?
        </Text>
        <ShiftFields bindField={form.bindField} />
        <RowGroup>
          <SwitchField
            label="Repeat every week"
            hint="Kept 8 weeks ahead until you end it."
            {...form.bindField('isWeekly')}
          />
        </RowGroup>
      </ScrollBody>
      <FormFooter form={form} title="Add shift" />
    </Screen>
  );
}
