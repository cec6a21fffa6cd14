import type { Appointment } from '@gym/contract/appointments';
import type { Session } from '@gym/contract/sessions';
import type { ReactNode } from 'react';
import { useGetAppointmentsQuery } from '../../api/appointmentApi';
import { useGetUpcomingBookingsQuery } from '../../api/bookingApi';
import { AppointmentRow } from '../../components/AppointmentRow';
import { QueryView } from '../../components/QueryView';
import { useGymNow } from '../../hooks/useGymNow';
import { List } from '../../ui/List';
import { SkeletonRows } from '../../ui/Skeleton';
import { NoBookings } from './NoBookings';
import { UpcomingBookingRow } from './UpcomingBookingRow';

type Entry = Session | Appointment;

function getTimes(entry: Entry): { startsAt: string; endsAt: string } | null {
  return 'slot' in entry ? entry.slot : entry;
}

function getStartMs(entry: Entry): number {
  const times = getTimes(entry);
  return times ? Date.parse(times.startsAt) : 0;
}

/** Appointments that still need a time, then whatever has not ended, earliest first. */
function getUpcomingEntries(entries: Entry[], now: Date): Entry[] {
  return entries
    .filter((entry) => {
      const times = getTimes(entry);
      return !times || new Date(times.endsAt) > now;
    })
    .sort((entry, otherEntry) => getStartMs(entry) - getStartMs(otherEntry));
}

export function UpcomingBookings(): ReactNode {
  const bookingsQuery = useGetUpcomingBookingsQuery();
  const appointmentsQuery = useGetAppointmentsQuery();
  const { now } = useGymNow();
  const query = {
    ...bookingsQuery,
    error: bookingsQuery.error ?? appointmentsQuery.error,
    refetch: () => Promise.all([bookingsQuery.refetch(), appointmentsQuery.refetch()]),
  };

  return (
    <QueryView query={query} skeleton={<SkeletonRows />}>
      {({ sessions }) => (
        <List
          items={getUpcomingEntries([...sessions, ...(appointmentsQuery.data?.appointments ?? [])], now)}
          renderItem={(entry) =>
            'slot' in entry ? <AppointmentRow appointment={entry} /> : <UpcomingBookingRow session={entry} />
          }
          empty={<NoBookings />}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
