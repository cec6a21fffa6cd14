import type { MemberDetail } from '@gym/contract/members';
import type { ReactNode } from 'react';
import { MemberDataRows } from '../../components/MemberDataRows';
import { MembershipCard } from '../../components/MembershipCard';
import { Notice } from '../../ui/Notice';
import { ScrollBody } from '../../ui/ScrollBody';
import { AccountSection } from './AccountSection';
import { CheckInFooter } from './CheckInFooter';
import { DoorDenialsSection } from './DoorDenialsSection';
import { FreezeRows } from './FreezeRows';
import { MemberActions } from './MemberActions';
import { MemberHeader } from './MemberHeader';
import { MemberHistory } from './MemberHistory';
import { MemberScreen } from './MemberScreen';

function renderMember(member: MemberDetail, refetch: () => unknown): ReactNode {
  return (
    <>
      <ScrollBody onRefresh={refetch}>
        <MemberHeader member={member} />
        {member.isSuspended && (
          <Notice
            tone="danger"
            title="Suspended"
            message="They cannot use the app, come in or book until they are reinstated."
          />
        )}
        <MembershipCard membership={member.membership} memberNumber={member.memberNumber} />
        <MemberActions member={member} />
        <FreezeRows member={member} />
        <DoorDenialsSection denials={member.doorDenials} />
        <MemberHistory member={member} />
        <AccountSection member={member} />
        <MemberDataRows member={member} />
      </ScrollBody>
      {!member.isSuspended && <CheckInFooter member={member} />}
    </>
  );
}

export function MemberDetailScreen(): ReactNode {
  return <MemberScreen title="Member">{renderMember}</MemberScreen>;
}
