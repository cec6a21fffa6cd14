import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useGetPushPermissionQuery, useRequestPushPermissionMutation } from '../../api/notificationApi';
import { Notice } from '../../ui/Notice';

/** Renders nothing while push is allowed. */
export function PushPermissionNotice(): ReactNode {
  const permission = useGetPushPermissionQuery().data;
  const [requestPermission, { isLoading }] = useRequestPushPermissionMutation();
  if (permission === undefined || permission === 'granted') {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message="This phone shows no reminders, waitlist spots or messages."
      action={
        permission === 'requestable'
          ? { title: 'Turn on', onPress: () => requestPermission(), isPending: isLoading }
          : { title: 'Settings', onPress: () => Linking.openSettings() }
      }
    />
  );
}
