import type { PlanningOptions } from '@gym/contract/planning';
import type { StaffSession } from '@gym/contract/schedule';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetPlanningOptionsQuery, useGetStaffSessionQuery } from '../../api/scheduleApi';
import { QueryView } from '../../components/QueryView';
import { SkeletonRows } from '../../ui/Skeleton';

/** Loads the session that the route names, and the planning options, in parallel. */
export function SessionWithOptions({
  children,
}: {
  children: (session: StaffSession, options: PlanningOptions) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sessionQuery = useGetStaffSessionQuery(id);
  const optionsQuery = useGetPlanningOptionsQuery();
  const query = {
    data: sessionQuery.data && optionsQuery.data && { session: sessionQuery.data, options: optionsQuery.data },
    error: sessionQuery.error ?? optionsQuery.error,
    isFetching: sessionQuery.isFetching || optionsQuery.isFetching,
    refetch: () => Promise.all([sessionQuery.refetch(), optionsQuery.refetch()]),
  };

  return (
    <QueryView query={query} skeleton={<SkeletonRows leading="none" />}>
      {({ session, options }) => children(session, options)}
    </QueryView>
  );
}
