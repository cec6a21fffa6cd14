import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

interface ProgressCardProps {
  label: string;
  figure: string;
  caption: string;
  /** From 0 to 1. */
  fraction: number;
}

/** A large figure above a progress bar. */
export function ProgressCard({ label, figure, caption, fraction }: ProgressCardProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={`${label}: ${figure} ${caption}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.card}
    >
      <Text variant="label" color="success">
        {label}
      </Text>
      <View style={styles.figures}>
        <Text variant="hero">{figure}</Text>
        <Text color="textSecondary">{caption}</Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceElevated }]}>
        <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors.success }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.gutter, borderRadius: radii.hero },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  track: { height: 6, borderRadius: radii.full },
});
