import type { ReactNode } from 'react';
import { useGetPastBookingsInfiniteQuery } from '../../api/bookingApi';
import { PagedList } from '../../components/PagedList';
import { PastBookingRow } from '../../components/PastBookingRow';
import { NoBookings } from './NoBookings';

export function PastBookings(): ReactNode {
  const query = useGetPastBookingsInfiniteQuery();

  return (
    <PagedList
      query={query}
      renderItem={(booking) => <PastBookingRow booking={booking} basePath="/sessions" />}
      empty={<NoBookings />}
    />
  );
}
