import { formatPrice } from '@gym/contract/money';
import { calculateTotals, type ShopPlan } from '@gym/contract/shop';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useGetDeskShopQuery, useSellAtDeskMutation } from '../../api/deskOrderApi';
import { useGetMemberDetailQuery } from '../../api/memberApi';
import { formatItemName } from '../../components/orderText';
import { QueryView } from '../../components/QueryView';
import { SHOP_TABS, TABS_BY_KIND, type ShopTab } from '../../components/shopTabs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { Button } from '../../ui/Button';
import { ChipTabs } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { useChooseOption, type Option } from '../../ui/optionSheet';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { SalePlanRow } from './SalePlanRow';

const PAYMENT_OPTIONS: Option<'cash' | 'terminal'>[] = [
  { value: 'cash', title: 'Paid in cash', icon: Banknote },
  { value: 'terminal', title: 'Paid on the card terminal', icon: CreditCard },
];

const formSchema = z.object({ quantitiesByPlanId: z.record(z.string(), z.int()) });

function SaleForm({ memberId, plans }: { memberId: string; plans: ShopPlan[] }): ReactNode {
  const [id] = useState(randomUUID);
  const [tab, setTab] = useState<ShopTab>('memberships');
  const [sellAtDesk] = useSellAtDeskMutation();
  const chooseOption = useChooseOption();
  const showToast = useShowToast();

  const form = useForm<z.infer<typeof formSchema>, unknown>({
    initialValues: { quantitiesByPlanId: {} },
    schema: formSchema,
    onSubmit: recordSale,
  });
  const { value: quantitiesByPlanId, onChange: setQuantities } = form.bindField('quantitiesByPlanId');
  const lines = plans
    .map(({ id: planId, name, priceCents, vatBasisPoints }) => ({
      planId,
      name,
      vatBasisPoints,
      unitCents: priceCents,
      quantity: quantitiesByPlanId[planId] ?? 0,
    }))
    .filter((line) => line.quantity > 0);
  const total = formatPrice(calculateTotals(lines).totalCents);
  useDiscardGuard({ isDirty: form.isDirty && lines.length > 0, isSubmitting: form.isSubmitting });

  async function recordSale(): Promise<boolean> {
    const paymentMethod = await chooseOption({ title: `Take ${total}`, options: PAYMENT_OPTIONS });
    if (paymentMethod) {
      const order = await sellAtDesk({ id, userId: memberId, paymentMethod, lines }).unwrap();
      showToast({ tone: 'success', message: `Order #${order.orderNumber} sold for ${formatPrice(order.totalCents)}` });
      router.back();
    }
    return paymentMethod !== null;
  }

  return (
    <>
      <ChipTabs tabs={SHOP_TABS} value={tab} onChange={setTab} />
      <List
        key={tab}
        items={plans.filter((plan) => TABS_BY_KIND[plan.kind] === tab)}
        renderItem={(plan) => (
          <SalePlanRow
            plan={plan}
            quantity={quantitiesByPlanId[plan.id] ?? 0}
            onChange={(quantity) => setQuantities({ ...quantitiesByPlanId, [plan.id]: quantity })}
          />
        )}
        extraData={quantitiesByPlanId}
        empty={
          <EmptyState
            artworkName="shop-bottle"
            title="Nothing on sale here"
            action={{ title: 'Open plans and products', onPress: () => router.push('/desk/catalogue') }}
          />
        }
      />
      <Footer>
        {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
        <Text variant="detail" color="textSecondary" align="center" numberOfLines={2}>
          {lines.length > 0 ? lines.map(formatItemName).join(', ') : 'Add what the member is buying.'}
        </Text>
        <Button
          title={`Take payment · ${total}`}
          isDisabled={lines.length === 0}
          isPending={form.isSubmitting}
          onPress={form.submit}
        />
      </Footer>
    </>
  );
}

export function DeskSaleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useGetMemberDetailQuery(id, { refetchOnMountOrArgChange: false }).data;
  const query = useGetDeskShopQuery(id);

  return (
    <Screen title={member ? `Sell to ${member.firstName}` : 'Desk sale'}>
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {({ plans }) => <SaleForm memberId={id} plans={plans} />}
      </QueryView>
    </Screen>
  );
}
