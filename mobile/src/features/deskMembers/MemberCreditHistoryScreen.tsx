import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetMemberCreditEntriesInfiniteQuery } from '../../api/memberApi';
import { CreditEntryRow } from '../../components/CreditEntryRow';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';

export function MemberCreditHistoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMemberCreditEntriesInfiniteQuery(id);

  return (
    <Screen title="Credit history">
      <PagedList
        query={query}
        renderItem={(entry) => <CreditEntryRow entry={entry} />}
        skeleton={<SkeletonRows leading="none" />}
        empty={
          <EmptyState
            artworkName="shop-class-pack"
            title="No credits yet"
            message="Every credit that is bought, spent or adjusted appears here."
          />
        }
      />
    </Screen>
  );
}
