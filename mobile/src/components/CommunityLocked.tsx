import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';

/** Stands in for Discover and member search until the user has had a membership or a class pack. */
export function CommunityLocked(): ReactNode {
  return (
    <ScrollBody>
      <EmptyState
        artworkName="shop-membership"
        title="For members"
        message="Get a membership or a class pack to find other members and see what they share."
        action={{ title: 'Get a plan', onPress: () => router.dismissTo('/shop?tab=memberships') }}
      />
    </ScrollBody>
  );
}
