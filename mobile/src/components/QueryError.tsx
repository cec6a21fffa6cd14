import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { toApiError, type ApiErrorCode } from '../api/apiError';
import { getErrorMessage } from '../api/getErrorMessage';
import { EmptyState } from '../ui/EmptyState';
import type { QueryState } from './ConnectionNotice';

const TITLES: Partial<Record<ApiErrorCode, string>> = { offline: 'No connection', not_found: 'Not available' };

/** Stands in for content that could not be loaded. */
export function QueryError({ query }: { query: QueryState }): ReactNode {
  const { code } = toApiError(query.error);
  // Retrying cannot bring back something that was deleted or hidden.
  const isUnrecoverable = code === 'not_found' && router.canGoBack();

  return (
    <EmptyState
      artworkName="class-generic"
      title={TITLES[code] ?? 'Could not load'}
      message={getErrorMessage(query.error)}
      action={
        isUnrecoverable
          ? { title: 'Go back', onPress: () => router.back() }
          : { title: 'Try again', onPress: query.refetch, isPending: query.isFetching }
      }
    />
  );
}
