import { router, useLocalSearchParams } from 'expo-router';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useGetCommentsInfiniteQuery, useGetPostQuery } from '../../api/postApi';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { PostCard } from '../../components/post/PostCard';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { QueryView } from '../../components/QueryView';
import { Divider } from '../../ui/Divider';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { CommentForm } from './CommentForm';
import { CommentRow } from './CommentRow';

export function PostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const postQuery = useGetPostQuery(id);
  const commentsQuery = useGetCommentsInfiniteQuery(id);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const query = { ...postQuery, refetch: () => Promise.all([postQuery.refetch(), commentsQuery.refetch()]) };

  return (
    <Screen title="Post">
      <QueryView query={query} skeleton={<PostSkeleton postCount={1} />}>
        {(post) => (
          <>
            <List
              items={commentsQuery.data?.pages.flatMap((page) => page.items) ?? []}
              renderItem={(comment) => <CommentRow comment={comment} />}
              header={
                <View>
                  <PostCard post={post} onPressComments={() => inputRef.current?.focus()} onDeleted={router.back} />
                  <Divider />
                  <View style={styles.heading}>
                    <Section title="Comments" />
                  </View>
                </View>
              }
              empty={
                <View>
                  {commentsQuery.isLoading && <SkeletonRows rowCount={2} leading="avatar" />}
                  {commentsQuery.isError && <ConnectionNotice query={commentsQuery} />}
                  {commentsQuery.isSuccess && <Text color="textSecondary">No comments yet. Write the first one.</Text>}
                </View>
              }
              onRefresh={query.refetch}
              paging={commentsQuery}
            />
            <CommentForm postId={post.id} inputRef={inputRef} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
