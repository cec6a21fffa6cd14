import type { Report } from '@gym/contract/reports';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../format';
import { RowList } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

function ClassRow({ totals }: { totals: Report['classes'][number] }): ReactNode {
  const { colors } = useTheme();
  const { name, sessionCount, spotCount, bookedCount, attendedCount, noShowCount } = totals;

  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="name" style={styles.name}>
          {name}
        </Text>
        <Text variant="figure">{Math.round((100 * bookedCount) / spotCount)}% full</Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceElevated }]}>
        <View style={{ flex: attendedCount, backgroundColor: colors.success }} />
        <View style={{ flex: bookedCount - attendedCount, backgroundColor: colors.textSecondary }} />
        <View style={{ flex: Math.max(0, spotCount - bookedCount) }} />
      </View>
      <Text variant="detail" color="textSecondary">
        {formatCount(sessionCount, 'class', 'classes')} · {attendedCount} attended ·{' '}
        {formatCount(noShowCount, 'no-show')}
      </Text>
    </View>
  );
}

export function ClassReport({ classes }: { classes: Report['classes'] }): ReactNode {
  return (
    <Section title="Attendance and fill">
      {classes.length === 0 && <Text color="textSecondary">No class was held during this period.</Text>}
      <RowList>
        {classes.map((totals) => (
          <ClassRow key={totals.id} totals={totals} />
        ))}
      </RowList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  bar: { flexDirection: 'row', height: 8, borderRadius: radii.full, overflow: 'hidden' },
});
