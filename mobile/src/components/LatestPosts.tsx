import type { Post } from '@gym/contract/posts';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetLatestPostsQuery } from '../api/postApi';
import { formatAge } from '../format';
import { useGymNow } from '../hooks/useGymNow';
import { Notice } from '../ui/Notice';
import { Row, RowList } from '../ui/Row';
import { Section } from '../ui/Section';
import { SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { PostAvatar } from './post/PostAvatar';
import { summarizePost } from './post/summarizePost';

function LatestPostRow({ post }: { post: Post }): ReactNode {
  const { now } = useGymNow();
  const { headline } = summarizePost(post);

  return (
    <Touchable
      label={`${post.authorName}: ${headline}`}
      onPress={() => router.push(`/posts/${post.id}`)}
      style={styles.row}
    >
      <PostAvatar post={post} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {post.authorName}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {headline}
        </Text>
      </View>
      <Text variant="detail" color="textSecondary">
        {formatAge(post.createdAt, now)}
      </Text>
    </Touchable>
  );
}

/** The three newest items of the feed, for Home. */
export function LatestPosts(): ReactNode {
  const { data, isError, isFetching, refetch } = useGetLatestPostsQuery();

  return (
    <Section title="Latest" detail="See all" onPressDetail={() => router.navigate('/feed')}>
      {!data && !isError && <SkeletonRows rowCount={3} leading="avatar" />}
      {!data && isError && (
        <Notice
          message="The latest posts could not be loaded."
          action={{ title: 'Reload', onPress: refetch, isPending: isFetching }}
        />
      )}
      {data?.posts.length === 0 && (
        <Row
          icon={Users}
          title="No posts yet"
          subtitle="Find people to follow"
          onPress={() => router.push('/members')}
        />
      )}
      <RowList>
        {data?.posts.map((post) => (
          <LatestPostRow key={post.id} post={post} />
        ))}
      </RowList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
});
