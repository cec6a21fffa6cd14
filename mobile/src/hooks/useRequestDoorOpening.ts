import { useRouter } from 'expo-router';
import { useCallback } from 'react';

// A request is kept in memory and never in the URL, so that no link can open the door.
let isRequestPending = false;
let activeListener: (() => void) | null = null;

/** For a deliberate tap only: shows the door screen and starts an attempt at once. */
export function useRequestDoorOpening(): () => void {
  // The imported router throws during the first render, which is when a quick action launches the app.
  const router = useRouter();

  return useCallback(() => {
    if (activeListener) {
      activeListener();
    } else {
      isRequestPending = true;
      router.navigate('/door');
    }
  }, [router]);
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
