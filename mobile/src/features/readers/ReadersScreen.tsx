import { READER_HEARTBEAT_INTERVAL_MS, type Reader } from '@gym/contract/door';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useGetReadersQuery } from '../../api/doorApi';
import { QueryView } from '../../components/QueryView';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ReaderRow } from './ReaderRow';

function summarizeReaders(readers: Reader[]): string {
  const activeCount = readers.filter((reader) => reader.status !== 'revoked').length;
  const onlineCount = readers.filter((reader) => reader.status === 'online').length;
  return activeCount > 0 ? `${onlineCount} of ${activeCount} online` : 'No active reader';
}

export function ReadersScreen(): ReactNode {
  const query = useGetReadersQuery(undefined, {
    pollingInterval: READER_HEARTBEAT_INTERVAL_MS / 2,
    skipPollingIfUnfocused: true,
  });

  return (
    <Screen title="Door readers">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} leading="avatar" />}>
        {(readers) => (
          <>
            <List
              items={readers}
              renderItem={(reader) => <ReaderRow reader={reader} />}
              header={
                readers.length > 0 ? (
                  <Text variant="title" role="heading" style={{ marginVertical: spacing.sm }}>
                    {summarizeReaders(readers)}
                  </Text>
                ) : undefined
              }
              empty={
                <EmptyState
                  artworkName="shop-membership"
                  title="No readers yet"
                  message="Add one for each door that members open with their phone."
                />
              }
              onRefresh={query.refetch}
            />
            <Footer>
              <Button title="Add a reader" icon={Plus} onPress={() => router.push('/owner/readers/new')} />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
