import type { Closure, StaffSession } from '@gym/contract/schedule';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useGetScheduleDayQuery } from '../../api/scheduleApi';
import { PlanningStrip } from '../../components/PlanningStrip';
import { QueryView } from '../../components/QueryView';
import { StaffSessionRow } from '../../components/StaffSessionRow';
import { useGymNow } from '../../hooks/useGymNow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';

function findClosure(closures: Closure[], date: string): Closure | undefined {
  return closures.find(({ startsOn, endsOn }) => startsOn <= date && date <= endsOn);
}

function describeBookings({ status, bookedCount, capacity, waitlistCount, isWeekly }: StaffSession): string {
  if (status === 'cancelled') {
    return 'Cancelled';
  }
  return [
    `${bookedCount} of ${capacity} booked`,
    waitlistCount > 0 && `${waitlistCount} waiting`,
    !isWeekly && 'one-off',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function TimetableEditorScreen(): ReactNode {
  const { today } = useGymNow();
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? today;
  const query = useGetScheduleDayQuery(date);
  const closures = query.data?.closures ?? [];
  const closure = findClosure(closures, date);

  return (
    <Screen
      title="Edit timetable"
      headerRight={
        <IconButton icon={CalendarOff} label="Closure dates" onPress={() => router.push('/desk/timetable/closures')} />
      }
    >
      <PlanningStrip
        selectedDate={date}
        onSelect={setChosenDate}
        isMarked={(day) => findClosure(closures, day) !== undefined}
        markLabel="gym closed"
      />
      <QueryView query={{ ...query, data: query.currentData }} skeleton={<SkeletonRows />}>
        {({ sessions }) => (
          <List
            key={date}
            items={sessions}
            renderItem={(session) => (
              <StaffSessionRow
                classType={session.classType}
                startsAt={session.startsAt}
                isCancelled={session.status === 'cancelled'}
                details={[`${session.trainer.firstName} · ${session.roomName}`, describeBookings(session)]}
                onPress={() => router.push(`/desk/timetable/${session.id}`)}
              />
            )}
            header={closure && <Notice tone="warning" icon={CalendarOff} title="Gym closed" message={closure.reason} />}
            empty={
              <EmptyState
                artworkName="class-yoga"
                title="No classes this day"
                message={date >= today && !closure ? 'Add one, once or every week.' : undefined}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {/* Until the first response, `today` comes from the phone's clock and may be the wrong day. */}
      {query.data && date >= today && !closure && (
        <Footer>
          <Button title="Add a class" icon={Plus} onPress={() => router.push(`/desk/timetable/new?date=${date}`)} />
        </Footer>
      )}
    </Screen>
  );
}
