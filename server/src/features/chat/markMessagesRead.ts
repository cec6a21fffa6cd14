import type { Dependencies } from '../../dependencies.ts';
import { isConversationOf, isUnreadBy, type ChatSide } from './chatSide.ts';
import { withdrawMessageNotification } from './messageNotifications.ts';
import { publishConversationChange } from './publishConversationChange.ts';

/** Marks the incoming messages up to `sequenceNumber` as read. In the inbox that applies to all staff. */
export function markMessagesRead(
  { database, clock }: Dependencies,
  side: ChatSide,
  sequenceNumber: number,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const conversation = await transaction
      .selectFrom('conversations')
      .select('id')
      .where(isConversationOf(side))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!conversation) {
      return;
    }

    const { numUpdatedRows } = await transaction
      .updateTable('messages')
      .set({ readAt: clock.now() })
      .where('conversationId', '=', conversation.id)
      .where('sequenceNumber', '<=', sequenceNumber)
      .where(isUnreadBy(side.ownerId))
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await withdrawMessageNotification(transaction, side);
      await publishConversationChange(transaction, side);
    }
  });
}
