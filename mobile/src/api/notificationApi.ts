import type { Page } from '@gym/contract/common';
import {
  notificationPageSchema,
  preferencesSchema,
  unreadCountSchema,
  type MarkReadRequest,
  type Notification,
  type Preferences,
} from '@gym/contract/notifications';
import { Platform } from 'react-native';
import type { PushPermission } from '../ports/PushClient';
import { getServices } from '../store/services';
import { api, cursorPaging } from './api';

const notificationApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotifications: build.infiniteQuery<Page<Notification>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      responseSchema: notificationPageSchema,
      providesTags: ['notifications'],
    }),
    getUnreadNotificationCount: build.query<{ unreadCount: number }, void>({
      query: () => ({ url: '/notifications/unread-count' }),
      responseSchema: unreadCountSchema,
      providesTags: ['notifications'],
    }),
    markNotificationsRead: build.mutation<unknown, MarkReadRequest>({
      query: (body) => ({ url: '/notifications/read', method: 'POST', body }),
      invalidatesTags: ['notifications'],
    }),
    getPreferences: build.query<Preferences, void>({
      query: () => ({ url: '/me/notification-preferences' }),
      responseSchema: preferencesSchema,
      providesTags: ['preferences'],
    }),
    updatePreferences: build.mutation<Preferences, Partial<Preferences>>({
      query: (body) => ({ url: '/me/notification-preferences', method: 'PATCH', body }),
      responseSchema: preferencesSchema,
      // A switch moves at once, and moves back if the request fails.
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          notificationApi.util.updateQueryData('getPreferences', undefined, (preferences) =>
            Object.assign(preferences, changes),
          ),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
    // A query is read again on each return to the foreground, which is when Settings may have changed the permission.
    getPushPermission: build.query<PushPermission, void>({
      queryFn: async (_argument, { dispatch }) => ({ data: await getServices(dispatch).pushClient.getPermission() }),
    }),
    requestPushPermission: build.mutation<PushPermission, void>({
      async queryFn(_argument, { dispatch }): Promise<{ data: PushPermission }> {
        const permission = await getServices(dispatch).pushClient.requestPermission();
        dispatch(notificationApi.util.updateQueryData('getPushPermission', undefined, () => permission));
        return { data: permission };
      },
    }),
    // A query, so that the idempotent request repeats on reconnect and on return to the foreground: tokens can change.
    registerDevice: build.query<unknown, { userId: string }>({
      async queryFn(_argument, { dispatch }, _extraOptions, sendRequest) {
        const token = await getServices(dispatch)
          .pushClient.getToken()
          .catch(() => null);
        if (token === null) {
          return { error: { code: 'unreachable', details: {} } };
        }
        return sendRequest({
          url: '/me/device',
          method: 'PUT',
          body: { token, platform: Platform.OS === 'android' ? 'android' : 'ios' },
        });
      },
    }),
  }),
});

export const {
  useGetNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useGetPreferencesQuery,
  useUpdatePreferencesMutation,
  useGetPushPermissionQuery,
  useRequestPushPermissionMutation,
  useRegisterDeviceQuery,
} = notificationApi;
