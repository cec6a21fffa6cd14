import type { Achievement, AchievementKind } from '@gym/contract/achievements';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetAttendanceFiguresQuery } from '../../api/profileApi';
import { AchievementCard } from '../../components/post/AchievementCard';
import { formatAchievement } from '../../components/post/achievementText';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/form/Field';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/tokens';

interface AchievementFieldProps {
  value: AchievementKind | null;
  onChange: (value: AchievementKind | null) => void;
  error?: string;
}

/** Offers the class count and the streak only once attendance has earned them. */
export function AchievementField({ value, onChange, error }: AchievementFieldProps): ReactNode {
  const { data: figures } = useGetAttendanceFiguresQuery();
  const achievements: Achievement[] = [
    { kind: 'pr', count: null },
    { kind: 'classCount', count: figures?.classCount ?? 0 },
    { kind: 'streak', count: figures?.weeklyStreak ?? 0 },
    { kind: 'other', count: null },
  ];
  const availableAchievements = achievements.filter(({ count }) => count !== 0);
  const selectedAchievement = availableAchievements.find(({ kind }) => kind === value);

  return (
    <Section title="Achievement" detail="Optional">
      <View style={styles.chips}>
        {availableAchievements.map((achievement) => (
          <Chip
            key={achievement.kind}
            title={formatAchievement(achievement)}
            isSelected={achievement.kind === value}
            onPress={() => onChange(achievement.kind === value ? null : achievement.kind)}
          />
        ))}
      </View>
      <FieldError error={error} />
      {selectedAchievement && <AchievementCard achievement={selectedAchievement} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingBottom: spacing.sm },
});
