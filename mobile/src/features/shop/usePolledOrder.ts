import { PAYMENT_POLLING_SECONDS, type Order } from '@gym/contract/orders';
import { useEffect, useState } from 'react';
import { api } from '../../api/api';
import { PAYMENT_TOPICS, shopApi, useGetOrderQuery } from '../../api/shopApi';
import type { QueryState } from '../../components/ConnectionNotice';
import { useAppDispatch } from '../../store/hooks';

const POLLING_INTERVAL_MS = 2000;

/** Polls a pending order for PAYMENT_POLLING_SECONDS, and refreshes the member's plan and credits when it settles. */
export function usePolledOrder(orderId: string): { query: QueryState & { data?: Order }; hasTimedOut: boolean } {
  const dispatch = useAppDispatch();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isPending = shopApi.endpoints.getOrder.useQueryState(orderId).data?.status === 'pending';
  const query = useGetOrderQuery(orderId, { pollingInterval: isPending && !hasTimedOut ? POLLING_INTERVAL_MS : 0 });
  const isSettled = query.data !== undefined && !isPending;

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), PAYMENT_POLLING_SECONDS * 1000);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isSettled) {
      dispatch(api.util.invalidateTags(PAYMENT_TOPICS));
    }
  }, [dispatch, isSettled]);

  return { query, hasTimedOut };
}
