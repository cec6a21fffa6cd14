import type { Session } from '@gym/contract/sessions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/Artwork';
import { describeSpots } from '../../components/sessionText';
import { formatClockTime } from '../../format';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsCompact } from '../../ui/useIsCompact';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { SessionAction } from './SessionAction';

export function SessionRow({ session }: { session: Session }): ReactNode {
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const { classType, trainer, roomName } = session;
  const startTime = formatClockTime(session.startsAt);
  const spots = describeSpots(session);
  const isCancelled = session.availability === 'cancelled';

  return (
    <View style={!isLargeText && styles.row}>
      <Touchable
        label={`${classType.name} at ${startTime}, ${trainer.firstName}, ${roomName}, ${isCancelled ? 'cancelled' : spots.text}`}
        onPress={() => router.push(`/sessions/${session.id}`)}
        style={[styles.summary, isLargeText ? styles.stackedSummary : styles.text]}
      >
        <View style={styles.time}>
          <Text variant="figure">{startTime}</Text>
          <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {session.durationMinutes} min
          </Text>
        </View>
        {!isCompact && <Thumbnail subject={classType} />}
        <View style={styles.text}>
          <Text variant="name" numberOfLines={2} style={isCancelled && styles.cancelled}>
            {classType.name}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {trainer.firstName} · {roomName}
          </Text>
          {!isCancelled && (
            <Text variant="detailStrong" color={spots.color}>
              {spots.text}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={isLargeText ? styles.stackedAction : styles.action}>
        <SessionAction session={session} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  time: { minWidth: 50 },
  text: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  action: { maxWidth: '38%' },
  stackedSummary: { alignItems: 'flex-start', paddingBottom: spacing.sm },
  stackedAction: { paddingBottom: spacing.md },
});
