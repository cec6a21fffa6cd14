import type { PastBooking } from '@gym/contract/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCount, formatDayAndTime } from '../format';
import { useGymNow } from '../hooks/useGymNow';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Thumbnail } from './Artwork';
import { BOOKING_STATUS_TAGS } from './bookingStatusTags';

function describeBooking({ status, cancellationReason, creditCount, trainerFirstName }: PastBooking): string {
  if (cancellationReason === 'gym') {
    return 'by the gym';
  }
  return status === 'cancelled' && creditCount > 0 ? `${formatCount(creditCount, 'credit')} lost` : trainerFirstName;
}

interface PastBookingRowProps {
  booking: PastBooking;
  /** The row opens `basePath/SESSION_ID`. */
  basePath: '/sessions' | '/desk/timetable';
}

export function PastBookingRow({ booking, basePath }: PastBookingRowProps): ReactNode {
  const { today } = useGymNow();

  return (
    <Row
      leading={<Thumbnail subject={booking.classType} size={52} />}
      title={booking.classType.name}
      subtitle={`${formatDayAndTime(booking.startsAt, today)} · ${describeBooking(booking)}`}
      trailing={<Tag {...BOOKING_STATUS_TAGS[booking.status]} />}
      onPress={() => router.push(`${basePath}/${booking.sessionId}`)}
    />
  );
}
