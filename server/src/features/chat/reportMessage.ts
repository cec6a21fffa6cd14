import type { ReportReason } from '@gym/contract/moderation';
import { hasRole } from '@gym/contract/roles';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { reportContent } from '../moderation/reportContent.ts';
import { getMessageRow } from './messageQueries.ts';

/** Only its recipient reports a message. Moderation gets a copy of that message and nothing else of the chat. */
export async function reportMessage(
  dependencies: Dependencies,
  actor: Actor,
  messageId: string,
  reason: ReportReason,
): Promise<void> {
  const { recipientId, senderId, text, imageId, deletedAt } = await getMessageRow(dependencies.database, messageId);
  const isRecipient = recipientId === null ? hasRole(actor.role, 'staff') : recipientId === actor.id;
  if (!isRecipient || deletedAt) {
    throw new NotFoundError('message', messageId);
  }

  await reportContent(dependencies, {
    reporterId: actor.id,
    reason,
    content: { targetKind: 'message', targetId: messageId, authorId: senderId, text, messageImageId: imageId },
  });
}
