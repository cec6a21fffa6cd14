import type { Session } from '@gym/contract/sessions';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetSessionQuery } from '../../api/timetableApi';
import { useGymNow } from '../../hooks/useGymNow';
import { useAppSelector } from '../../store/hooks';

/** The class for which the member came to the shop, until it is booked or has started. */
export function useReturnSession(): Session | undefined {
  const sessionId = useAppSelector((state) => state.cart.returnSessionId);
  const session = useGetSessionQuery(sessionId ?? skipToken).currentData;
  const { now } = useGymNow();
  return session && session.availability !== 'booked' && now < new Date(session.startsAt) ? session : undefined;
}
