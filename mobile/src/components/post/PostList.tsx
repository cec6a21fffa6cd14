import type { Page } from '@gym/contract/common';
import type { Post } from '@gym/contract/posts';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { List } from '../../ui/List';
import { PostCard } from './PostCard';

interface PostListProps {
  pages: Page<Post>[];
  query: ComponentProps<typeof List>['paging'] & { refetch: () => unknown };
  header?: ReactElement;
  empty: ReactElement;
  isOnProfile?: boolean;
}

export function PostList({ pages, query, header, empty, isOnProfile }: PostListProps): ReactNode {
  return (
    <List
      items={pages.flatMap((page) => page.items)}
      renderItem={(post) => <PostCard post={post} isOnProfile={isOnProfile} />}
      estimatedItemSize={280}
      header={header}
      empty={empty}
      onRefresh={query.refetch}
      paging={query}
    />
  );
}
