import { correctShiftRequestSchema, type ShiftRecord } from '@gym/contract/shifts';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useCorrectShiftMutation } from '../../api/shiftPlanApi';
import { FormFooter } from '../../components/FormFooter';
import { formatClockedTimes } from '../../components/shiftText';
import { formatClockTime, formatDate, getGymDate } from '../../format';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useGymNow } from '../../hooks/useGymNow';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { TextField } from '../../ui/form/TextField';
import { Row, RowList } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { useShowToast } from '../../ui/Toast';
import { ShiftSummary } from './ShiftSummary';

const formSchema = correctShiftRequestSchema.extend({
  clockOutTime: z
    .string()
    .transform((time) => time || null)
    .pipe(correctShiftRequestSchema.shape.clockOutTime),
});

/** The clock times start as recorded. They are never filled in from the plan. */
export function CorrectionForm({ record: { shift, corrections } }: { record: ShiftRecord }): ReactNode {
  const { clockTime } = useGymNow();
  const showToast = useShowToast();
  const [id] = useState(() => randomUUID());
  const [correctShift] = useCorrectShiftMutation();

  const form = useForm({
    initialValues: {
      id,
      date: getGymDate(shift.clockedInAt ?? shift.plannedStartsAt),
      clockInTime: shift.clockedInAt ? formatClockTime(shift.clockedInAt) : '',
      clockOutTime: shift.clockedOutAt ? formatClockTime(shift.clockedOutAt) : '',
      reason: '',
    },
    schema: formSchema,
    async onSubmit(request) {
      await correctShift({ shiftId: shift.id, ...request }).unwrap();
      showToast({ tone: 'success', message: 'Shift corrected' });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <>
      <ScrollBody>
        <ShiftSummary shift={shift} />
        <DateTimeField label="Date" mode="date" initialValue={form.values.date} {...form.bindField('date')} />
        <DateTimeField label="Clock-in" mode="time" initialValue={clockTime} {...form.bindField('clockInTime')} />
        <DateTimeField
          label="Clock-out"
          isClearable
          mode="time"
          initialValue={clockTime}
          hint={form.values.clockOutTime ? undefined : 'Leave empty if they are still working.'}
          {...form.bindField('clockOutTime')}
        />
        <TextField label="Reason" hint="Kept with the original times." {...form.bindField('reason')} />
        {corrections.length > 0 && (
          <Section title="Corrections">
            <RowList>
              {corrections.map(
                ({ actor, reason, createdAt, previousClockedInAt, previousClockedOutAt, ...correction }) => (
                  <Row
                    key={correction.id}
                    title={reason}
                    subtitle={`${actor.firstName}, ${formatDate(createdAt)} · Before: ${formatClockedTimes(previousClockedInAt, previousClockedOutAt)}`}
                  />
                ),
              )}
            </RowList>
          </Section>
        )}
      </ScrollBody>
      <FormFooter form={form} title="Save correction" />
    </>
  );
}
