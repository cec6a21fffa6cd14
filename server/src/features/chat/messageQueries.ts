import type { Message } from '@gym/contract/chat';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/schema.ts';
import { toGymTime } from '../../gymTime.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ChatSide } from './chatSide.ts';

interface MessageRow {
  id: string;
  conversationId: string;
  sequenceNumber: number;
  senderId: string;
  senderFirstName: string;
  recipientId: string | null;
  isFromReception: boolean;
  text: string;
  imageId: string | null;
  sentAt: Date;
  deletedAt: Date | null;
  timeZone: string;
}

/** The messages that match `filter`, oldest first. */
export function getMessageRows(
  database: Database,
  filter: (eb: ExpressionBuilder<DB, 'messages'>) => Expression<SqlBool>,
): Promise<MessageRow[]> {
  return database
    .selectFrom('messages')
    .where(filter)
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .crossJoin('gymSettings')
    .select(['messages.id', 'conversationId', 'sequenceNumber', 'senderId', 'recipientId', 'text', 'imageId', 'sentAt'])
    .select(['messages.deletedAt', 'users.firstName as senderFirstName', 'timeZone'])
    .select(sql<boolean>`second_user_id is null and recipient_id is not null`.as('isFromReception'))
    .orderBy('sequenceNumber')
    .execute();
}

export async function findMessageRow(database: Database, messageId: string): Promise<MessageRow | undefined> {
  const [row] = await getMessageRows(database, (eb) => eb('messages.id', '=', messageId));
  return row;
}

export async function getMessageRow(database: Database, messageId: string): Promise<MessageRow> {
  const row = await findMessageRow(database, messageId);
  if (!row) {
    throw new NotFoundError('message', messageId);
  }
  return row;
}

/** The message as the side of `ownerId` reads it. */
export function toMessage(row: MessageRow, ownerId: string | null): Message {
  return {
    id: row.id,
    sequenceNumber: row.sequenceNumber,
    isOutgoing: row.recipientId !== ownerId,
    senderId: row.senderId,
    staffName: row.isFromReception ? row.senderFirstName : null,
    text: row.text,
    imageId: row.imageId,
    sentAt: toGymTime(row.sentAt, row.timeZone),
  };
}

export function getSenderSide(row: MessageRow): ChatSide {
  return { ownerId: row.isFromReception ? null : row.senderId, peerId: row.recipientId };
}
