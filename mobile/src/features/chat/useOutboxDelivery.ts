import { useEffect } from 'react';
import { isRetryableError, toApiError } from '../../api/apiError';
import { chatApi, receiveMessage } from '../../api/chatApi';
import { uploadPhoto } from '../../api/uploadFile';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppDispatch } from '../../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { messageErrorChanged, messageRemoved, type OutboxMessage } from '../../store/outboxSlice';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

async function deliverMessage(dispatch: AppDispatch, { id, address, text, photo }: OutboxMessage): Promise<void> {
  if (photo) {
    await dispatch(uploadPhoto(photo, () => {}));
  }
  const body = { id, text, imageId: photo?.id ?? null };
  const message = await dispatch(chatApi.endpoints.sendMessage.initiate({ address, body }, { track: false })).unwrap();
  receiveMessage(dispatch, address, message);
  dispatch(messageRemoved(id));
}

/**
 * A text waits for as long as the server is unreachable. A photo does not: its upload fails in the same way when the
 * local file is gone, and it would hold back every later message.
 */
function isDeliveryPostponed(message: OutboxMessage, error: unknown): boolean {
  const { code } = toApiError(error);
  return message.photo
    ? code === 'offline'
    : code === 'rate_limited' || (isRetryableError(error) && code !== 'internal_error');
}

/** Sends the outbox one message at a time, oldest first, whichever screen is open. */
export function useOutboxDelivery(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const nextMessage = useAppSelector((state) => state.outbox.messages.find((message) => message.error === null));

  useEffect(() => {
    if (!nextMessage || !isOnline) {
      return;
    }
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function attemptDelivery(message: OutboxMessage, retryDelayMs: number): void {
      deliverMessage(dispatch, message).catch((error) => {
        if (isCancelled) {
          return;
        }
        if (isDeliveryPostponed(message, error)) {
          retryTimer = setTimeout(
            () => attemptDelivery(message, Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)),
            retryDelayMs,
          );
        } else {
          dispatch(messageErrorChanged({ id: message.id, error: toApiError(error) }));
        }
      });
    }

    attemptDelivery(nextMessage, FIRST_RETRY_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [dispatch, isOnline, nextMessage]);
}
