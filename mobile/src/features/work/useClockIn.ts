import { useState } from 'react';
import { Linking } from 'react-native';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useClockInMutation } from '../../api/workApi';
import { useDependencies } from '../../dependencies';
import { useConfirm } from '../../hooks/useConfirm';
import type { LocationFailure } from '../../ports/LocationProvider';
import { playOutcomeHaptic } from '../../ui/haptics';
import type { NoticeProps } from '../../ui/Notice';
import { useShowToast } from '../../ui/Toast';

const SETTINGS_ACTION = { title: 'Settings', onPress: () => void Linking.openSettings() };

const LOCATION_NOTICES: Record<LocationFailure, NoticeProps> = {
  denied: { message: 'Allow location access to clock in.', action: SETTINGS_ACTION },
  approximate: { message: 'Turn on precise location for this app to clock in.', action: SETTINGS_ACTION },
  servicesOff: { message: "Location is turned off. Turn it on in your phone's settings, then try again." },
  unavailable: { message: 'We could not find your location. Move near a window and try again.' },
};

interface ClockIn {
  clockIn: () => Promise<void>;
  isPending: boolean;
  /** Why the last attempt failed. */
  failure: NoticeProps | null;
}

/** Reads the location once, after a notice, and sends it to the server, which decides. */
export function useClockIn(shiftId: string): ClockIn {
  const { locationProvider } = useDependencies();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const [sendClockIn] = useClockInMutation();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<NoticeProps | null>(null);

  async function confirmLocationUse(): Promise<boolean> {
    return (
      (await locationProvider.hasPermission()) ||
      confirm({
        title: 'Clock in with your location',
        message:
          'The app reads your location once, now, to confirm that you are at the gym. It is stored with this shift. You are never tracked.',
        confirmTitle: 'Continue',
        cancelTitle: 'Not now',
      })
    );
  }

  function showFailure(notice: NoticeProps): void {
    playOutcomeHaptic('error');
    setFailure(notice);
  }

  async function clockIn(): Promise<void> {
    setFailure(null);
    setIsPending(true);
    try {
      if (!(await confirmLocationUse())) {
        return;
      }
      const result = await locationProvider.getPosition();
      if ('failure' in result) {
        showFailure(LOCATION_NOTICES[result.failure]);
        return;
      }
      await sendClockIn({ shiftId, position: result.position }).unwrap();
      showToast({ tone: 'success', message: 'Clocked in' });
    } catch (error) {
      showFailure({ message: getErrorMessage(error) });
    } finally {
      setIsPending(false);
    }
  }

  return { clockIn, isPending, failure };
}
