import type { Message, ThreadPage } from '@gym/contract/chat';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatClockTime, formatDay, getGymDate } from '../../format';
import type { OutboxMessage } from '../../store/outboxSlice';

const GROUP_GAP_MINUTES = 10;

/** Day labels and captions are rows of their own, so that a message's row does not depend on its neighbours. */
export type ThreadItem =
  | { kind: 'day'; id: string; text: string }
  | { kind: 'message'; id: string; message: Message }
  | { kind: 'caption'; id: string; text: string; isOutgoing: boolean }
  | { kind: 'outbox'; id: string; outboxMessage: OutboxMessage };

function isSameDay(message: Message, other: Message | undefined): boolean {
  return other !== undefined && getGymDate(message.sentAt) === getGymDate(other.sentAt);
}

function endsGroup(message: Message, nextMessage: Message | undefined): boolean {
  return (
    nextMessage?.senderId !== message.senderId ||
    nextMessage.isOutgoing !== message.isOutgoing ||
    !isSameDay(message, nextMessage) ||
    differenceInMinutes(nextMessage.sentAt, message.sentAt) >= GROUP_GAP_MINUTES
  );
}

export function getThreadItems(
  thread: ThreadPage | undefined,
  outboxMessages: OutboxMessage[],
  today: string,
): ThreadItem[] {
  const messages = thread?.messages ?? [];
  const lastOutgoingMessage = messages.filter((message) => message.isOutgoing).at(-1);
  const items: ThreadItem[] = [];

  messages.forEach((message, index) => {
    const { id, sentAt, isOutgoing, staffName } = message;
    if (!isSameDay(message, messages[index - 1])) {
      items.push({ kind: 'day', id: `day-${id}`, text: formatDay(sentAt, today) });
    }
    items.push({ kind: 'message', id, message });
    if (endsGroup(message, messages[index + 1])) {
      const isRead = message === lastOutgoingMessage && message.sequenceNumber <= (thread?.peerReadSequenceNumber ?? 0);
      const text = [staffName, formatClockTime(sentAt), isRead && 'Read'].filter(Boolean).join(' · ');
      items.push({ kind: 'caption', id: `caption-${id}`, text, isOutgoing });
    }
  });

  // The socket can deliver a message before the request that sent it has returned.
  const unconfirmedMessages = outboxMessages.filter(({ id }) => !messages.some((message) => message.id === id));
  return [
    ...items,
    ...unconfirmedMessages.map((outboxMessage): ThreadItem => ({
      kind: 'outbox',
      id: outboxMessage.id,
      outboxMessage,
    })),
  ];
}
