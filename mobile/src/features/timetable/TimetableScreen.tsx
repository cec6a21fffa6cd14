import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useGetTimetableQuery } from '../../api/timetableApi';
import { QueryView } from '../../components/QueryView';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';
import { TabScreen } from '../../ui/TabScreen';
import { radii } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { TimetableBody } from './TimetableBody';

const skeleton = (
  <>
    <SkeletonBlock height={64} />
    <SkeletonBlock width="80%" height={36} radius={radii.full} />
    <SkeletonRows />
  </>
);

function MyBookingsButton(): ReactNode {
  const openBookings = (): void => router.push('/bookings');
  return useIsLargeText() ? (
    <IconButton icon={CalendarCheck} label="My bookings" onPress={openBookings} />
  ) : (
    <Chip title="My bookings" isSelected={false} onPress={openBookings} />
  );
}

export function TimetableScreen(): ReactNode {
  const query = useGetTimetableQuery();

  return (
    <TabScreen title="Timetable" actions={<MyBookingsButton />}>
      <QueryView query={query} skeleton={skeleton}>
        {(timetable) => <TimetableBody timetable={timetable} refetch={query.refetch} />}
      </QueryView>
    </TabScreen>
  );
}
