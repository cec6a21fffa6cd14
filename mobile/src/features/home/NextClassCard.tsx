import type { Session } from '@gym/contract/sessions';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetUpcomingBookingsQuery } from '../../api/bookingApi';
import { getErrorMessage } from '../../api/getErrorMessage';
import { Artwork } from '../../components/Artwork';
import { formatDayAndTime, formatDuration } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Poster } from '../../ui/Poster';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

const CARD_HEIGHT = 240;

function BookedClassCard({ session }: { session: Session }): ReactNode {
  const { colors } = useTheme();
  const { now, today } = useGymNow();
  const isLargeText = useIsLargeText();
  const minutesUntilStart = differenceInMinutes(new Date(session.startsAt), now, { roundingMethod: 'ceil' });
  const countdown =
    minutesUntilStart > 0
      ? { label: 'Starts in', value: formatDuration(minutesUntilStart) }
      : { label: 'Started', value: 'On now' };
  const details = `${formatDayAndTime(session.startsAt, today)} · ${session.roomName} · ${session.trainer.firstName}`;

  return (
    <Touchable
      label={`Next class: ${session.classType.name}, ${details}. ${countdown.label} ${countdown.value}`}
      onPress={() => router.push(`/sessions/${session.id}`)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Artwork subject={session.classType} style={isLargeText ? styles.shortArtwork : styles.artwork} />
      <View style={styles.tag}>
        <Tag title="Next class" tone="ink" />
      </View>
      <View style={styles.caption}>
        <View style={isLargeText ? styles.fullWidth : styles.captionText}>
          <Text variant="section" numberOfLines={2}>
            {session.classType.name}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        </View>
        <View style={!isLargeText && styles.countdown}>
          <Text variant="label" color="textSecondary">
            {countdown.label}
          </Text>
          <Text variant="figure">{countdown.value}</Text>
        </View>
      </View>
    </Touchable>
  );
}

function NoClassCard(): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Poster name="class-generic" style={styles.artwork} />
      <View style={styles.caption}>
        <View style={styles.captionText}>
          <Text variant="section">No class booked</Text>
          <Text variant="detail" color="textSecondary">
            See what is on this week
          </Text>
        </View>
        <Button title="Find a class" size="small" onPress={() => router.navigate('/timetable')} />
      </View>
    </View>
  );
}

export function NextClassCard(): ReactNode {
  const { data, error, refetch, isFetching } = useGetUpcomingBookingsQuery();
  const { now } = useGymNow();

  if (data) {
    const nextSession = data.sessions.find(
      (session) => session.booking?.status === 'booked' && new Date(session.endsAt) > now,
    );
    return nextSession ? <BookedClassCard session={nextSession} /> : <NoClassCard />;
  }
  if (error) {
    return (
      <Notice
        title="Your next class did not load"
        message={getErrorMessage(error)}
        action={{ title: 'Try again', onPress: refetch, isPending: isFetching }}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={CARD_HEIGHT} radius={radii.hero} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, overflow: 'hidden' },
  artwork: { height: 168 },
  shortArtwork: { height: 96 },
  fullWidth: { width: '100%' },
  countdown: { alignItems: 'flex-end' },
  tag: { position: 'absolute', top: spacing.md, left: spacing.md },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
  captionText: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
