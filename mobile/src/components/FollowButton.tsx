import type { FollowStatus, Member } from '@gym/contract/profiles';
import type { ReactNode } from 'react';
import { useSetFollowStatusMutation } from '../api/profileApi';
import { formatFullName } from '../format';
import { useConfirm } from '../hooks/useConfirm';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useRunAction } from '../hooks/useRunAction';
import { Button, type ButtonProps } from '../ui/Button';
import { playSelectionHaptic } from '../ui/haptics';

const TITLES: Record<FollowStatus, string> = { none: 'Follow', requested: 'Requested', following: 'Unfollow' };

/** Renders nothing for the user's own profile or a former member. */
export function FollowButton({
  member,
  size = 'small',
  style,
}: { member: Member } & Pick<ButtonProps, 'size' | 'style'>): ReactNode {
  const user = useCurrentUser();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [setFollowStatus] = useSetFollowStatusMutation();
  if (member.id === user.id || member.isFormerMember) {
    return null;
  }
  const isUnfollowed = member.followStatus === 'none';

  async function changeStatus(followStatus: FollowStatus): Promise<void> {
    playSelectionHaptic();
    await setFollowStatus({ userId: member.id, followStatus }).unwrap();
  }

  function confirmUnfollow(): Promise<boolean> {
    return confirm({
      title: `Unfollow ${member.firstName}?`,
      message: 'Their profile is private, so you would have to ask to follow them again.',
      confirmTitle: 'Unfollow',
      cancelTitle: 'Cancel',
      isDestructive: true,
    });
  }

  async function handlePress(): Promise<void> {
    if (isUnfollowed) {
      await runAction(() => changeStatus(member.isPrivate ? 'requested' : 'following'));
      return;
    }
    const isApprovalLost = member.isPrivate && member.followStatus === 'following';
    if (!isApprovalLost || (await confirmUnfollow())) {
      await runAction(() => changeStatus('none'));
    }
  }

  const followVariant = size === 'large' ? 'primary' : 'secondary';
  const title = TITLES[member.followStatus];
  return (
    <Button
      title={title}
      label={`${title}: ${formatFullName(member)}`}
      variant={isUnfollowed ? followVariant : 'outline'}
      size={size}
      onPress={handlePress}
      style={style}
    />
  );
}
