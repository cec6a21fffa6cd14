import type { Database } from '../../database/database.ts';
import { isConversationOf, type ChatSide } from './chatSide.ts';
import { publishConversationChange } from './publishConversationChange.ts';

/** For a message to reception that needs no reply. */
export function markConversationAnswered(database: Database, side: ChatSide): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('conversations')
      .set({ isAwaitingReply: false })
      .where(isConversationOf(side))
      .execute();
    await publishConversationChange(transaction, side);
  });
}
