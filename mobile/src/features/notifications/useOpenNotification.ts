import { useCallback } from 'react';
import { useMarkNotificationsReadMutation } from '../../api/notificationApi';
import { useOpenPath } from '../../hooks/useOpenPath';

/** Opens the screen that a notification is about. If marking it read fails, it stays unread in the list. */
export function useOpenNotification(): (id: string, path: string) => void {
  const openPath = useOpenPath();
  const [markRead] = useMarkNotificationsReadMutation();

  return useCallback(
    (id, path) => {
      void markRead({ id, includesOlder: false });
      openPath(path);
    },
    [markRead, openPath],
  );
}
