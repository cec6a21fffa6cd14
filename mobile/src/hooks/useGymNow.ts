import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '../store/hooks';

interface GymNow {
  now: Date;
  /** `2027-01-11` in the gym's time zone. */
  today: string;
  /** `19:00` in the gym's time zone. */
  clockTime: string;
}

/** The server's current time. The component re-renders every `intervalMs`. */
export function useGymNow(intervalMs = 30_000): GymNow {
  const { skewMs, utcOffsetMs } = useAppSelector((state) => state.gymClock);
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setPhoneTimeMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    // Timers stop while the phone sleeps, so the first frames after it would show the time before it.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  const nowMs = phoneTimeMs + skewMs;
  const localTime = new Date(nowMs + utcOffsetMs).toISOString();
  return { now: new Date(nowMs), today: localTime.slice(0, 10), clockTime: localTime.slice(11, 16) };
}
