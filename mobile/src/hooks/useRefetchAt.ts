import { useEffect } from 'react';
import { useAppSelector } from '../store/hooks';
import { useIsInForeground } from './useIsInForeground';

const MAX_DELAY_MS = 24 * 60 * 60 * 1000;
// The phone knows the server's time to within the gym clock's tolerance; an early refetch would change nothing.
const CLOCK_MARGIN_MS = 1000;

/** Refetches when the earliest future time in `gymTimes` passes, such as the opening of a booking window. */
export function useRefetchAt(gymTimes: string[], refetch: () => unknown): void {
  const skewMs = useAppSelector((state) => state.gymClock.skewMs);
  // Android's timers do not count the time that the phone sleeps, so the timer restarts in the foreground.
  const isInForeground = useIsInForeground();
  const timesKey = gymTimes.join();

  useEffect(() => {
    if (!isInForeground) {
      return;
    }
    const delays = timesKey.split(',').map((gymTime) => Date.parse(gymTime) - Date.now() - skewMs + CLOCK_MARGIN_MS);
    const timer = setTimeout(refetch, Math.min(MAX_DELAY_MS, ...delays.filter((delay) => delay > 0)));
    return () => clearTimeout(timer);
  }, [isInForeground, refetch, skewMs, timesKey]);
}
