import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { toApiError } from '../../api/apiError';
import { useIssueDoorTokenMutation } from '../../api/doorApi';
import { useDependencies } from '../../dependencies';
import { subscribeToDoorRequests } from '../../hooks/useRequestDoorOpening';
import { playOutcomeHaptic, playSelectionHaptic } from '../../ui/haptics';
import { openDoor, type DoorOutcome } from './sequence/openDoor';

export type DoorState = { type: 'idle' | 'searching' | 'sending' } | DoorOutcome;

interface Door {
  state: DoorState;
  startAttempt: () => Promise<void>;
  requestPermission: () => Promise<void>;
}

/** Runs one attempt at a time, and cancels it when the screen loses focus or the app goes to the background. */
export function useDoor(userId: string): Door {
  const { bluetoothClient, network } = useDependencies();
  const [issueDoorToken] = useIssueDoorTokenMutation();
  const [state, setState] = useState<DoorState>({ type: 'idle' });
  const activeAttempt = useRef<AbortController | null>(null);

  const startAttempt = useCallback(async () => {
    if (activeAttempt.current) {
      return;
    }
    const controller = new AbortController();
    activeAttempt.current = controller;
    setState({ type: 'searching' });
    playSelectionHaptic();

    const outcome = await openDoor({
      bluetoothClient,
      network,
      userId,
      signal: controller.signal,
      async issueToken() {
        const { data, error } = await issueDoorToken();
        return data ? { data } : { error: toApiError(error) };
      },
      onReaderFound: () => setState({ type: 'sending' }),
    }).catch((): DoorOutcome => ({ type: 'failed', failure: 'scanFailed' }));

    if (!controller.signal.aborted) {
      activeAttempt.current = null;
      setState(outcome);
      playOutcomeHaptic(outcome.type === 'opened' ? 'success' : 'error');
    }
  }, [bluetoothClient, issueDoorToken, network, userId]);

  useFocusEffect(
    useCallback(() => {
      function cancelAttempt(): void {
        activeAttempt.current?.abort();
        activeAttempt.current = null;
        setState({ type: 'idle' });
      }

      const unsubscribeFromRequests = subscribeToDoorRequests(startAttempt);
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') {
          cancelAttempt();
        }
      });
      return () => {
        unsubscribeFromRequests();
        appStateSubscription.remove();
        cancelAttempt();
      };
    }, [startAttempt]),
  );

  // Runs outside an attempt, because Android reports its permission prompt as the app going to the background.
  async function requestPermission(): Promise<void> {
    if (await bluetoothClient.requestPermission()) {
      await startAttempt();
    } else {
      setState({ type: 'failed', failure: 'permissionDenied' });
    }
  }

  return { state, startAttempt, requestPermission };
}
