import type { CataloguePlan } from '@gym/contract/catalogue';
import { shopPlanKindSchema } from '@gym/contract/shop';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useGetCatalogueQuery } from '../../api/catalogueApi';
import { QueryView } from '../../components/QueryView';
import { Button } from '../../ui/Button';
import { ChipTabs } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { useChooseOption } from '../../ui/optionSheet';
import { RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { PLAN_KINDS } from './planKinds';
import { PlanRow } from './PlanRow';

type Tab = 'onSale' | 'archived';

const TABS: { value: Tab; title: string }[] = [
  { value: 'onSale', title: 'On sale' },
  { value: 'archived', title: 'Archived' },
];

const EMPTY_TEXTS: Record<Tab, { title: string; message: string }> = {
  onSale: { title: 'Nothing on sale', message: 'Add a membership first, so that members can join and open the door.' },
  archived: { title: 'Nothing archived', message: 'Items that you take off sale are kept here.' },
};

function PlanSections({ plans, tab }: { plans: CataloguePlan[]; tab: Tab }): ReactNode {
  const listedPlans = plans.filter((plan) => plan.isArchived === (tab === 'archived'));
  if (listedPlans.length === 0) {
    return <EmptyState artworkName="shop-membership" {...EMPTY_TEXTS[tab]} />;
  }

  return [...new Set(listedPlans.map((plan) => plan.kind))].map((kind) => (
    <Section key={kind} title={PLAN_KINDS[kind].sectionTitle}>
      <RowList>
        {listedPlans
          .filter((plan) => plan.kind === kind)
          .map((plan) => (
            <PlanRow key={plan.id} plan={plan} />
          ))}
      </RowList>
    </Section>
  ));
}

export function CatalogueScreen(): ReactNode {
  const query = useGetCatalogueQuery();
  const chooseOption = useChooseOption();
  const [tab, setTab] = useState<Tab>('onSale');

  async function addPlan(): Promise<void> {
    const options = shopPlanKindSchema.options.map((value) => ({ value, ...PLAN_KINDS[value] }));
    const kind = await chooseOption({ title: 'What are you adding?', options });
    if (kind) {
      setTab('onSale');
      router.push({ pathname: '/desk/catalogue/new', params: { kind } });
    }
  }

  return (
    <Screen title="Plans and products">
      <ChipTabs tabs={TABS} value={tab} onChange={setTab} />
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {({ plans }) => (
          <ScrollBody onRefresh={query.refetch}>
            <PlanSections plans={plans} tab={tab} />
          </ScrollBody>
        )}
      </QueryView>
      <Footer>
        <Button title="Add an item" icon={Plus} onPress={addPlan} />
      </Footer>
    </Screen>
  );
}
