import type { MemberDetail } from '@gym/contract/members';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Cake from 'lucide-react-native/icons/cake';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useSetMemberSuspensionMutation } from '../../api/memberApi';
import { ActivationCodeRow } from '../../components/ActivationCodeRow';
import { formatDate } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRunAction } from '../../hooks/useRunAction';
import { Row, RowGroup } from '../../ui/Row';
import { Section } from '../../ui/Section';

const MISSING_VALUE = 'Not given';

function SuspensionRow({ member }: { member: MemberDetail }): ReactNode {
  const [setSuspension, { isLoading }] = useSetMemberSuspensionMutation();
  const confirm = useConfirm();
  const runAction = useRunAction();

  function requestSuspension(isSuspended: boolean): Promise<void> {
    return runAction(async () => {
      await setSuspension({ memberId: member.id, isSuspended }).unwrap();
      return `${member.firstName} is ${isSuspended ? 'suspended' : 'reinstated'}`;
    });
  }

  async function handleSuspend(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Suspend ${member.firstName}?`,
      message:
        'The app and the door stop working for them at once. Their bookings are cancelled and the credits returned. The membership keeps running.',
      confirmTitle: 'Suspend',
      cancelTitle: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await requestSuspension(true);
    }
  }

  const value = isLoading ? 'Saving…' : undefined;
  return member.isSuspended ? (
    <Row icon={UserCheck} title="Reinstate account" value={value} onPress={() => requestSuspension(false)} />
  ) : (
    <Row icon={Ban} title="Suspend account" value={value} isDestructive onPress={handleSuspend} />
  );
}

export function AccountSection({ member }: { member: MemberDetail }): ReactNode {
  const isOwner = useCurrentUser().role === 'owner';
  const canIssueActivationCode = isOwner || (member.role === 'member' && !member.isLinked);

  return (
    <Section title="Account">
      <RowGroup>
        <Row icon={Phone} title={member.phone ?? MISSING_VALUE} subtitle="Phone" />
        <Row icon={Mail} title={member.email ?? MISSING_VALUE} subtitle="E-mail" />
        <Row
          icon={Cake}
          title={member.birthDate ? formatDate(member.birthDate) : MISSING_VALUE}
          subtitle="Date of birth"
        />
        {member.canManageAccount && (
          <Row icon={Pencil} title="Edit details" onPress={() => router.push(`/desk/members/${member.id}/edit`)} />
        )}
        {canIssueActivationCode && <ActivationCodeRow memberId={member.id} />}
        {member.canManageAccount && <SuspensionRow member={member} />}
      </RowGroup>
    </Section>
  );
}
