import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';

/** For account deletion: erases what the user sent, and their whole conversation with reception. */
export async function eraseUserMessages(transaction: Transaction, userId: string): Promise<void> {
  // A conversation is locked before its messages, which its other party may be marking as read.
  await transaction
    .selectFrom('conversations')
    .select('id')
    .where('id', 'in', transaction.selectFrom('messages').select('conversationId').where('senderId', '=', userId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await transaction
    .deleteFrom('conversations')
    .where('firstUserId', '=', userId)
    .where('secondUserId', 'is', null)
    .execute();
  const erasedMessages = await transaction
    .updateTable('messages')
    .set({ text: '', imageId: null, deletedAt: sql`coalesce(deleted_at, sent_at)` })
    .where('senderId', '=', userId)
    .returning('recipientId')
    .execute();

  const recipientIds = new Set(erasedMessages.map((message) => message.recipientId).filter((id) => id !== null));
  await publishUserDataChange(transaction, [...recipientIds], ['conversations']);
  await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['conversations', 'desk'], audience: 'staff' });
}
