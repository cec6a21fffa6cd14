import { RECEPTION_ID, type Conversation, type ConversationPage, type InboxFilter } from '@gym/contract/chat';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { toGymTime } from '../../gymTime.ts';
import { isConversationOf, isUnreadBy } from './chatSide.ts';

const EMPTY_RECEPTION_CONVERSATION: Conversation = { id: RECEPTION_ID, peer: null, lastMessage: null, unreadCount: 0 };

/** One page of the conversations of `ownerId` that match `filter`, latest first. `cursor` is the id of a peer. */
async function getConversations(
  database: Database,
  ownerId: string | null,
  filter: RawBuilder<boolean>,
  cursor?: string,
): Promise<Conversation[]> {
  const peerId = sql<string | null>`case when first_user_id = ${ownerId} then second_user_id else first_user_id end`;
  let pageQuery = database
    .selectFrom('conversations')
    .selectAll()
    .where(filter)
    .orderBy('activityNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    const cursorQuery = database
      .selectFrom('conversations')
      .select('activityNumber')
      .where(isConversationOf({ ownerId, peerId: cursor }));
    pageQuery = pageQuery.where('activityNumber', '<', cursorQuery);
  }

  const rows = await database
    .selectFrom(pageQuery.as('conversations'))
    .crossJoin('gymSettings')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('messages')
          .select(['recipientId', 'text', 'sentAt'])
          .whereRef('conversationId', '=', 'conversations.id')
          .where('deletedAt', 'is', null)
          .orderBy('sequenceNumber', 'desc')
          .limit(1)
          .as('lastMessage'),
      (join) => join.onTrue(),
    )
    .select(['lastMessage.recipientId', 'text', 'sentAt', 'timeZone'])
    .select((eb) => [
      jsonObjectFrom(
        eb.selectFrom('users').select(['id', 'firstName', 'lastName', 'avatarImageId']).where('id', '=', peerId),
      ).as('peer'),
      eb
        .selectFrom('messages')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('conversationId', '=', 'conversations.id')
        .where(isUnreadBy(ownerId))
        .as('unreadCount'),
    ])
    .orderBy('activityNumber', 'desc')
    .execute();

  return rows.map(({ peer, text, sentAt, recipientId, timeZone, unreadCount }) => ({
    id: peer?.id ?? RECEPTION_ID,
    peer,
    lastMessage: sentAt && {
      isOutgoing: recipientId !== ownerId,
      text: text ?? '',
      sentAt: toGymTime(sentAt, timeZone),
    },
    unreadCount: unreadCount ?? 0,
  }));
}

async function countUnreadMessages(database: Database, ownerId: string | null): Promise<number> {
  const { count } = await database
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(isUnreadBy(ownerId))
    .executeTakeFirstOrThrow();
  return count;
}

/** The user's direct chats. The first page starts with reception, whether or not they have written to it. */
export async function getChatsPage(database: Database, userId: string, cursor?: string): Promise<ConversationPage> {
  const isDirectChat = sql<boolean>`(second_user_id = ${userId} or first_user_id = ${userId} and second_user_id is not null)`;
  const page = createPage(await getConversations(database, userId, isDirectChat, cursor));
  if (!cursor) {
    const [reception] = await getConversations(database, userId, isConversationOf({ ownerId: userId, peerId: null }));
    page.items.unshift(reception ?? EMPTY_RECEPTION_CONVERSATION);
  }
  return { ...page, unreadCount: await countUnreadMessages(database, userId) };
}

export async function getInboxPage(
  database: Database,
  filter: InboxFilter,
  cursor?: string,
): Promise<ConversationPage> {
  const isListed = filter === 'unanswered' ? sql<boolean>`is_awaiting_reply` : sql<boolean>`second_user_id is null`;
  const page = createPage(await getConversations(database, null, isListed, cursor));
  return { ...page, unreadCount: await countUnreadMessages(database, null) };
}
