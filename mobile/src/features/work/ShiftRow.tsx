import type { Shift } from '@gym/contract/shifts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClockedTimes, formatPlannedTimes, formatWorkedTime } from '../../components/shiftText';
import { formatDate } from '../../format';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function ShiftRow({ shift }: { shift: Shift }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyStrong" style={styles.date}>
        {formatDate(shift.plannedStartsAt, 'EEE d MMM')}
      </Text>
      <Text color="textSecondary" style={styles.times}>
        {shift.status === 'planned'
          ? formatPlannedTimes(shift)
          : formatClockedTimes(shift.clockedInAt, shift.clockedOutAt)}
      </Text>
      {shift.status === 'closed' && <Text variant="bodyStrong">{formatWorkedTime(shift.workedMinutes)}</Text>}
      {shift.status === 'missed' && (
        <Text variant="bodyStrong" color="danger">
          Missed
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, paddingVertical: 14 },
  date: { minWidth: 88 },
  times: { flexGrow: 1 },
});
