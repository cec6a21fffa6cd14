import type { Person } from '@gym/contract/common';
import { useSetMemberBlockedMutation } from '../api/profileApi';
import { useConfirm } from './useConfirm';
import { useRunAction } from './useRunAction';

/** Asks for confirmation, then blocks the member. */
export function useBlockMember(): (member: Pick<Person, 'id' | 'firstName'>) => Promise<void> {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [setMemberBlocked] = useSetMemberBlockedMutation();

  return async ({ id, firstName }) => {
    const isConfirmed = await confirm({
      title: `Block ${firstName}?`,
      message:
        'You will not see each other’s posts or comments, or be able to follow or message each other. They are not notified.',
      confirmTitle: 'Block',
      cancelTitle: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await setMemberBlocked({ userId: id, isBlocked: true }).unwrap();
        return `${firstName} is blocked`;
      });
    }
  };
}
