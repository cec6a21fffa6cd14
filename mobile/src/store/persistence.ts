import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type Transform } from 'redux-persist';
import type { api } from '../api/api';

type ApiState = ReturnType<typeof api.reducer>;

/** These open at once after a restart, and stay readable offline. Each sets `keepUnusedDataFor: Infinity`. */
const PERSISTED_ENDPOINTS = [
  'getGym',
  'getTimetable',
  'getUpcomingBookings',
  'getPastBookings',
  'getAppointments',
  'getShop',
  'getConversations',
];

interface PersistedCache {
  appVersion: string;
  queries: ApiState['queries'];
}

/** Persists the last data of PERSISTED_ENDPOINTS. Another app version discards it, since its schemas may differ. */
export function createCacheTransform(
  appVersion: string,
  initialApiState: ApiState,
): Transform<ApiState, PersistedCache> {
  return createTransform<ApiState, PersistedCache>(
    (apiState) => {
      const queries: ApiState['queries'] = {};
      for (const [cacheKey, query] of Object.entries(apiState.queries)) {
        if (query?.data !== undefined && PERSISTED_ENDPOINTS.includes(query.endpointName)) {
          queries[cacheKey] = {
            ...query,
            data: query.data,
            status: QueryStatus.fulfilled,
            error: undefined,
            fulfilledTimeStamp: query.fulfilledTimeStamp ?? 0,
          };
        }
      }
      return { appVersion, queries };
    },
    (cache) => ({ ...initialApiState, queries: cache.appVersion === appVersion ? cache.queries : {} }),
    { whitelist: ['api'] },
  );
}
