import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useMarkNotificationsReadMutation } from '../../api/notificationApi';

/** Opens the screen that a notification is about. If marking it read fails, it stays unread in the list. */
export function useOpenNotification(): (id: string, path: string) => void {
  // The imported router throws during the first render, which is when a push launches the app.
  const router = useRouter();
  const [markRead] = useMarkNotificationsReadMutation();

  return useCallback(
    (id, path) => {
      void markRead({ id, includesOlder: false });
      router.navigate(path);
    },
    [markRead, router],
  );
}
