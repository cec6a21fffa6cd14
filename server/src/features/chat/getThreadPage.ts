import type { ThreadPage, ThreadQuery } from '@gym/contract/chat';
import { PAGE_SIZE } from '@gym/contract/common';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Actor } from '../../http/server.ts';
import { isConversationOf, isParty, type ChatSide } from './chatSide.ts';
import { getMessageRows, toMessage } from './messageQueries.ts';
import { findMessagingRestriction, getPeer } from './messagingRules.ts';

const CATCH_UP_PAGE_SIZE = 200;

type ConversationState = Pick<
  ThreadPage,
  'lastSequenceNumber' | 'readSequenceNumber' | 'peerReadSequenceNumber' | 'deletedSequenceNumbers'
> & { id: string };
type Range = Pick<ThreadPage, 'fromSequenceNumber' | 'toSequenceNumber'>;

const EMPTY_THREAD = {
  messages: [],
  fromSequenceNumber: 1,
  toSequenceNumber: 0,
  lastSequenceNumber: 0,
  readSequenceNumber: 0,
  peerReadSequenceNumber: 0,
  deletedSequenceNumbers: [],
};

function findConversationState(database: Database, side: ChatSide): Promise<ConversationState | undefined> {
  return database
    .selectFrom('conversations')
    .select(['id', 'lastSequenceNumber'])
    .select((eb) => {
      const sequenceNumbers = eb
        .selectFrom('messages')
        .select('sequenceNumber')
        .whereRef('conversationId', '=', 'conversations.id');
      const lastRead = sequenceNumbers.where('readAt', 'is not', null).orderBy('sequenceNumber', 'desc').limit(1);
      return [
        eb.fn.coalesce(lastRead.where(isParty('recipientId', side.ownerId)), eb.lit(0)).as('readSequenceNumber'),
        eb.fn.coalesce(lastRead.where(isParty('recipientId', side.peerId)), eb.lit(0)).as('peerReadSequenceNumber'),
        sql<number[]>`array${sequenceNumbers.where('deletedAt', 'is not', null)}`.as('deletedSequenceNumbers'),
      ];
    })
    .where(isConversationOf(side))
    .executeTakeFirst();
}

async function getRange(
  database: Database,
  { id, lastSequenceNumber }: ConversationState,
  { after, before = Infinity }: ThreadQuery,
): Promise<Range> {
  if (after !== undefined) {
    const startSequenceNumber = Math.min(after, lastSequenceNumber);
    return {
      fromSequenceNumber: startSequenceNumber + 1,
      toSequenceNumber: Math.min(startSequenceNumber + CATCH_UP_PAGE_SIZE, lastSequenceNumber),
    };
  }

  const toSequenceNumber = Math.min(before - 1, lastSequenceNumber);
  const firstMessage = await database
    .selectFrom('messages')
    .select('sequenceNumber')
    .where('conversationId', '=', id)
    .where('sequenceNumber', '<=', toSequenceNumber)
    .where('deletedAt', 'is', null)
    .orderBy('sequenceNumber', 'desc')
    .offset(PAGE_SIZE - 1)
    .limit(1)
    .executeTakeFirst();
  return { fromSequenceNumber: firstMessage?.sequenceNumber ?? 1, toSequenceNumber };
}

/** A thread that has no message yet is empty, not missing: its conversation is created by the first message. */
export async function getThreadPage(
  database: Database,
  actor: Actor,
  side: ChatSide,
  query: ThreadQuery,
): Promise<ThreadPage> {
  const peer = await getPeer(database, side);
  const conversation = await findConversationState(database, side);
  const restriction = await findMessagingRestriction(database, actor, side, { isNewChat: !conversation });
  if (!conversation) {
    return { ...EMPTY_THREAD, peer, restriction };
  }

  const range = await getRange(database, conversation, query);
  const rows = await getMessageRows(database, (eb) =>
    eb.and([
      eb('conversationId', '=', conversation.id),
      eb.between('sequenceNumber', range.fromSequenceNumber, range.toSequenceNumber),
      eb('messages.deletedAt', 'is', null),
    ]),
  );
  return { ...conversation, ...range, peer, restriction, messages: rows.map((row) => toMessage(row, side.ownerId)) };
}
