import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useGetConversationsInfiniteQuery } from '../api/chatApi';
import { IconButton } from '../ui/IconButton';

export function ChatsButton(): ReactNode {
  const unreadCount = useGetConversationsInfiniteQuery().data?.pages[0]?.unreadCount ?? 0;

  return (
    <IconButton
      icon={MessageCircle}
      label={unreadCount > 0 ? `Chats, ${unreadCount} unread` : 'Chats'}
      badgeCount={unreadCount}
      onPress={() => router.push('/chats')}
    />
  );
}
