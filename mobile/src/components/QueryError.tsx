import type { ReactNode } from 'react';
import { toApiError, type ApiErrorCode } from '../api/apiError';
import { getErrorMessage } from '../api/getErrorMessage';
import { EmptyState } from '../ui/EmptyState';
import type { QueryState } from './ConnectionNotice';

const TITLES: Partial<Record<ApiErrorCode, string>> = { offline: 'No connection', not_found: 'Not available' };

/** Stands in for content that could not be loaded. */
export function QueryError({ query }: { query: QueryState }): ReactNode {
  return (
    <EmptyState
      artworkName="class-generic"
      title={TITLES[toApiError(query.error).code] ?? 'Could not load'}
      message={getErrorMessage(query.error)}
      action={{ title: 'Try again', onPress: query.refetch, isPending: query.isFetching }}
    />
  );
}
