import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toApiError } from '../api/apiError';
import { ScrollBody } from '../ui/ScrollBody';
import { spacing } from '../ui/tokens';
import { ConnectionNotice, type QueryState } from './ConnectionNotice';
import { QueryError } from './QueryError';

interface QueryViewProps<Data> {
  query: QueryState & { data?: Data };
  skeleton: ReactNode;
  /** Returns a ScrollBody or a List, optionally followed by a Footer. */
  children: (data: Data) => ReactNode;
}

/** The body of a screen that loads: its skeleton, its error, or its data under a notice when that may be stale. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { code } = toApiError(query.error);
  // Cached data is withdrawn once the server says that it is deleted or no longer visible.
  if (query.data === undefined || code === 'not_found' || code === 'forbidden') {
    return <ScrollBody>{query.error ? <QueryError query={query} /> : skeleton}</ScrollBody>;
  }

  return (
    <>
      <ConnectionNotice query={query} style={styles.notice} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
