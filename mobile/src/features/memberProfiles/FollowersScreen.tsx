import type { Member } from '@gym/contract/profiles';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSetFollowerApprovedMutation } from '../../api/profileApi';
import { formatFullName } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { MemberList } from './MemberList';

function RemoveFollowerButton({ member }: { member: Member }): ReactNode {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [setFollowerApproved, { isLoading }] = useSetFollowerApprovedMutation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${member.firstName}?`,
      message: 'They stop following you and are not notified.',
      confirmTitle: 'Remove',
      cancelTitle: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await setFollowerApproved({ userId: member.id, isApproved: false }).unwrap();
        return `${member.firstName} no longer follows you`;
      });
    }
  }

  return (
    <Button
      title="Remove"
      label={`Remove: ${formatFullName(member)}`}
      variant="outline"
      size="small"
      isPending={isLoading}
      onPress={confirmRemoval}
    />
  );
}

export function FollowersScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwnProfile = useCurrentUser().id === id;

  return (
    <Screen title="Followers">
      <MemberList
        url={`/profiles/${id}/followers`}
        renderAction={isOwnProfile ? (member) => <RemoveFollowerButton member={member} /> : undefined}
        empty={
          <EmptyState
            artworkName="class-pilates"
            title="No followers yet"
            action={{ title: 'Find members', onPress: () => router.push('/members') }}
          />
        }
      />
    </Screen>
  );
}
