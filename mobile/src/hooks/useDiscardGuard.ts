import { useNavigation, usePreventRemove } from 'expo-router';
import { useConfirm } from './useConfirm';

/** Asks before back navigation discards a form's changes. Leaving from inside `onSubmit` does not ask. */
export function useDiscardGuard({ isDirty, isSubmitting }: { isDirty: boolean; isSubmitting: boolean }): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
