import type { Member } from '@gym/contract/profiles';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSetFollowerApprovedMutation } from '../../api/profileApi';
import { formatFullName } from '../../format';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { MemberList } from './MemberList';

function RequestActions({ member }: { member: Member }): ReactNode {
  const runAction = useRunAction();
  const [setFollowerApproved, { isLoading }] = useSetFollowerApprovedMutation();
  const name = formatFullName(member);

  function answerRequest(isApproved: boolean): Promise<void> {
    return runAction(async () => {
      await setFollowerApproved({ userId: member.id, isApproved }).unwrap();
      return isApproved ? `${member.firstName} now follows you` : 'Request declined';
    });
  }

  return (
    <>
      <Button
        title="Approve"
        label={`Approve: ${name}`}
        size="small"
        isPending={isLoading}
        onPress={() => answerRequest(true)}
      />
      <IconButton icon={X} label={`Decline: ${name}`} isDisabled={isLoading} onPress={() => answerRequest(false)} />
    </>
  );
}

export function FollowRequestsScreen(): ReactNode {
  return (
    <Screen title="Follow requests">
      <MemberList
        url="/me/follow-requests"
        renderAction={(member) => <RequestActions member={member} />}
        empty={
          <EmptyState
            artworkName="class-yoga"
            title="No requests"
            message="While your profile is private, you decide here who may follow you."
          />
        }
      />
    </Screen>
  );
}
