import type { MemberImport } from '@gym/contract/imports';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useGetImportQuery } from '../../api/importApi';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../format';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressCard } from '../../ui/ProgressCard';
import { ScrollBody } from '../../ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

const POLLING_INTERVAL_MS = 700;

function ImportStatus({ memberImport, onRetry }: { memberImport: MemberImport; onRetry: () => void }): ReactNode {
  const { status, createdCount, totalCount } = memberImport;
  if (status === 'done') {
    return (
      <EmptyState
        artworkName="shop-membership"
        title={`${formatCount(createdCount, 'member')} added`}
        message="Reception can find them now. To use the app, each needs an activation code."
        action={{ title: 'Activation codes', onPress: () => router.replace('/owner/invitations') }}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        artworkName="class-boxing"
        title="The import stopped"
        message="Nobody was added, and nothing else changed."
        action={{ title: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <>
      <ProgressCard
        label="Importing"
        figure={String(createdCount)}
        caption={`of ${formatCount(totalCount, 'member')}`}
        fraction={createdCount / Math.max(totalCount, 1)}
      />
      <Text color="textSecondary">The import carries on if you leave this screen.</Text>
    </>
  );
}

export function ProgressStep({ importId, onRetry }: { importId: string; onRetry: () => void }): ReactNode {
  const [isDone, setIsDone] = useState(false);
  const query = useGetImportQuery(importId, { pollingInterval: isDone ? 0 : POLLING_INTERVAL_MS });
  if (!isDone && query.data?.status === 'done') {
    setIsDone(true);
  }

  return (
    <QueryView
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={140} />
        </Skeleton>
      }
    >
      {(memberImport) => (
        <ScrollBody>
          <ImportStatus memberImport={memberImport} onRetry={onRetry} />
        </ScrollBody>
      )}
    </QueryView>
  );
}
