import type { ArtworkName } from '@gym/contract/common';
import type { ShopPlan } from '@gym/contract/shop';

export type ShopTab = 'memberships' | 'packs' | 'services' | 'products';

export interface ShopTabOption {
  value: ShopTab;
  title: string;
  artworkName: ArtworkName;
}

export const SHOP_TABS: [ShopTabOption, ...ShopTabOption[]] = [
  { value: 'memberships', title: 'Memberships', artworkName: 'shop-membership' },
  { value: 'packs', title: 'Class packs', artworkName: 'shop-class-pack' },
  { value: 'services', title: 'Services', artworkName: 'shop-massage' },
  { value: 'products', title: 'Products', artworkName: 'shop-bottle' },
];

export const TABS_BY_KIND: Record<ShopPlan['kind'], ShopTab> = {
  membership: 'memberships',
  classPack: 'packs',
  massage: 'services',
  nutrition: 'services',
  product: 'products',
};
