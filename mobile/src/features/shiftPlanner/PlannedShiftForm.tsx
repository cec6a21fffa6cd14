import { shiftDetailsSchema, type Shift } from '@gym/contract/shifts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDeleteShiftMutation, useUpdateShiftMutation } from '../../api/shiftPlanApi';
import { FormFooter } from '../../components/FormFooter';
import { formatClockTime, getGymDate } from '../../format';
import { useChooseScope } from '../../hooks/useChooseScope';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { ScrollBody } from '../../ui/ScrollBody';
import { useShowToast } from '../../ui/Toast';
import { ShiftFields } from './ShiftFields';
import { ShiftSummary } from './ShiftSummary';

export function PlannedShiftForm({ shift }: { shift: Shift }): ReactNode {
  const chooseScope = useChooseScope('shift');
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [updateShift] = useUpdateShiftMutation();
  const [deleteShift, deletion] = useDeleteShiftMutation();

  const form = useForm({
    initialValues: {
      userId: shift.employee.id,
      date: getGymDate(shift.plannedStartsAt),
      startTime: formatClockTime(shift.plannedStartsAt),
      endTime: formatClockTime(shift.plannedEndsAt),
    },
    schema: shiftDetailsSchema,
    async onSubmit(details) {
      await updateShift({ id: shift.id, ...details }).unwrap();
      showToast({ tone: 'success', message: 'Shift updated' });
      router.back();
    },
  });
  useDiscardGuard({
    isDirty: form.isDirty,
    isSubmitting: form.isSubmitting || deletion.isLoading || deletion.isSuccess,
  });

  async function handleRemove(): Promise<void> {
    const scope = await chooseScope(shift);
    if (!scope) {
      return;
    }
    const isConfirmed = await confirm({
      title: scope === 'single' ? 'Remove this shift?' : 'End this weekly shift?',
      message: `${shift.employee.firstName} will no longer see ${scope === 'single' ? 'it' : 'this shift or the later ones'}.`,
      confirmTitle: 'Remove',
      cancelTitle: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await deleteShift({ id: shift.id, scope }).unwrap();
        router.dismissTo('/desk/shifts');
        return 'Shift removed';
      });
    }
  }

  return (
    <>
      <ScrollBody>
        <ShiftSummary shift={shift} />
        <ShiftFields bindField={form.bindField} />
        <Button title="Remove shift" variant="danger" onPress={handleRemove} isPending={deletion.isLoading} />
      </ScrollBody>
      <FormFooter form={form} title={shift.isWeekly ? 'Save for this week' : 'Save'} />
    </>
  );
}
