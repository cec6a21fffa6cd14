import { formatPrice } from '@gym/contract/money';
import type { ShopPlan } from '@gym/contract/shop';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Thumbnail } from '../../components/Artwork';
import { describePlan } from '../../components/orderText';
import { getMaxQuantity, QuantityStepper } from '../../components/QuantityStepper';
import { IconButton } from '../../ui/IconButton';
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
        quantity > 0 ? (
          <QuantityStepper
            name={plan.name}
            quantity={quantity}
            maxQuantity={getMaxQuantity(plan)}
            onChange={onChange}
          />
        ) : (
          <IconButton
            icon={Plus}
            label={`Add ${plan.name}`}
            isDisabled={plan.stockCount === 0}
            onPress={() => onChange(1)}
          />
        )
      }
    />
  );
}
