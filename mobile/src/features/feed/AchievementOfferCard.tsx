import type { AchievementOffer } from '@gym/contract/achievements';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDismissAchievementOfferMutation } from '../../api/profileApi';
import { formatAchievement } from '../../components/post/achievementText';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';

/** Offers to share a milestone. Nothing is posted until the member does so in the composer. */
export function AchievementOfferCard({ offer }: { offer: NonNullable<AchievementOffer['offer']> }): ReactNode {
  const runAction = useRunAction();
  const [dismissOffer, { isLoading }] = useDismissAchievementOfferMutation();
  const isLargeText = useIsLargeText();
  const title = formatAchievement(offer);

  async function dismiss(): Promise<void> {
    await dismissOffer(offer.kind).unwrap();
  }

  return (
    <Card style={styles.card}>
      <View accessible style={isLargeText ? styles.fullWidthText : styles.text}>
        <Text variant="label" color="textSecondary">
          Your milestone
        </Text>
        <Text variant="section">{title}</Text>
      </View>
      <Button
        title="Share"
        label={`Share: ${title}`}
        size="small"
        onPress={() => router.push(`/compose?achievementKind=${offer.kind}`)}
      />
      <IconButton
        icon={X}
        label="Dismiss milestone"
        variant="ghost"
        isDisabled={isLoading}
        onPress={() => runAction(dismiss)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  fullWidthText: { width: '100%', paddingBottom: spacing.sm },
  text: { flex: 1, paddingRight: spacing.sm },
});
