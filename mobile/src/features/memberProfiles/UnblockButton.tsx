import type { Member } from '@gym/contract/profiles';
import type { ReactNode } from 'react';
import { useSetMemberBlockedMutation } from '../../api/profileApi';
import { formatFullName } from '../../format';
import { useRunAction } from '../../hooks/useRunAction';
import { Button, type ButtonProps } from '../../ui/Button';

export function UnblockButton({ member, size }: { member: Member; size: ButtonProps['size'] }): ReactNode {
  const runAction = useRunAction();
  const [setMemberBlocked, { isLoading }] = useSetMemberBlockedMutation();

  async function unblockMember(): Promise<string> {
    await setMemberBlocked({ userId: member.id, isBlocked: false }).unwrap();
    return `${member.firstName} is unblocked`;
  }

  return (
    <Button
      title="Unblock"
      label={`Unblock: ${formatFullName(member)}`}
      variant="secondary"
      size={size}
      isPending={isLoading}
      onPress={() => runAction(unblockMember)}
    />
  );
}
