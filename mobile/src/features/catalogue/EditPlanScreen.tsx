import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetCatalogueQuery } from '../../api/catalogueApi';
import { QueryError } from '../../components/QueryError';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { ArchiveButton } from './ArchiveButton';
import { PlanForm } from './PlanForm';
import { toPlanFormValues } from './planFormValues';
import { PLAN_KINDS } from './planKinds';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={160} />
    <SkeletonBlock height={52} />
    <SkeletonBlock height={52} />
  </Skeleton>
);

export function EditPlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetCatalogueQuery();
  const plan = query.data?.plans.find((candidate) => candidate.id === id);

  return (
    <Screen title={plan ? PLAN_KINDS[plan.kind].title : ''}>
      <QueryView query={query} skeleton={SKELETON}>
        {() =>
          plan ? (
            <PlanForm planId={plan.id} initialValues={toPlanFormValues(plan)} submitTitle="Save">
              <ArchiveButton plan={plan} />
            </PlanForm>
          ) : (
            <ScrollBody>
              <QueryError query={{ ...query, error: { code: 'not_found', details: {} } }} />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
