import { useEffect } from 'react';
import { useAppSelector } from '../store/hooks';

const MAX_DELAY_MS = 24 * 60 * 60 * 1000;
// The phone knows the server's time to within the gym clock's tolerance; an early refetch would change nothing.
const CLOCK_MARGIN_MS = 1000;

/** Refetches when the earliest future time in `gymTimes` passes, such as the opening of a booking window. */
export function useRefetchAt(gymTimes: string[], refetch: () => unknown): void {
  const skewMs = useAppSelector((state) => state.gymClock.skewMs);
  const timesKey = gymTimes.join();

  useEffect(() => {
    const delays = timesKey.split(',').map((gymTime) => Date.parse(gymTime) - Date.now() - skewMs + CLOCK_MARGIN_MS);
    const timer = setTimeout(refetch, Math.min(MAX_DELAY_MS, ...delays.filter((delay) => delay > 0)));
    return () => clearTimeout(timer);
  }, [refetch, skewMs, timesKey]);
}
