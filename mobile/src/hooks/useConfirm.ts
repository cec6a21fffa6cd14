import { useDependencies } from '../dependencies';
import type { Confirmation } from '../ports/Dialogs';

/** Asks with the system's alert. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  return useDependencies().dialogs.confirm;
}
