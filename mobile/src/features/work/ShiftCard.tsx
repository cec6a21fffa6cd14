import type { Shift } from '@gym/contract/shifts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPlannedTimes } from '../../components/shiftText';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';

interface ShiftCardProps {
  shift: Shift;
  icon: LucideIcon;
  status: string;
  statusColor: ColorName;
  figure: string;
  children: ReactNode;
}

/** The frame of the shift that the employee acts on next. */
export function ShiftCard({ shift, icon: Icon, status, statusColor, figure, children }: ShiftCardProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <Icon size={14} color={colors[statusColor]} />
        <Text variant="label" color={statusColor} style={styles.statusText}>
          {status}
        </Text>
      </View>
      <View style={!isLargeText && styles.figures}>
        <Text variant="hero">{figure}</Text>
        <Text variant="detail" color="textSecondary" align={isLargeText ? undefined : 'right'}>
          Planned{'\n'}
          {formatPlannedTimes(shift)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.hero, gap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
