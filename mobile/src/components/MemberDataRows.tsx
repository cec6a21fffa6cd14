import type { Person } from '@gym/contract/common';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useDeleteMemberAccountMutation } from '../api/accountApi';
import { formatFullName } from '../format';
import { useConfirm } from '../hooks/useConfirm';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useRunAction } from '../hooks/useRunAction';
import { Row, RowGroup } from '../ui/Row';
import { ExportDataRow } from './ExportDataRow';

/** Lets an owner answer a request for export or deletion from a member who has no access to the app. */
export function MemberDataRows({ member }: { member: Person }): ReactNode {
  const user = useCurrentUser();
  const [deleteAccount, { isLoading }] = useDeleteMemberAccountMutation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  if (user.role !== 'owner' || user.id === member.id) {
    return null;
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete the account of ${formatFullName(member)}?`,
      message: 'Their personal data, posts, messages, membership and credits are erased. This cannot be undone.',
      confirmTitle: 'Delete for good',
      cancelTitle: 'Keep account',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await deleteAccount({ memberId: member.id, isPostTextErased: true }).unwrap();
        router.back();
        return 'Account deleted';
      });
    }
  }

  return (
    <RowGroup>
      <ExportDataRow memberId={member.id} />
      <Row
        icon={Trash}
        title="Delete their account"
        value={isLoading ? 'Deleting…' : undefined}
        isDestructive
        onPress={isLoading ? undefined : confirmDeletion}
      />
    </RowGroup>
  );
}
