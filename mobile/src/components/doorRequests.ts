import { router } from 'expo-router';

// A request is kept in memory and never in the URL, so that no link can open the door.
let isRequestPending = false;
let activeListener: (() => void) | null = null;

/** For a deliberate tap only: shows the door screen and starts an attempt at once. */
export function requestDoorOpening(): void {
  if (activeListener) {
    activeListener();
  } else {
    isRequestPending = true;
    router.navigate('/door');
  }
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
