import { formatPrice } from '@gym/contract/money';
import type { ShopPlan } from '@gym/contract/shop';
import type { ReactNode } from 'react';
import { Thumbnail } from '../../components/Artwork';
import { describePlan } from '../../components/orderText';
import { getMaxQuantity, QuantityStepper } from '../../components/QuantityStepper';
import { Row } from '../../ui/Row';

function describeForSale(plan: ShopPlan): string {
  if (plan.stockCount !== null) {
    return plan.stockCount > 0 ? `${plan.stockCount} in stock` : 'Sold out';
  }
  return plan.kind === 'product' ? 'In stock' : describePlan(plan);
}

export function SalePlanRow({
  plan,
  quantity,
  onChange,
}: {
  plan: ShopPlan;
  quantity: number;
  onChange: (quantity: number) => void;
}): ReactNode {
  return (
    <Row
      leading={<Thumbnail subject={plan} size={56} />}
      title={plan.name}
      subtitle={`${formatPrice(plan.priceCents)}\n${describeForSale(plan)}`}
      trailing={
        <QuantityStepper name={plan.name} quantity={quantity} maxQuantity={getMaxQuantity(plan)} onChange={onChange} />
      }
    />
  );
}
