import { useEffect } from 'react';
import { useDependencies } from '../../dependencies';
import { useRequestDoorOpening } from '../../hooks/useRequestDoorOpening';

export function useDoorQuickAction(): void {
  const { quickActions } = useDependencies();
  const requestDoorOpening = useRequestDoorOpening();
  useEffect(() => quickActions.offerDoorAction(requestDoorOpening), [quickActions, requestDoorOpening]);
}
