import type { Page } from '@gym/contract/common';
import { topicSchema } from '@gym/contract/topics';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { getServices } from '../store/services';
import type { ApiRequest } from './apiClient';
import type { ApiError } from './apiError';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { dispatch }) =>
  getServices(dispatch).apiClient.sendRequest(request);

/** Each feature injects its endpoints. Cached data shows at once and is refetched whenever a screen mounts. */
export const api = createApi({
  baseQuery,
  tagTypes: topicSchema.options,
  keepUnusedDataFor: 600,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  catchSchemaFailure: (error): ApiError => ({ code: 'internal_error', details: { cause: error.message } }),
  endpoints: () => ({}),
});

/** The dispatch that an endpoint's `onQueryStarted` receives. */
export type ApiDispatch = ThunkDispatch<{ api: ReturnType<typeof api.reducer> }, unknown, UnknownAction>;

/** The `infiniteQueryOptions` of an endpoint that returns a `Page`. */
export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};
