import type { MemberData } from '@gym/contract/members';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUpdateMemberMutation } from '../../api/memberApi';
import { useShowToast } from '../../ui/Toast';
import { MemberForm } from './MemberForm';
import { MemberHeader } from './MemberHeader';
import { MemberScreen } from './MemberScreen';

export function EditMemberScreen(): ReactNode {
  const [updateMember] = useUpdateMemberMutation();
  const showToast = useShowToast();

  async function saveMember(memberId: string, data: MemberData): Promise<void> {
    await updateMember({ ...data, memberId }).unwrap();
    showToast({ tone: 'success', message: 'Details saved' });
    router.back();
  }

  return (
    <MemberScreen title="Edit details">
      {(member) => (
        <MemberForm
          member={member}
          header={<MemberHeader member={member} />}
          submitTitle="Save"
          onSubmit={(data) => saveMember(member.id, data)}
        />
      )}
    </MemberScreen>
  );
}
