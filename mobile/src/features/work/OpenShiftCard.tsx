import type { Shift } from '@gym/contract/shifts';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClockOutMutation } from '../../api/workApi';
import { formatWorkedTime } from '../../components/shiftText';
import { formatClockTime, formatDayAndTime, getGymDate } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useGymNow } from '../../hooks/useGymNow';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { useTheme } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { ShiftCard } from './ShiftCard';

export function OpenShiftCard({ shift, clockedInAt }: { shift: Shift; clockedInAt: string }): ReactNode {
  const { colors } = useTheme();
  const { now, today } = useGymNow();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [clockOut, { isLoading }] = useClockOutMutation();

  const workedMinutes = Math.max(0, differenceInMinutes(now, clockedInAt));
  const progress = Math.min(1, workedMinutes / Math.max(1, differenceInMinutes(shift.plannedEndsAt, clockedInAt)));
  const since = getGymDate(clockedInAt) === today ? formatClockTime(clockedInAt) : formatDayAndTime(clockedInAt, today);

  async function handleClockOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clock out now?',
      message: `This records ${formatWorkedTime(workedMinutes)} min. If that is wrong, the front desk can correct it.`,
      confirmTitle: 'End shift',
      cancelTitle: 'Keep working',
    });
    if (isConfirmed) {
      await runAction(async () => {
        await clockOut(shift.id).unwrap();
        return 'Clocked out';
      });
    }
  }

  return (
    <ShiftCard
      shift={shift}
      icon={CircleDot}
      status={`On shift since ${since}`}
      statusColor="success"
      figure={formatWorkedTime(workedMinutes, ':')}
    >
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceElevated }]}>
        <View style={[styles.bar, { width: `${progress * 100}%`, backgroundColor: colors.success }]} />
      </View>
      <Button title="Clock out" onPress={handleClockOut} isPending={isLoading} />
    </ShiftCard>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
});
