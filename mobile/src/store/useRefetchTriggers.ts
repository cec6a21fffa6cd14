import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api } from '../api/api';
import { useDependencies } from '../dependencies';
import { useAppDispatch } from './hooks';

/** Refetches the queries on screen when the app returns to the foreground or the connection comes back. */
export function useRefetchTriggers(): void {
  const { network } = useDependencies();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
    const unsubscribeFromNetwork = network.subscribe(() => dispatch(network.isOnline() ? onOnline() : onOffline()));
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [dispatch, network]);
}
