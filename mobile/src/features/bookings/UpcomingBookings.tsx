import type { ReactNode } from 'react';
import { useGetUpcomingBookingsQuery } from '../../api/bookingApi';
import { QueryView } from '../../components/QueryView';
import { useGymNow } from '../../hooks/useGymNow';
import { List } from '../../ui/List';
import { SkeletonRows } from '../../ui/Skeleton';
import { NoBookings } from './NoBookings';
import { UpcomingBookingRow } from './UpcomingBookingRow';

export function UpcomingBookings(): ReactNode {
  const query = useGetUpcomingBookingsQuery();
  const { now } = useGymNow();

  return (
    <QueryView query={query} skeleton={<SkeletonRows />}>
      {({ sessions }) => (
        <List
          items={sessions.filter((session) => new Date(session.endsAt) > now)}
          renderItem={(session) => <UpcomingBookingRow session={session} />}
          empty={<NoBookings />}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
