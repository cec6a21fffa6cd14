import type { Person } from '@gym/contract/common';
import type { Session } from '@gym/contract/sessions';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Avatar } from '../../components/Avatar';
import { ConnectionNotice, type QueryState } from '../../components/ConnectionNotice';
import { getNextChangeTime } from '../../components/sessionText';
import { formatClockTime, formatDay, formatDeadline, formatFullName } from '../../format';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useGymNow } from '../../hooks/useGymNow';
import { useRefetchAt } from '../../hooks/useRefetchAt';
import { artworkImages } from '../../ui/artworkImages';
import { Notice } from '../../ui/Notice';
import { Row, RowList } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { describeAvailability } from './describeAvailability';
import { MutualFollowsRow } from './MutualFollowsRow';
import { SessionFooter } from './SessionFooter';
import { SpotsCard } from './SpotsCard';

export const HERO_HEIGHT_RATIO = 0.36;

function describeCancellationTerms(session: Session, now: Date, today: string): string {
  const deadline = (session.availability === 'booked' && session.booking ? session.booking : session)
    .freeCancellationUntil;
  if (session.isCoveredByMembership || session.creditCost === 0) {
    return 'Cancel any time before it starts';
  }
  return now <= new Date(deadline)
    ? `Cancel free until ${formatDeadline(deadline, today)}`
    : 'Too late for a refund if you cancel';
}

interface SessionContentProps {
  session: Session;
  mutualFollows: Person[];
  query: QueryState;
}

export function SessionContent({ session, mutualFollows, query }: SessionContentProps): ReactNode {
  const { isDark, colors } = useTheme();
  const { height } = useWindowDimensions();
  const { now, today } = useGymNow();
  const addToCalendar = useAddToCalendar();
  useRefetchAt([getNextChangeTime(session)], query.refetch);

  const { classType, trainer, availability } = session;
  const notice = describeAvailability(session, today);
  const isBooked = availability === 'booked';

  return (
    <>
      <ScrollView bounces={false} style={styles.scrollView}>
        <Artwork subject={classType} style={{ height: height * HERO_HEIGHT_RATIO }} />
        <View style={styles.content}>
          <ConnectionNotice query={query} />
          <View style={styles.heading}>
            {/* The poster colours are too light for text on the light background. */}
            <Text
              variant="label"
              style={{ color: isDark ? artworkImages[classType.artworkName].color : colors.textSecondary }}
            >
              {formatDay(session.startsAt, today)} · {formatClockTime(session.startsAt)}–
              {formatClockTime(session.endsAt)}
            </Text>
            <View style={styles.titleRow}>
              <Text variant="title" role="heading" style={styles.title}>
                {classType.name}
              </Text>
              {isBooked && <Tag title="Booked" tone="accent" />}
            </View>
            {classType.description ? <Text color="textSecondary">{classType.description}</Text> : null}
          </View>
          {notice && <Notice {...notice} />}
          {availability !== 'cancelled' && <SpotsCard session={session} />}
          <View>
            <RowList>
              <Row
                leading={<Avatar person={trainer} />}
                title={formatFullName(trainer)}
                subtitle="Trainer"
                onPress={() => router.push(`/members/${trainer.id}`)}
              />
              {(isBooked || availability === 'bookable') && (
                <Row icon={RotateCcw} title={describeCancellationTerms(session, now, today)} />
              )}
              {isBooked && (
                <Row
                  icon={CalendarPlus}
                  title="Add to calendar"
                  onPress={() => addToCalendar({ ...session, title: classType.name })}
                />
              )}
            </RowList>
            <MutualFollowsRow members={mutualFollows} />
          </View>
        </View>
      </ScrollView>
      <SessionFooter session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { padding: spacing.gutter, gap: spacing.md },
  heading: { gap: 6, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
