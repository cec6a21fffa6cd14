import type { PastBooking } from '@gym/contract/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetPastBookingsInfiniteQuery } from '../../api/bookingApi';
import { Thumbnail } from '../../components/Artwork';
import { BOOKING_STATUS_TAGS } from '../../components/bookingStatusTags';
import { QueryView } from '../../components/QueryView';
import { formatCount, formatDayAndTime } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { SkeletonRows } from '../../ui/Skeleton';
import { Tag } from '../../ui/Tag';
import { NoBookings } from './NoBookings';

function describeBooking({ status, cancellationReason, creditCount, trainerFirstName }: PastBooking): string {
  if (cancellationReason === 'gym') {
    return 'by the gym';
  }
  return status === 'cancelled' && creditCount > 0 ? `${formatCount(creditCount, 'credit')} lost` : trainerFirstName;
}

function PastBookingRow({ booking }: { booking: PastBooking }): ReactNode {
  const { today } = useGymNow();

  return (
    <Row
      leading={<Thumbnail subject={booking.classType} size={52} />}
      title={booking.classType.name}
      subtitle={`${formatDayAndTime(booking.startsAt, today)} · ${describeBooking(booking)}`}
      trailing={<Tag {...BOOKING_STATUS_TAGS[booking.status]} />}
      onPress={() => router.push(`/sessions/${booking.sessionId}`)}
    />
  );
}

export function PastBookings(): ReactNode {
  const query = useGetPastBookingsInfiniteQuery();

  return (
    <QueryView query={query} skeleton={<SkeletonRows />}>
      {({ pages }) => (
        <List
          items={pages.flatMap((page) => page.items)}
          renderItem={(booking) => <PastBookingRow booking={booking} />}
          empty={<NoBookings />}
          onRefresh={query.refetch}
          paging={query}
        />
      )}
    </QueryView>
  );
}
