import type { Page } from '@gym/contract/common';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { List } from '../ui/List';
import { SkeletonRows } from '../ui/Skeleton';
import type { QueryState } from './ConnectionNotice';
import { QueryView } from './QueryView';

interface PagedListProps<Item> {
  /** The result of an infinite query hook. */
  query: QueryState & ComponentProps<typeof List>['paging'] & { data?: { pages: Page<Item>[] } };
  renderItem: (item: Item) => ReactNode;
  empty: ReactElement;
  skeleton?: ReactNode;
  header?: ReactElement;
  estimatedItemSize?: number;
}

/** Every loaded page of `query` as one list, which loads the next page at its end. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton = <SkeletonRows />,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ pages }) => (
        <List {...listProps} items={pages.flatMap((page) => page.items)} onRefresh={query.refetch} paging={query} />
      )}
    </QueryView>
  );
}
