import { useEffect } from 'react';
import { requestDoorOpening } from '../../components/doorRequests';
import { useDependencies } from '../../dependencies';

export function useDoorQuickAction(): void {
  const { quickActions } = useDependencies();
  useEffect(() => quickActions.offerDoorAction(requestDoorOpening), [quickActions]);
}
