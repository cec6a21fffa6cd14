import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetTimetableQuery } from '../../api/timetableApi';
import { QueryView } from '../../components/QueryView';
import { Chip } from '../../ui/Chip';
import { SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';
import { TabScreen } from '../../ui/TabScreen';
import { radii } from '../../ui/tokens';
import { TimetableBody } from './TimetableBody';

const skeleton = (
  <>
    <SkeletonBlock height={64} />
    <SkeletonBlock width="80%" height={36} radius={radii.full} />
    <SkeletonRows />
  </>
);

export function TimetableScreen(): ReactNode {
  const query = useGetTimetableQuery();

  return (
    <TabScreen
      title="Timetable"
      actions={<Chip title="My bookings" isSelected={false} onPress={() => router.push('/bookings')} />}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(timetable) => <TimetableBody timetable={timetable} refetch={query.refetch} />}
      </QueryView>
    </TabScreen>
  );
}
