import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useGetUnreadNotificationCountQuery } from '../api/notificationApi';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton(): ReactNode {
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;

  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
