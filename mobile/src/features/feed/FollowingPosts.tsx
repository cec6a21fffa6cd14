import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetPinnedPostsQuery, useGetPostPagesInfiniteQuery } from '../../api/postApi';
import { useGetAchievementOfferQuery } from '../../api/profileApi';
import { PostList } from '../../components/post/PostList';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { QueryView } from '../../components/QueryView';
import { EmptyState } from '../../ui/EmptyState';
import { spacing } from '../../ui/tokens';
import { AchievementOfferCard } from './AchievementOfferCard';
import { PinnedNews } from './PinnedNews';

export function FollowingPosts({ onDiscover }: { onDiscover: () => void }): ReactNode {
  const feedQuery = useGetPostPagesInfiniteQuery('/posts/feed');
  const pinnedQuery = useGetPinnedPostsQuery();
  const offerQuery = useGetAchievementOfferQuery();
  const query = {
    ...feedQuery,
    refetch: () => Promise.all([feedQuery.refetch(), pinnedQuery.refetch(), offerQuery.refetch()]),
  };
  const offer = offerQuery.data?.offer;

  return (
    <QueryView query={query} skeleton={<PostSkeleton postCount={3} />}>
      {({ pages }) => (
        <PostList
          pages={pages}
          query={query}
          header={
            <View style={styles.header}>
              {pinnedQuery.data?.posts.map((post) => (
                <PinnedNews key={post.id} post={post} />
              ))}
              {offer && <AchievementOfferCard offer={offer} />}
              {!pages.some((page) => page.items.some((post) => post.author)) && (
                <EmptyState
                  artworkName="class-pilates"
                  title="Follow members to fill your feed"
                  message="Their posts and achievements show up here."
                  action={{ title: 'Discover members', onPress: onDiscover }}
                />
              )}
            </View>
          }
          empty={<View />}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
});
