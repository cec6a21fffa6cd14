import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { deleteImages } from '../media/deleteImages.ts';
import { lockActor } from '../users/lockUsers.ts';
import { getOppositeSide } from './chatSide.ts';
import { withdrawMessageNotification } from './messageNotifications.ts';
import { findMessageRow, getSenderSide } from './messageQueries.ts';
import { publishConversationChange } from './publishConversationChange.ts';

/** Reception owes no reply once the member has deleted what it had not answered. */
async function updateAwaitingReply(transaction: Transaction, conversationId: string): Promise<void> {
  const lastMessage = await transaction
    .selectFrom('messages')
    .select('recipientId')
    .where('conversationId', '=', conversationId)
    .where('deletedAt', 'is', null)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (lastMessage?.recipientId !== null) {
    await transaction
      .updateTable('conversations')
      .set({ isAwaitingReply: false })
      .where('id', '=', conversationId)
      .execute();
  }
}

/** Only its sender deletes a message, and it disappears for both sides. */
export function deleteMessage(dependencies: Dependencies, userId: string, messageId: string): Promise<void> {
  const { database, clock } = dependencies;
  return database.transaction().execute(async (transaction) => {
    await lockActor(transaction, userId);
    const message = await findMessageRow(transaction, messageId);
    if (message?.senderId !== userId) {
      throw new NotFoundError('message', messageId);
    }
    if (message.deletedAt) {
      return;
    }

    const { conversationId } = message;
    await transaction
      .selectFrom('conversations')
      .select('id')
      .where('id', '=', conversationId)
      .forNoKeyUpdate()
      .execute();
    await transaction
      .updateTable('messages')
      .set({ text: '', imageId: null, deletedAt: clock.now() })
      .where('id', '=', messageId)
      .execute();
    await deleteImages(dependencies, transaction, message.imageId ? [message.imageId] : []);
    await updateAwaitingReply(transaction, conversationId);

    const senderSide = getSenderSide(message);
    await withdrawMessageNotification(transaction, getOppositeSide(senderSide));
    await publishConversationChange(transaction, senderSide);
  });
}
