import { reportReasonSchema, type ModerationCase, type ReportTargetKind } from '@gym/contract/moderation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { PostImages } from '../../components/post/PostImages';
import { REPORT_REASON_TITLES } from '../../components/reportReasonTitles';
import { formatAge, formatFullName } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { DecisionButtons } from './DecisionButtons';
import { SuspensionButton } from './SuspensionButton';

const KIND_TITLES: Record<ReportTargetKind, string> = {
  post: 'Post',
  comment: 'Comment',
  message: 'Message',
  profile: 'Profile',
};

export function ModerationCaseRow({ moderationCase }: { moderationCase: ModerationCase }): ReactNode {
  const { now } = useGymNow();
  const { author, targetKind, text, imageIds, reasons, isHidden, isFlaggedByFilter } = moderationCase;
  const reasonCounts = reportReasonSchema.options
    .map((reason) => ({ reason, count: reasons.filter((other) => other === reason).length }))
    .filter(({ count }) => count > 0);

  return (
    <View style={styles.container}>
      <Row
        leading={<Avatar person={author} />}
        title={formatFullName(author)}
        subtitle={`${KIND_TITLES[targetKind]} · ${formatAge(moderationCase.createdAt, now)}`}
        trailing={<SuspensionButton author={author} isSuspended={moderationCase.isAuthorSuspended} />}
        onPress={() => router.push(`/desk/members/${author.id}`)}
      />
      {(text !== '' || imageIds.length > 0) && (
        <Card style={styles.content}>
          {text ? <Text>{text}</Text> : null}
          {imageIds.length > 0 && <PostImages images={imageIds.map((id) => ({ id }))} />}
        </Card>
      )}
      <View style={styles.tags}>
        {isHidden && <Tag title="Hidden from members" />}
        {isFlaggedByFilter && <Tag tone="warning" title="Word filter" />}
        {reasonCounts.map(({ reason, count }) => (
          <Tag key={reason} tone="danger" title={`${count} × ${REPORT_REASON_TITLES[reason]}`} />
        ))}
      </View>
      <DecisionButtons moderationCase={moderationCase} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  content: { gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
