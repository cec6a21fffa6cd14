import { formatPrice } from '@gym/contract/money';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ScrollBody } from '../../ui/ScrollBody';
import type { CartItem } from './useCart';

export function PriceChangeNotices({ items }: { items: CartItem[] }): ReactNode {
  return items
    .filter(({ line, unitCents }) => line.unitCents !== unitCents)
    .map(({ line, unitCents }) => (
      <Notice
        key={line.planId}
        tone="warning"
        title="A price has changed"
        message={`${line.name} was ${formatPrice(line.unitCents)} and now costs ${formatPrice(unitCents)}.`}
      />
    ));
}

export function PendingPaymentNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title="A payment is being confirmed"
      message="You can pay for more once it is settled."
    />
  );
}

export function EmptyCart(): ReactNode {
  return (
    <ScrollBody>
      <EmptyState
        artworkName="shop-bottle"
        title="Your cart is empty"
        message="Plans, class packs, massage and kit are in the shop."
        action={{ title: 'Browse the shop', onPress: () => router.dismissTo('/shop') }}
      />
    </ScrollBody>
  );
}
