import { router } from 'expo-router';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import {
  useGetNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
} from '../../api/notificationApi';
import { QueryView } from '../../components/QueryView';
import { useRunAction } from '../../hooks/useRunAction';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { NotificationRow } from './NotificationRow';
import { PushPermissionNotice } from './PushPermissionNotice';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen(): ReactNode {
  const query = useGetNotificationsInfiniteQuery();
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  const [markRead] = useMarkNotificationsReadMutation();
  const openNotification = useOpenNotification();
  const runAction = useRunAction();
  const newestId = query.data?.pages[0]?.items[0]?.id;

  function markAllRead(id: string): Promise<void> {
    return runAction(async () => {
      await markRead({ id, includesOlder: true }).unwrap();
    });
  }

  return (
    <Screen
      title="Notifications"
      headerRight={
        <IconButton
          icon={Settings2}
          label="Notification preferences"
          variant="ghost"
          onPress={() => router.push('/account/notifications')}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonRows leading="avatar" />}>
        {({ pages }) => (
          <List
            items={pages.flatMap((page) => page.items)}
            renderItem={(notification) => (
              <NotificationRow
                notification={notification}
                onPress={() => openNotification(notification.id, notification.path)}
              />
            )}
            header={
              <>
                <PushPermissionNotice />
                {newestId && unreadCount > 0 ? (
                  <Section
                    title={`${unreadCount} unread`}
                    detail="Mark all read"
                    onPressDetail={() => markAllRead(newestId)}
                  />
                ) : null}
              </>
            }
            empty={
              <EmptyState
                artworkName="class-generic"
                title="No notifications"
                message="Class reminders, timetable changes and messages arrive here."
                action={{ title: 'See the timetable', onPress: () => router.dismissTo('/timetable') }}
              />
            }
            onRefresh={query.refetch}
            paging={query}
          />
        )}
      </QueryView>
    </Screen>
  );
}
