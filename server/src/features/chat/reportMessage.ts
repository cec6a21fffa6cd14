import type { ReportReason } from '@gym/contract/moderation';
import { hasRole } from '@gym/contract/roles';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import type { ModeratedContent } from '../moderation/moderationCases.ts';
import { reportContent } from '../moderation/reportContent.ts';
import { getMessageRow } from './messageQueries.ts';

async function getReportableMessage(database: Database, actor: Actor, messageId: string): Promise<ModeratedContent> {
  const { recipientId, senderId, text, imageId, deletedAt } = await getMessageRow(database, messageId);
  const isRecipient = recipientId === null ? hasRole(actor.role, 'staff') : recipientId === actor.id;
  if (!isRecipient || deletedAt) {
    throw new NotFoundError('message', messageId);
  }
  return { targetKind: 'message', targetId: messageId, authorId: senderId, text, messageImageId: imageId };
}

/** Only its recipient reports a message. Moderation gets a copy of that message and nothing else of the chat. */
export function reportMessage(
  dependencies: Dependencies,
  actor: Actor,
  messageId: string,
  reason: ReportReason,
): Promise<void> {
  return reportContent(dependencies, {
    reporterId: actor.id,
    reason,
    getContent: (database) => getReportableMessage(database, actor, messageId),
  });
}
