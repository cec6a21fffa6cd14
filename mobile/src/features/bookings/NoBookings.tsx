import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';

export function NoBookings(): ReactNode {
  return (
    <EmptyState
      artworkName="class-spinning"
      title="No bookings yet — see the timetable"
      action={{ title: 'See the timetable', onPress: () => router.dismissTo('/timetable') }}
    />
  );
}
