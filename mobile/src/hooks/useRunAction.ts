import { isRetryableError } from '../api/apiError';
import { getErrorMessage } from '../api/getErrorMessage';
import { useShowToast } from '../ui/Toast';

/** Sends its requests and resolves to the text of the success toast, or to nothing for no toast. */
type Action = () => Promise<string | void>;

/** Runs an action and shows its outcome as a toast. After a connection failure the toast offers to run it again. */
export function useRunAction(): (action: Action) => Promise<void> {
  const showToast = useShowToast();

  return async function runAction(action) {
    try {
      const message = await action();
      if (message) {
        showToast({ tone: 'success', message });
      }
    } catch (error) {
      showToast({
        tone: 'error',
        message: getErrorMessage(error),
        action: isRetryableError(error) ? { title: 'Retry', onPress: () => runAction(action) } : undefined,
      });
    }
  };
}
