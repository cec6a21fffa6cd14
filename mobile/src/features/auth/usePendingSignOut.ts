import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { sendPendingSignOut } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';

/** Tells the server, at launch and on reconnect, of a sign-out that did not reach it. */
export function usePendingSignOut(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      void dispatch(sendPendingSignOut());
    }
  }, [dispatch, isOnline]);
}
