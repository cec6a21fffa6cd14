import type { Comment } from '@gym/contract/posts';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteCommentMutation } from '../../api/postApi';
import { Avatar } from '../../components/Avatar';
import { formatAge, formatFullName } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGymNow } from '../../hooks/useGymNow';
import { useReportContent } from '../../hooks/useReportContent';
import { useRunAction } from '../../hooks/useRunAction';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function CommentRow({ comment }: { comment: Comment }): ReactNode {
  const user = useCurrentUser();
  const { now } = useGymNow();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const reportContent = useReportContent();
  const [deleteComment, { isLoading }] = useDeleteCommentMutation();
  const { author } = comment;
  const authorName = formatFullName(author);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this comment?',
      message: 'This cannot be undone.',
      confirmTitle: 'Delete',
      cancelTitle: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await deleteComment(comment.id).unwrap();
        return 'Comment deleted';
      });
    }
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={`Profile of ${authorName}`}
        onPress={() => router.push(`/members/${author.id}`)}
        style={styles.avatar}
      >
        <Avatar person={author} size={36} />
      </Touchable>
      <View accessible style={styles.text}>
        <Text variant="detailStrong">
          {authorName}
          <Text variant="detail" color="textSecondary">
            {` · ${formatAge(comment.createdAt, now)}`}
          </Text>
        </Text>
        <Text>{comment.text}</Text>
        {comment.isHidden && (
          <Text variant="detail" color="warning">
            Only you can see this comment unless the gym approves it.
          </Text>
        )}
      </View>
      {author.id === user.id ? (
        <IconButton
          icon={Trash}
          label="Delete your comment"
          variant="ghost"
          isDisabled={isLoading}
          onPress={confirmDeletion}
        />
      ) : (
        <IconButton
          icon={Flag}
          label={`Report the comment by ${authorName}`}
          variant="ghost"
          onPress={() => reportContent('comment', comment.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm, marginRight: -spacing.md },
  avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  text: { flex: 1, gap: 2, paddingVertical: 2 },
});
