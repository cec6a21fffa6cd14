import type { Session } from '@gym/contract/sessions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSpots } from '../../components/sessionText';
import { artworkImages } from '../../ui/artworkImages';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const MAX_SEGMENT_COUNT = 30;

export function SpotsCard({ session }: { session: Session }): ReactNode {
  const { colors } = useTheme();
  const segmentCount = Math.min(session.capacity, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((session.bookedCount * segmentCount) / session.capacity);
  const fillColor = artworkImages[session.classType.artworkName].color;

  return (
    <Card style={styles.card}>
      <View style={styles.caption}>
        <Text variant="bodyStrong">{describeSpots(session).text}</Text>
        <Text variant="detail" color="textSecondary">
          {session.durationMinutes} min · {session.roomName}
        </Text>
      </View>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: segmentCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: index < filledCount ? fillColor : colors.surfaceElevated }]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 16, borderRadius: 5 },
});
