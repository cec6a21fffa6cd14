import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Thread } from './Thread';

/** `id` is another member's user id, or `reception`. */
export function ChatScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Thread key={id} address={{ mailbox: 'chats', peerId: id }} />;
}
