import type { Message, SendMessageRequest } from '@gym/contract/chat';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';
import { attachImages } from '../media/attachImages.ts';
import { lockActor } from '../users/lockUsers.ts';
import { getConversationKey, type ChatSide } from './chatSide.ts';
import { notifyRecipient } from './messageNotifications.ts';
import { findMessageRow, getMessageRow, toMessage } from './messageQueries.ts';
import { findMessagingRestriction, getPeer } from './messagingRules.ts';

/** Creates the conversation or locks it. The lock makes sequence numbers commit in order. */
function lockConversation(
  transaction: Transaction,
  side: ChatSide,
): Promise<{ id: string; lastSequenceNumber: number }> {
  return transaction
    .insertInto('conversations')
    .values(getConversationKey(side))
    .onConflict((conflict) =>
      conflict
        .columns(['firstUserId', 'secondUserId'])
        .doUpdateSet((eb) => ({ lastSequenceNumber: eb.ref('conversations.lastSequenceNumber') })),
    )
    .returning(['id', 'lastSequenceNumber'])
    .executeTakeFirstOrThrow();
}

function attachMessageImage(
  transaction: Transaction,
  uploaderId: string,
  { ownerId, peerId }: ChatSide,
  imageId: string,
): Promise<void> {
  const purpose = ownerId === null || peerId === null ? 'receptionMessage' : 'directMessage';
  return attachImages(transaction, [imageId], { uploaderId, purpose, recipientId: peerId ?? uploaderId });
}

/** Sending the same `id` again returns the stored message. */
export function sendMessage(
  dependencies: Dependencies,
  actor: Actor,
  side: ChatSide,
  request: SendMessageRequest,
): Promise<Message> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockActor(transaction, actor.id, side.peerId === null ? [] : [side.peerId]);
    await getPeer(transaction, side);
    const conversation = await lockConversation(transaction, side);

    const storedMessage = await findMessageRow(transaction, request.id);
    if (storedMessage) {
      if (storedMessage.senderId !== actor.id || storedMessage.conversationId !== conversation.id) {
        throw new ConflictError('id_conflict', `id ${request.id} belongs to another message`);
      }
      return toMessage(storedMessage, side.ownerId);
    }

    const isNewChat = conversation.lastSequenceNumber === 0;
    const restriction = await findMessagingRestriction(transaction, actor, side, { isNewChat });
    if (restriction) {
      throw new ForbiddenError(restriction, `user ${actor.id} cannot message user ${side.peerId}: ${restriction}`);
    }
    if (request.imageId) {
      await attachMessageImage(transaction, actor.id, side, request.imageId);
    }

    const sequenceNumber = conversation.lastSequenceNumber + 1;
    await transaction
      .insertInto('messages')
      .values({
        ...request,
        conversationId: conversation.id,
        sequenceNumber,
        senderId: actor.id,
        recipientId: side.peerId,
        sentAt: dependencies.clock.now(),
      })
      .execute();
    await transaction
      .updateTable('conversations')
      .set({ lastSequenceNumber: sequenceNumber, activityNumber: sql`default`, isAwaitingReply: side.peerId === null })
      .where('id', '=', conversation.id)
      .execute();

    await publishLiveEvent(transaction, { type: 'messageSent', messageId: request.id });
    if (side.ownerId === null || side.peerId === null) {
      await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['desk'], audience: 'staff' });
    }
    await notifyRecipient(dependencies, transaction, side, { senderId: actor.id, text: request.text });
    return toMessage(await getMessageRow(transaction, request.id), side.ownerId);
  });
}
