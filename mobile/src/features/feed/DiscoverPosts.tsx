import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { toApiError } from '../../api/apiError';
import { useGetPostPagesInfiniteQuery } from '../../api/postApi';
import { CommunityLocked } from '../../components/CommunityLocked';
import { PostList } from '../../components/post/PostList';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { QueryView } from '../../components/QueryView';
import { EmptyState } from '../../ui/EmptyState';

export function DiscoverPosts(): ReactNode {
  const query = useGetPostPagesInfiniteQuery('/posts/discover');
  if (toApiError(query.error).code === 'community_access_required') {
    return <CommunityLocked />;
  }

  return (
    <QueryView query={query} skeleton={<PostSkeleton postCount={3} />}>
      {({ pages }) => (
        <PostList
          pages={pages}
          query={query}
          empty={
            <EmptyState
              artworkName="class-hiit"
              title="Nothing here yet"
              message="Public posts from other members show up here. Get things started."
              action={{ title: 'Write a post', onPress: () => router.push('/compose') }}
            />
          }
        />
      )}
    </QueryView>
  );
}
