import type { PlanKind } from '@gym/contract/catalogue';
import type { ArtworkName } from '@gym/contract/common';

interface PlanKindText {
  title: string;
  sectionTitle: string;
  subtitle: string;
  /** The poster that a new plan starts with. */
  artworkName: ArtworkName;
}

export const PLAN_KINDS: Record<PlanKind, PlanKindText> = {
  membership: {
    title: 'Membership',
    sectionTitle: 'Memberships',
    subtitle: 'Door access for a number of days',
    artworkName: 'shop-membership',
  },
  classPack: {
    title: 'Class pack',
    sectionTitle: 'Class packs',
    subtitle: 'Credits to book classes with',
    artworkName: 'shop-class-pack',
  },
  massage: {
    title: 'Massage',
    sectionTitle: 'Massages',
    subtitle: 'One appointment in a massage slot',
    artworkName: 'shop-massage',
  },
  nutrition: {
    title: 'Nutrition plan',
    sectionTitle: 'Nutrition',
    subtitle: 'One appointment in a nutrition slot',
    artworkName: 'shop-nutrition',
  },
  product: {
    title: 'Product',
    sectionTitle: 'Products',
    subtitle: 'Picked up at reception',
    artworkName: 'shop-bottle',
  },
};
