import { RECEPTION_ID, type ChatAddress, type Mailbox } from '@gym/contract/chat';
import { sql, type RawBuilder } from 'kysely';
import type { Audience } from '../live/publishLiveEvent.ts';

/** A conversation seen from one of its two parties. A null id stands for reception, so at most one of them is null. */
export interface ChatSide {
  ownerId: string | null;
  peerId: string | null;
}

export function toChatSide(actorId: string, mailbox: Mailbox, peerId: string): ChatSide {
  return {
    ownerId: mailbox === 'inbox' ? null : actorId,
    peerId: peerId === RECEPTION_ID ? null : peerId,
  };
}

export function toChatAddress({ ownerId, peerId }: ChatSide): ChatAddress {
  return { mailbox: ownerId === null ? 'inbox' : 'chats', peerId: peerId ?? RECEPTION_ID };
}

export function getOppositeSide({ ownerId, peerId }: ChatSide): ChatSide {
  return { ownerId: peerId, peerId: ownerId };
}

export function getAudience(partyId: string | null): Audience {
  return partyId === null ? 'staff' : { userIds: [partyId] };
}

/** The columns that identify the conversation: its user ids in ascending order, then null for reception. */
export function getConversationKey({ ownerId, peerId }: ChatSide): {
  firstUserId: string;
  secondUserId: string | null;
} {
  const [firstUserId, secondUserId = null] = [ownerId, peerId].filter((id) => id !== null).sort();
  if (firstUserId === undefined) {
    throw new Error('ownerId and peerId are both null');
  }
  return { firstUserId, secondUserId };
}

/** Matches a column against a party. Unlike `is not distinct from`, both forms can use an index. */
export function isParty(column: string, partyId: string | null): RawBuilder<boolean> {
  return partyId === null ? sql`${sql.ref(column)} is null` : sql`${sql.ref(column)} = ${partyId}`;
}

export function isConversationOf(side: ChatSide): RawBuilder<boolean> {
  const { firstUserId, secondUserId } = getConversationKey(side);
  return sql`(${isParty('conversations.firstUserId', firstUserId)} and ${isParty('conversations.secondUserId', secondUserId)})`;
}

export function isUnreadBy(partyId: string | null): RawBuilder<boolean> {
  return sql`(${isParty('messages.recipientId', partyId)} and messages.read_at is null and messages.deleted_at is null)`;
}
