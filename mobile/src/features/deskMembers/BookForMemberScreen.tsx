import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useGetMemberDetailQuery, useGetMemberTimetableQuery } from '../../api/memberApi';
import { QueryView } from '../../components/QueryView';
import { WeekStrip } from '../../components/WeekStrip';
import { getGymDate } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { MemberSessionRow } from './MemberSessionRow';

export function BookForMemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useGetMemberDetailQuery(id, { refetchOnMountOrArgChange: false }).data;
  const query = useGetMemberTimetableQuery(id);
  const { today } = useGymNow();
  const [chosenDate, setChosenDate] = useState<string>();
  const selectedDate = chosenDate ?? today;

  return (
    <Screen title={member ? `Book for ${member.firstName}` : 'Book a class'}>
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {({ dates, sessions }) => (
          <>
            <WeekStrip
              dates={dates}
              selectedDate={selectedDate}
              onSelect={setChosenDate}
              markedDates={
                new Set(
                  sessions
                    .filter(({ availability }) => availability === 'booked')
                    .map(({ startsAt }) => getGymDate(startsAt)),
                )
              }
              markLabel="class booked"
            />
            <List
              key={selectedDate}
              items={sessions.filter(({ startsAt }) => getGymDate(startsAt) === selectedDate)}
              renderItem={(session) => <MemberSessionRow memberId={id} session={session} />}
              empty={<EmptyState artworkName="class-yoga" title="No classes this day" message="Choose another day." />}
              onRefresh={query.refetch}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
