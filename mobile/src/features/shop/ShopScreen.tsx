import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/TabScreen';

export function ShopScreen(): ReactNode {
  return <TabScreen title="Shop">{null}</TabScreen>;
}
