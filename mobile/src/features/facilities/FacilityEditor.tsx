import type { Facilities } from '@gym/contract/facilities';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetFacilitiesQuery } from '../../api/facilityApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';

interface FacilityEditorProps<Facility> {
  noun: string;
  selectAll: (facilities: Facilities) => Facility[];
  /** Receives undefined on the route `new`. */
  children: (facility: Facility | undefined) => ReactNode;
}

/** The screen around the form of the room or class type that the route names. */
export function FacilityEditor<Facility extends { id: string }>({
  noun,
  selectAll,
  children,
}: FacilityEditorProps<Facility>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetFacilitiesQuery();
  if (id === 'new') {
    return <Screen title={`New ${noun}`}>{children(undefined)}</Screen>;
  }

  const facility = query.data && selectAll(query.data).find((candidate) => candidate.id === id);
  const isUnknown = query.data && !facility && !query.isFetching;
  return (
    <Screen title={`Edit ${noun}`}>
      <QueryView
        query={{ ...query, data: facility, error: isUnknown ? { code: 'not_found', details: {} } : query.error }}
        skeleton={<SkeletonRows leading="none" rowCount={3} />}
      >
        {children}
      </QueryView>
    </Screen>
  );
}
