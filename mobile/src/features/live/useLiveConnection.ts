import { ACCESS_CLOSE_CODE, type ServerFrame } from '@gym/contract/live';
import { topicSchema } from '@gym/contract/topics';
import { useEffect } from 'react';
import { api } from '../../api/api';
import { authApi } from '../../api/authApi';
import { receiveMessage } from '../../api/chatApi';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppDispatch } from '../../store/createAppStore';
import { useAppDispatch } from '../../store/hooks';
import { reconnectingChanged } from '../../store/liveSlice';
import { getServices } from '../../store/services';
import { applySessionCounts } from './applySessionCounts';
import { openLiveSocket } from './openLiveSocket';

function startLiveConnection(dispatch: AppDispatch): () => void {
  const { apiUrl, tokenStore } = getServices(dispatch);
  let hasDisconnected = false;

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        dispatch(reconnectingChanged(false));
        // Launch, foreground and a restored network have just refetched every screen. Only a message is worth fetching
        // twice to cover the moment since.
        dispatch(api.util.invalidateTags(hasDisconnected ? topicSchema.options : ['conversations']));
        break;
      case 'dataChanged':
        dispatch(api.util.invalidateTags(frame.topics));
        break;
      case 'sessionCounts':
        applySessionCounts(dispatch, frame.sessions);
        break;
      case 'message':
        receiveMessage(dispatch, frame.address, frame.message);
        break;
    }
  }

  function handleDisconnect(closeCode: number): void {
    hasDisconnected = true;
    dispatch(reconnectingChanged(true));
    if (closeCode === ACCESS_CLOSE_CODE) {
      // The request refreshes an expired token, or applies the sign-out, suspension or new role.
      void dispatch(authApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }));
    }
  }

  dispatch(reconnectingChanged(false));
  return openLiveSocket({
    apiUrl,
    getAccessToken: async () => (await tokenStore.getTokens())?.accessToken,
    onFrame: handleFrame,
    onDisconnect: handleDisconnect,
  });
}

/** Keeps the device's one socket open while the app is in the foreground and online. */
export function useLiveConnection(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(
    () => (isOnline && isInForeground ? startLiveConnection(dispatch) : undefined),
    [dispatch, isOnline, isInForeground],
  );
}
