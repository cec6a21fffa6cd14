import { shopPlanKindSchema } from '@gym/contract/shop';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { PlanForm } from './PlanForm';
import { getNewPlanValues } from './planFormValues';
import { PLAN_KINDS } from './planKinds';

export function NewPlanScreen(): ReactNode {
  const kind = shopPlanKindSchema.catch('membership').parse(useLocalSearchParams().kind);
  const [planId] = useState(randomUUID);

  return (
    <Screen title={`New ${PLAN_KINDS[kind].title.toLowerCase()}`}>
      <PlanForm planId={planId} initialValues={getNewPlanValues(kind)} submitTitle="Put on sale" />
    </Screen>
  );
}
