import type { Achievement, AchievementKind } from '@gym/contract/achievements';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Medal from 'lucide-react-native/icons/medal';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { artworkImages } from '../../ui/artworkImages';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { formatAchievement } from './achievementText';

const APPEARANCES: Record<AchievementKind, { icon: LucideIcon; color: string }> = {
  pr: { icon: Trophy, color: artworkImages['class-crossfit'].color },
  streak: { icon: Flame, color: artworkImages['class-spinning'].color },
  classCount: { icon: Medal, color: artworkImages['class-yoga'].color },
  other: { icon: Target, color: artworkImages['class-generic'].color },
};

export function AchievementCard({ achievement }: { achievement: Achievement }): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { icon: Icon, color } = APPEARANCES[achievement.kind];

  return (
    <View accessible style={[styles.card, { backgroundColor: color }]}>
      <View style={styles.text}>
        <Text variant="label" color="ink">
          Achievement
        </Text>
        <Text variant="title" color="ink">
          {formatAchievement(achievement)}
        </Text>
      </View>
      {!isLargeText && <Icon size={56} strokeWidth={1.5} color={colors.ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.gutter,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: spacing.xs },
});
