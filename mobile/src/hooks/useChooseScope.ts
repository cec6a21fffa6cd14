import type { SeriesScope } from '@gym/contract/planning';
import { useChooseOption } from '../ui/optionSheet';

/** Asks which occurrences a change applies to, where there is a choice. Resolves to null when dismissed. */
export function useChooseScope(
  noun: 'class' | 'shift',
): (subject: { isWeekly: boolean }) => Promise<SeriesScope | null> {
  const chooseOption = useChooseOption();

  return async ({ isWeekly }) => {
    if (!isWeekly) {
      return 'single';
    }
    return chooseOption({
      title: `Weekly ${noun}`,
      options: [
        { value: 'single', title: `Only this ${noun}` },
        { value: 'following', title: 'This and following weeks' },
      ],
    });
  };
}
