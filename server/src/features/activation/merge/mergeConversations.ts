import type { Transaction } from '../../../database/database.ts';
import { getConversationKey, isConversationOf } from '../../chat/chatSide.ts';
import { publishConversationChange } from '../../chat/publishConversationChange.ts';
import type { AccountPair } from './accountPair.ts';

interface Conversation {
  id: string;
  lastSequenceNumber: number;
  activityNumber: number;
  isAwaitingReply: boolean;
}

async function appendMessages(transaction: Transaction, source: Conversation, target: Conversation): Promise<void> {
  await transaction
    .updateTable('messages')
    .set((eb) => ({ conversationId: target.id, sequenceNumber: eb('sequenceNumber', '+', target.lastSequenceNumber) }))
    .where('conversationId', '=', source.id)
    .execute();
  await transaction
    .updateTable('conversations')
    .set({
      lastSequenceNumber: target.lastSequenceNumber + source.lastSequenceNumber,
      activityNumber: Math.max(target.activityNumber, source.activityNumber),
      isAwaitingReply: target.isAwaitingReply || source.isAwaitingReply,
    })
    .where('id', '=', target.id)
    .execute();
}

/** Leaves one conversation with each peer and with reception, and none between the two accounts. */
export async function mergeConversations(transaction: Transaction, { sourceId, targetId }: AccountPair): Promise<void> {
  const conversationQuery = transaction.selectFrom('conversations').selectAll().forUpdate();
  await transaction
    .deleteFrom('conversations')
    .where(isConversationOf({ ownerId: sourceId, peerId: targetId }))
    .execute();

  for (const source of await conversationQuery
    .where((eb) => eb('firstUserId', '=', sourceId).or('secondUserId', '=', sourceId))
    .execute()) {
    const side = {
      ownerId: targetId,
      peerId: source.firstUserId === sourceId ? source.secondUserId : source.firstUserId,
    };
    const target = await conversationQuery.where(isConversationOf(side)).executeTakeFirst();
    if (target) {
      await appendMessages(transaction, source, target);
      await transaction.deleteFrom('conversations').where('id', '=', source.id).execute();
    } else {
      await transaction
        .updateTable('conversations')
        .set(getConversationKey(side))
        .where('id', '=', source.id)
        .execute();
    }
    await publishConversationChange(transaction, side);
  }
}
