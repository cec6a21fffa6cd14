import type { CataloguePlan } from '@gym/contract/catalogue';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useSetPlanArchivedMutation } from '../../api/catalogueApi';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';

export function ArchiveButton({ plan }: { plan: CataloguePlan }): ReactNode {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [setPlanArchived, { isLoading }] = useSetPlanArchivedMutation();

  function saveArchival(isArchived: boolean): Promise<void> {
    return runAction(async () => {
      await setPlanArchived({ planId: plan.id, isArchived }).unwrap();
      return `${plan.name} is ${isArchived ? 'archived' : 'back on sale'}`;
    });
  }

  async function confirmArchival(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Archive ${plan.name}?`,
      message: 'It leaves the shop. Members keep what they have already bought.',
      confirmTitle: 'Archive',
      cancelTitle: 'Keep on sale',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveArchival(true);
    }
  }

  return plan.isArchived ? (
    <Button
      title="Put back on sale"
      icon={ArchiveRestore}
      variant="secondary"
      isPending={isLoading}
      onPress={() => saveArchival(false)}
    />
  ) : (
    <Button title="Take off sale" icon={Archive} variant="danger" isPending={isLoading} onPress={confirmArchival} />
  );
}
