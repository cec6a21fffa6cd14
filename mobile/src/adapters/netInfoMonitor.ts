import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../ports/NetworkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // Reachability probes a third-party host; the gym's server may answer where that host does not.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach((listener) => listener());
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
