import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetMemberPastBookingsInfiniteQuery } from '../../api/memberApi';
import { PagedList } from '../../components/PagedList';
import { PastBookingRow } from '../../components/PastBookingRow';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function MemberPastClassesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMemberPastBookingsInfiniteQuery(id);

  return (
    <Screen title="Past classes">
      <PagedList
        query={query}
        renderItem={(booking) => <PastBookingRow booking={booking} basePath="/desk/timetable" />}
        empty={
          <EmptyState
            artworkName="class-spinning"
            title="No class taken yet"
            message="Attended, missed and cancelled classes appear here."
          />
        }
      />
    </Screen>
  );
}
