import type { ChatAddress } from '@gym/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isRetryableError } from '../../api/apiError';
import { useGetThreadQuery } from '../../api/chatApi';
import { QueryError } from '../../components/QueryError';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { spacing } from '../../ui/tokens';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { RestrictionFooter } from './RestrictionFooter';
import { ThreadHeader } from './ThreadHeader';
import { ThreadNotice } from './ThreadNotice';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useReadReceipt } from './useReadReceipt';

/** A conversation. Writing needs no loaded messages, so it also works when the thread is opened offline. */
export function Thread({ address }: { address: ChatAddress }): ReactNode {
  const query = useGetThreadQuery(address);
  const thread = query.data;
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  useReadReceipt(address, thread, query.fulfilledTimeStamp);

  if (!thread && query.error && !isRetryableError(query.error)) {
    return (
      <Screen title="Chat">
        <ScrollBody>
          <QueryError query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    // The keyboard covers the home bar, so the composer's inset slides under it.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={spacing.md - bottomInset}
      style={styles.screen}
    >
      <ThreadHeader address={address} thread={thread} />
      <ThreadNotice query={query} />
      {thread || query.error ? <MessageList address={address} thread={thread} /> : <ThreadSkeleton />}
      {thread?.restriction ? (
        <RestrictionFooter restriction={thread.restriction} peerId={address.peerId} />
      ) : (
        <MessageComposer address={address} bottomInset={bottomInset} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
