import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import type { Notifier, PushFailure, PushMessage, PushReceipt, PushTicket } from '../ports/Notifier.ts';

// Apple and Google accept 4,096 bytes. The remainder is for the data and for the fields that Expo adds.
const MAX_TITLE_BYTES = 256;
const MAX_BODY_BYTES = 2560;
const ELLIPSIS = '…';
const URGENT_WORKFLOWS = ['class-reminder', 'waitlist-promoted', 'schedule-change', 'new-message'];

function countJsonBytes(text: string): number {
  return Buffer.byteLength(JSON.stringify(text)) - '""'.length;
}

/** Cuts between graphemes, and counts the bytes that JSON escaping adds. */
function truncateText(text: string, maxBytes: number): string {
  if (countJsonBytes(text) <= maxBytes) {
    return text;
  }
  let byteCount = countJsonBytes(ELLIPSIS);
  for (const { segment, index } of new Intl.Segmenter().segment(text)) {
    byteCount += countJsonBytes(segment);
    if (byteCount > maxBytes) {
      return text.slice(0, index) + ELLIPSIS;
    }
  }
  return text;
}

function toExpoMessage({
  token,
  notificationId,
  userId,
  path,
  workflow,
  title,
  body,
  expiresAt,
}: PushMessage): ExpoPushMessage {
  return {
    to: token,
    title: truncateText(title, MAX_TITLE_BYTES),
    body: truncateText(body, MAX_BODY_BYTES),
    data: { notificationId, userId, path },
    channelId: workflow,
    sound: 'default',
    priority: URGENT_WORKFLOWS.includes(workflow) ? 'high' : 'default',
    expiration: expiresAt ? Math.floor(expiresAt.getTime() / 1000) : undefined,
  };
}

/** Uses the error's code, because Expo's message quotes the device token. */
function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'UnknownError';
  switch (reason) {
    case 'DeviceNotRegistered':
      return { status: 'unregistered', reason };
    case 'MessageRateExceeded':
      return { status: 'retryable', reason };
    default:
      return { status: 'rejected', reason };
  }
}

/** `accessToken` is required when push security is enabled for the Expo project. */
export function createExpoNotifier(accessToken: string | undefined): Notifier {
  const expo = new Expo({ accessToken });

  /** A failed request fails only its own chunk, so that the other chunks are not sent twice. */
  async function sendChunk(chunk: ExpoPushMessage[]): Promise<PushTicket[]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(chunk);
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { status: 'queued', ticketId: ticket.id } : toFailure(ticket),
      );
    } catch (error) {
      return chunk.map(() => ({ status: 'retryable', reason: String(error) }));
    }
  }

  return {
    async sendMessages(messages) {
      const tickets: PushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(toExpoMessage))) {
        tickets.push(...(await sendChunk(chunk)));
      }
      return tickets;
    },

    async getReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        for (const [ticketId, receipt] of Object.entries(await expo.getPushNotificationReceiptsAsync(chunk))) {
          receipts.set(ticketId, receipt.status === 'ok' ? { status: 'accepted' } : toFailure(receipt));
        }
      }
      return receipts;
    },
  };
}
