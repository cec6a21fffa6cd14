import type { Attendance, Attendee } from '@gym/contract/attendance';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetAttendanceQuery, useMarkAttendanceMutation } from '../../api/workApi';
import { QueryView } from '../../components/QueryView';
import { StaffSessionCard } from '../../components/StaffSessionCard';
import { formatDeadline } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { useRefetchAt } from '../../hooks/useRefetchAt';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { playSelectionHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { AttendeeRow } from './AttendeeRow';

/** Door entries publish no live event, so the open list polls for them. */
const POLLING_INTERVAL_MS = 20_000;

function describeMarking({ markingState, markingOpensAt, markingClosesAt }: Attendance, today: string): string {
  return {
    notOpen: `You can take attendance from ${formatDeadline(markingOpensAt, today)}.`,
    open: `Tap who is here. You can make corrections until ${formatDeadline(markingClosesAt, today)}.`,
    closed: 'Attendance for this class can no longer be changed.',
    cancelled: 'This class was cancelled.',
  }[markingState];
}

function AttendeeList({ attendance, refetch }: { attendance: Attendance; refetch: () => unknown }): ReactNode {
  const { today } = useGymNow();
  const runAction = useRunAction();
  const [markAttendance] = useMarkAttendanceMutation();
  useRefetchAt([attendance.markingOpensAt, attendance.markingClosesAt], refetch);

  const { session, attendees, markingState } = attendance;
  const isMarkingOpen = markingState === 'open';
  const absentAttendees = attendees.filter((attendee) => attendee.status !== 'attended');

  function markAttendees(selection: Attendee[], isPresent: boolean): Promise<void> {
    playSelectionHaptic();
    return runAction(async () => {
      await markAttendance({ sessionId: session.id, bookingIds: selection.map(({ id }) => id), isPresent }).unwrap();
    });
  }

  const header = (
    <View style={styles.header}>
      {markingState === 'notOpen' ? (
        <StaffSessionCard session={session} figure={`${attendees.length}/${session.capacity}`} figureLabel="Booked" />
      ) : (
        <StaffSessionCard
          session={session}
          figure={`${attendees.length - absentAttendees.length}/${attendees.length}`}
          figureLabel="Present"
        />
      )}
      <Notice message={describeMarking(attendance, today)} />
    </View>
  );

  return (
    <>
      <List
        items={attendees}
        renderItem={(attendee) => (
          <AttendeeRow
            attendee={attendee}
            onChange={isMarkingOpen ? (isPresent) => markAttendees([attendee], isPresent) : undefined}
          />
        )}
        extraData={isMarkingOpen}
        estimatedItemSize={60}
        header={header}
        empty={
          <EmptyState
            artworkName="class-generic"
            title="Nobody is booked"
            message={isMarkingOpen ? 'Add anyone who turns up as a walk-in.' : undefined}
          />
        }
        onRefresh={refetch}
      />
      {isMarkingOpen && absentAttendees.length > 0 && (
        <Footer>
          <Button title="Mark all present" onPress={() => markAttendees(absentAttendees, true)} />
        </Footer>
      )}
    </>
  );
}

export function AttendeesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetAttendanceQuery(id, {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  return (
    <Screen
      title="Attendees"
      headerRight={
        query.data?.markingState === 'open' && (
          <IconButton icon={UserPlus} label="Add a walk-in" onPress={() => router.push(`/work/walk-in/${id}`)} />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonRows leading="avatar" />}>
        {(attendance) => <AttendeeList attendance={attendance} refetch={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
});
