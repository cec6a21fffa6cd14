import type { Person } from '@gym/contract/common';
import type { ReactNode } from 'react';
import { useSetPostingSuspensionMutation } from '../../api/moderationApi';
import { formatFullName } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';

export function SuspensionButton({ author, isSuspended }: { author: Person; isSuspended: boolean }): ReactNode {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [setPostingSuspension, { isLoading }] = useSetPostingSuspensionMutation();
  const title = isSuspended ? 'Allow posting' : 'Suspend';

  function confirmSuspension(): Promise<boolean> {
    return confirm({
      title: `Suspend ${author.firstName}’s posting?`,
      message:
        'They are notified, and cannot post, comment or message other members. They can still book, enter and write to reception.',
      confirmTitle: 'Suspend posting',
      cancelTitle: 'Cancel',
      isDestructive: true,
    });
  }

  async function handlePress(): Promise<void> {
    if (isSuspended || (await confirmSuspension())) {
      await runAction(async () => {
        await setPostingSuspension({ userId: author.id, isSuspended: !isSuspended }).unwrap();
        return isSuspended ? `${author.firstName} can post again` : `${author.firstName} can no longer post`;
      });
    }
  }

  return (
    <Button
      title={title}
      label={`${title}: ${formatFullName(author)}`}
      variant="outline"
      size="small"
      isPending={isLoading}
      onPress={handlePress}
    />
  );
}
