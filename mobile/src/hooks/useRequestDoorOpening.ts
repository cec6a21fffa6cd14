import { useCallback } from 'react';
import { useOpenPath } from './useOpenPath';

// A request is kept in memory and never in the URL, so that no link can open the door.
let isRequestPending = false;
let activeListener: (() => void) | null = null;

/** For a deliberate tap only: shows the door screen and starts an attempt at once. */
export function useRequestDoorOpening(): () => void {
  const openPath = useOpenPath();

  return useCallback(() => {
    if (activeListener) {
      activeListener();
    } else {
      isRequestPending = true;
      openPath('/door');
    }
  }, [openPath]);
}

/** Delivers the request that opened the screen, and later ones. Returns the function that unsubscribes. */
export function subscribeToDoorRequests(onRequest: () => void): () => void {
  activeListener = onRequest;
  if (isRequestPending) {
    isRequestPending = false;
    onRequest();
  }
  return () => {
    activeListener = null;
  };
}
