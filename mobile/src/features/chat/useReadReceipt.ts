import type { ChatAddress, ThreadPage } from '@gym/contract/chat';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useMarkMessagesReadMutation } from '../../api/chatApi';
import { useIsInForeground } from '../../hooks/useIsInForeground';

/** Marks incoming messages as read while the thread is on screen. After a failure, the next refetch tries again. */
export function useReadReceipt(
  { mailbox, peerId }: ChatAddress,
  thread: ThreadPage | undefined,
  fetchedAtMs: number | undefined,
): void {
  const [markMessagesRead] = useMarkMessagesReadMutation({ selectFromResult: () => ({}) });
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const sequenceNumber = thread?.messages.filter((message) => !message.isOutgoing).at(-1)?.sequenceNumber ?? 0;
  const isUnread = sequenceNumber > (thread?.readSequenceNumber ?? 0);

  useEffect(() => {
    if (isUnread && isFocused && isInForeground) {
      void markMessagesRead({ address: { mailbox, peerId }, sequenceNumber });
    }
  }, [markMessagesRead, mailbox, peerId, sequenceNumber, isUnread, isFocused, isInForeground, fetchedAtMs]);
}
