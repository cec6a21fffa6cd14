import { useEffect, useState } from 'react';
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
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  const nowMs = phoneTimeMs + skewMs;
  const localTime = new Date(nowMs + utcOffsetMs).toISOString();
  return { now: new Date(nowMs), today: localTime.slice(0, 10), clockTime: localTime.slice(11, 16) };
}
