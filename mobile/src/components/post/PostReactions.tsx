import type { Post } from '@gym/contract/posts';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetPostLikedMutation } from '../../api/postApi';
import { formatCount } from '../../format';
import { useRunAction } from '../../hooks/useRunAction';
import { playSelectionHaptic } from '../../ui/haptics';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function PostReactions({ post, onPressComments }: { post: Post; onPressComments: () => void }): ReactNode {
  const { colors } = useTheme();
  const runAction = useRunAction();
  const [setPostLiked] = useSetPostLikedMutation();
  const { isLiked, likeCount, commentCount } = post;

  async function toggleLike(): Promise<void> {
    playSelectionHaptic();
    await setPostLiked({ postId: post.id, isLiked: !isLiked }).unwrap();
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        onPress={() => runAction(toggleLike)}
        style={styles.reaction}
      >
        <Heart size={20} color={isLiked ? colors.danger : colors.text} fill={isLiked ? colors.danger : 'none'} />
        <Text variant="detailStrong">{likeCount}</Text>
      </Touchable>
      <Touchable
        label={`Comment, ${formatCount(commentCount, 'comment')}`}
        onPress={onPressComments}
        style={styles.reaction}
      >
        <MessageCircle size={20} color={colors.text} />
        <Text variant="detailStrong">{commentCount}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  reaction: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
