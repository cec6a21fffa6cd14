import type { MemberDetail } from '@gym/contract/members';
import { randomUUID } from 'expo-crypto';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useCheckInMemberMutation } from '../../api/memberApi';
import { formatClockTime, formatDeadline, getGymDate } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useGymNow } from '../../hooks/useGymNow';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Text } from '../../ui/Text';

/** Why staff should think twice before checking the member in. */
function findCheckInWarning(
  { firstName, lastVisitAt, membership, role, upcomingSessions }: MemberDetail,
  today: string,
): string | null {
  if (lastVisitAt && getGymDate(lastVisitAt) === today) {
    return `${firstName} already came in at ${formatClockTime(lastVisitAt)}. This counts as another visit.`;
  }
  const hasClassToday = upcomingSessions.some(
    ({ booking, startsAt }) => booking?.status === 'booked' && getGymDate(startsAt) === today,
  );
  const hasRunningMembership = membership.status === 'active' || membership.status === 'expiring';
  return role !== 'member' || hasRunningMembership || hasClassToday
    ? null
    : `${firstName} has no running membership and no class booked today.`;
}

export function CheckInFooter({ member }: { member: MemberDetail }): ReactNode {
  const [checkInMember, { isLoading }] = useCheckInMemberMutation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { today } = useGymNow();

  async function handlePress(): Promise<void> {
    const warning = findCheckInWarning(member, today);
    if (
      warning &&
      !(await confirm({
        title: 'Check in anyway?',
        message: warning,
        confirmTitle: 'Check in anyway',
        cancelTitle: 'Cancel',
      }))
    ) {
      return;
    }
    const request = { id: randomUUID(), memberId: member.id };
    await runAction(async () => {
      await checkInMember(request).unwrap();
      return `${member.firstName} is checked in`;
    });
  }

  return (
    <Footer>
      <Text variant="detail" color="textSecondary" align="center">
        {member.lastVisitAt ? `Last came in at ${formatDeadline(member.lastVisitAt, today)}` : 'No visit yet'}
      </Text>
      <Button title="Check in" icon={LogIn} isPending={isLoading} onPress={handlePress} />
    </Footer>
  );
}
