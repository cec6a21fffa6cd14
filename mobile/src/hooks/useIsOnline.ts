import { useSyncExternalStore } from 'react';
import { useDependencies } from '../dependencies';

export function useIsOnline(): boolean {
  const { network } = useDependencies();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
