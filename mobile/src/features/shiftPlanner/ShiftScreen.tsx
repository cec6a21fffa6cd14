import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetPlanningOptionsQuery } from '../../api/scheduleApi';
import { useGetShiftRecordQuery } from '../../api/shiftPlanApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { CorrectionForm } from './CorrectionForm';
import { PlannedShiftForm } from './PlannedShiftForm';

export function ShiftScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetShiftRecordQuery(id);
  // Starts the request that ShiftFields needs alongside the shift's own.
  useGetPlanningOptionsQuery();

  return (
    <Screen title="Shift">
      <QueryView query={query} skeleton={<SkeletonRows leading="none" rowCount={4} />}>
        {(record) =>
          record.shift.status === 'planned' ? (
            <PlannedShiftForm key={record.shift.plannedStartsAt} shift={record.shift} />
          ) : (
            <CorrectionForm key={`${record.shift.clockedInAt}/${record.shift.clockedOutAt}`} record={record} />
          )
        }
      </QueryView>
    </Screen>
  );
}
