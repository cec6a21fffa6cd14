import { skipToken } from '@reduxjs/toolkit/query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import {
  useGetPushPermissionQuery,
  useRegisterDeviceQuery,
  useRequestPushPermissionMutation,
} from '../../api/notificationApi';
import { useDependencies } from '../../dependencies';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootState } from '../../store/createAppStore';
import { useAppSelector } from '../../store/hooks';
import { useOpenNotification } from './useOpenNotification';

const CHAT_PATH_PATTERN = /^(\/desk)?\/chats\//;

/** After a booking a reminder follows, and after a message a reply. */
function selectIsPushExpected({ api, outbox }: RootState): boolean {
  return (
    outbox.messages.length > 0 ||
    Object.values(api.mutations).some((mutation) => mutation?.endpointName === 'bookSession' && mutation.data)
  );
}

/** Asks for permission when a push is first useful, registers the device, and handles banners and taps. */
export function usePushNotifications(): void {
  const { pushClient } = useDependencies();
  const userId = useCurrentUser().id;
  const pathname = usePathname();
  const openNotification = useOpenNotification();
  const permission = useGetPushPermissionQuery().data;
  const [requestPermission, { isUninitialized: isNotAskedYet }] = useRequestPushPermissionMutation();
  const isPushExpected = useAppSelector(selectIsPushExpected);

  useRegisterDeviceQuery(permission === 'granted' ? { userId } : skipToken);

  useEffect(() => {
    if (isPushExpected && isNotAskedYet && permission === 'requestable') {
      void requestPermission();
    }
  }, [isPushExpected, isNotAskedYet, permission, requestPermission]);

  useEffect(() => {
    const openChatPath = CHAT_PATH_PATTERN.test(pathname) ? pathname : null;
    pushClient.setBannerFilter((data) => data.userId === userId && data.path !== openChatPath);
    return () => pushClient.setBannerFilter(() => false);
  }, [pushClient, pathname, userId]);

  useEffect(
    () =>
      pushClient.subscribeToTaps((data) => {
        if (data.userId === userId) {
          openNotification(data.notificationId, data.path);
        }
      }),
    [pushClient, openNotification, userId],
  );
}
