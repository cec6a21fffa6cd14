import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Thread } from './Thread';

/** Reception's side of its conversation with the member whose user id is `id`. */
export function InboxChatScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Thread key={id} address={{ mailbox: 'inbox', peerId: id }} />;
}
