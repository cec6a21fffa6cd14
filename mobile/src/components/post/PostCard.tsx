import type { Post } from '@gym/contract/posts';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { FollowButton } from '../FollowButton';
import { AchievementCard } from './AchievementCard';
import { PostAvatar } from './PostAvatar';
import { PostImages } from './PostImages';
import { PostReactions } from './PostReactions';
import { usePostMenu } from './usePostMenu';

interface PostCardProps {
  post: Post;
  /** On the author's profile, where the card neither links to it nor offers to follow. */
  isOnProfile?: boolean;
  /** Replaces opening the post's screen. */
  onPressComments?: () => void;
  onDeleted?: () => void;
}

export const PostCard = memo(function PostCard({
  post,
  isOnProfile = false,
  onPressComments,
  onDeleted,
}: PostCardProps): ReactNode {
  const { now } = useGymNow();
  const openMenu = usePostMenu(post, onDeleted);
  const linkedAuthor = isOnProfile ? null : post.author;
  const age = formatAge(post.createdAt, now);

  return (
    <View style={styles.card}>
      <Row
        leading={<PostAvatar post={post} />}
        title={post.authorName}
        subtitle={post.author ? age : `Gym news · ${age}`}
        onPress={linkedAuthor ? () => router.push(`/members/${linkedAuthor.id}`) : undefined}
        trailing={
          <View style={styles.actions}>
            {linkedAuthor?.followStatus === 'none' && <FollowButton member={linkedAuthor} />}
            <IconButton
              icon={Ellipsis}
              label={`Options for the post by ${post.authorName}`}
              variant="ghost"
              onPress={openMenu}
            />
          </View>
        }
      />
      <View style={styles.content}>
        {post.isHidden && (
          <Notice tone="warning" icon={EyeOff} message="Only you can see this post unless the gym approves it." />
        )}
        {post.text ? <Text>{post.text}</Text> : null}
        {post.achievement && <AchievementCard achievement={post.achievement} />}
        {post.images.length > 0 && <PostImages images={post.images} />}
      </View>
      <PostReactions post={post} onPressComments={onPressComments ?? (() => router.push(`/posts/${post.id}`))} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  content: { gap: spacing.md },
});
