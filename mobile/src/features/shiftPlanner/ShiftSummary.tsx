import type { Shift } from '@gym/contract/shifts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { formatClockedTimes, formatPlannedTimes } from '../../components/shiftText';
import { formatDate, formatFullName } from '../../format';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { SHIFT_STATUS_TAGS } from './shiftStatusTags';

export function ShiftSummary({ shift }: { shift: Shift }): ReactNode {
  return (
    <Card style={styles.card}>
      <Row
        leading={<Avatar person={shift.employee} />}
        title={formatFullName(shift.employee)}
        subtitle={formatDate(shift.plannedStartsAt, 'EEEE d MMM')}
        trailing={<Tag {...SHIFT_STATUS_TAGS[shift.status]} />}
      />
      <Text variant="title">{formatPlannedTimes(shift)}</Text>
      {shift.status !== 'planned' && (
        <Text variant="detail" color="textSecondary">
          Recorded: {formatClockedTimes(shift.clockedInAt, shift.clockedOutAt)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, paddingTop: spacing.sm },
});
