import { toApiError } from '../api/apiError';
import { formatCount } from '../format';
import { useConfirm } from './useConfirm';

type SendCancellation = (isCreditLossAccepted: boolean) => Promise<unknown>;

/**
 * Cancels a booking, and asks first if that costs credits. The server decides whether it is too late for a refund, so
 * the warning also comes on a screen that is out of date.
 */
export function useCancelWithWarning(
  lossPhrase: 'you lose' | 'the member loses',
): (sendCancellation: SendCancellation) => Promise<'cancelledFree' | 'cancelledLate' | 'kept'> {
  const confirm = useConfirm();

  return async (sendCancellation) => {
    try {
      await sendCancellation(false);
      return 'cancelledFree';
    } catch (error) {
      const { code, details } = toApiError(error);
      if (code !== 'late_cancellation') {
        throw error;
      }

      const isConfirmed = await confirm({
        title: 'Cancel without a refund?',
        message: `Free cancellation has ended for this class. If you cancel now, ${lossPhrase} ${formatCount(Number(details.creditCount), 'credit')}.`,
        confirmTitle: 'Cancel anyway',
        cancelTitle: 'Keep booking',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return 'kept';
      }
      await sendCancellation(true);
      return 'cancelledLate';
    }
  };
}
