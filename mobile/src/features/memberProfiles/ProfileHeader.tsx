import type { Profile } from '@gym/contract/profiles';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { FollowButton } from '../../components/FollowButton';
import { formatFullName } from '../../format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row, RowGroup } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { UnblockButton } from './UnblockButton';

function ProfileCount({ count, title, onPress }: { count: number; title: string; onPress?: () => void }): ReactNode {
  const label = `${title}: ${count}`;
  const content = (
    <>
      <Text variant="headline">{count}</Text>
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.count}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.count}>
      {content}
    </View>
  );
}

function describeProfile({ isFormerMember, isEmployee, isPrivate }: Profile): string {
  if (isFormerMember) {
    return 'Account deleted';
  }
  return `${isEmployee ? 'Gym team' : 'Member'}${isPrivate ? ' · Private' : ''}`;
}

export function ProfileHeader({ profile, isOwnProfile }: { profile: Profile; isOwnProfile: boolean }): ReactNode {
  const { id, isContentVisible, isBlocked, isFormerMember, followRequestCount } = profile;
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.header}>
      <View style={[styles.identity, isLargeText && styles.stackedIdentity]}>
        <Avatar person={profile} size={88} />
        <View style={styles.name}>
          <Text variant="label" color="textSecondary">
            {describeProfile(profile)}
          </Text>
          <Text variant="headline" role="heading">
            {formatFullName(profile)}
          </Text>
        </View>
      </View>
      {!isFormerMember && !isBlocked && (
        <Card style={styles.counts}>
          <ProfileCount count={profile.postCount} title="Posts" />
          <ProfileCount
            count={profile.followerCount}
            title="Followers"
            onPress={isContentVisible ? () => router.push(`/members/${id}/followers`) : undefined}
          />
          <ProfileCount
            count={profile.followingCount}
            title="Following"
            onPress={isContentVisible ? () => router.push(`/members/${id}/following`) : undefined}
          />
        </Card>
      )}
      {followRequestCount > 0 && (
        <RowGroup>
          <Row
            icon={UserPlus}
            title="Follow requests"
            value={String(followRequestCount)}
            onPress={() => router.push('/account/follow-requests')}
          />
        </RowGroup>
      )}
      {isBlocked && <UnblockButton member={profile} size="large" />}
      {!isOwnProfile && !isFormerMember && !isBlocked && (
        <View style={styles.actions}>
          <FollowButton member={profile} size="large" style={styles.action} />
          <Button
            title="Message"
            variant="secondary"
            onPress={() => router.push(`/chats/${id}`)}
            style={styles.action}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.xs },
  stackedIdentity: { flexDirection: 'column', alignItems: 'flex-start' },
  name: { flexShrink: 1, gap: spacing.xs },
  counts: { flexDirection: 'row', padding: 0 },
  count: { flex: 1, alignItems: 'center', paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
