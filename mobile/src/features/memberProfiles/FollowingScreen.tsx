import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { MemberList } from './MemberList';

export function FollowingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <Screen title="Following">
      <MemberList
        url={`/profiles/${id}/following`}
        empty={
          <EmptyState
            artworkName="class-pilates"
            title="Not following anyone"
            action={{ title: 'Find members', onPress: () => router.push('/members') }}
          />
        }
      />
    </Screen>
  );
}
