import type { MembershipSummary } from '@gym/contract/memberships';
import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { useDeleteOwnAccountMutation } from '../../api/accountApi';
import { useGetMeQuery } from '../../api/authApi';
import { ExportDataRow } from '../../components/ExportDataRow';
import { QueryView } from '../../components/QueryView';
import { useDependencies } from '../../dependencies';
import { formatCount, formatDate } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunAction } from '../../hooks/useRunAction';
import { clearAuthSession } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { SwitchField } from '../../ui/form/SwitchField';
import { Notice } from '../../ui/Notice';
import { Row, RowGroup, RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

/** `your membership until 14 Mar 2027 and 4 credits`, or an empty string. */
function describeLoss({ status, endsOn, creditCount }: MembershipSummary): string {
  const losses = [
    endsOn && status !== 'expired' && `your membership until ${formatDate(endsOn)}`,
    creditCount > 0 && formatCount(creditCount, 'credit'),
  ];
  return losses.filter(Boolean).join(' and ');
}

function DeletionForm({ membership }: { membership: MembershipSummary }): ReactNode {
  const { identityProvider } = useDependencies();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [deleteOwnAccount, { isLoading }] = useDeleteOwnAccountMutation();
  const [isPostTextErased, setIsPostTextErased] = useState(false);
  const lossText = describeLoss(membership);

  async function deleteAccount(): Promise<string> {
    await deleteOwnAccount({ isPostTextErased }).unwrap();
    await Promise.allSettled([dispatch(clearAuthSession()), identityProvider.revokeAccess()]);
    return 'Your account is deleted';
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `${lossText && `You lose ${lossText}. `}This cannot be undone.`,
      confirmTitle: 'Delete for good',
      cancelTitle: 'Keep account',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(deleteAccount);
    }
  }

  return (
    <>
      <ScrollBody>
        <Text variant="title" role="heading">
          Before you go
        </Text>
        {lossText ? (
          <Notice tone="danger" title={`You lose ${lossText}`} message="Deleting your account refunds nothing." />
        ) : null}
        <RowList>
          <Row
            icon={Eraser}
            title="Erased"
            subtitle="Your name, contact details, date of birth, photos and messages."
          />
          <Row icon={CalendarX} title="Cancelled" subtitle="Future bookings and appointments, paid ones included." />
          <Row icon={Archive} title="Kept" subtitle="Orders and working-time records, as the law requires." />
        </RowList>
        <RowGroup>
          <SwitchField
            label="Erase my posts and comments too"
            hint='When off, their text stays under "Former member".'
            value={isPostTextErased}
            onChange={setIsPostTextErased}
          />
          <ExportDataRow />
        </RowGroup>
      </ScrollBody>
      <Footer>
        <Button title="Delete my account" variant="danger" isPending={isLoading} onPress={confirmDeletion} />
      </Footer>
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const query = useGetMeQuery();

  return (
    <Screen title="Delete account">
      <QueryView query={query} skeleton={<SkeletonRows leading="none" rowCount={3} />}>
        {(user) => <DeletionForm membership={user.membership} />}
      </QueryView>
    </Screen>
  );
}
