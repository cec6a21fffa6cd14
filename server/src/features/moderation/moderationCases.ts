import { isHideableKind, type ReportTargetKind } from '@gym/contract/moderation';
import type { Transaction } from '../../database/database.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';

export interface ModerationTarget {
  targetKind: ReportTargetKind;
  targetId: string;
}

/** The snapshot that staff review. */
export interface ModeratedContent extends ModerationTarget {
  authorId: string;
  text: string;
  messageImageId?: string | null;
}

/** Hides a post or comment, or shows it again for a null `hiddenAt`. Messages and profiles are never hidden. */
export async function setTargetHiddenAt(
  transaction: Transaction,
  { targetKind, targetId }: ModerationTarget,
  hiddenAt: Date | null,
): Promise<void> {
  if (isHideableKind(targetKind)) {
    const tableName = targetKind === 'post' ? 'posts' : 'comments';
    await transaction.updateTable(tableName).set({ hiddenAt }).where('id', '=', targetId).execute();
  }
}

export function publishModerationChange(transaction: Transaction): Promise<void> {
  return publishLiveEvent(transaction, { type: 'dataChanged', topics: ['moderation', 'desk'], audience: 'staff' });
}

/** Call it before updating the target's row: a case is always locked before its target. */
export async function deleteModerationCase(
  transaction: Transaction,
  { targetKind, targetId }: ModerationTarget,
): Promise<void> {
  const { numDeletedRows } = await transaction
    .deleteFrom('moderationCases')
    .where('targetId', '=', targetId)
    .where('targetKind', '=', targetKind)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    await publishModerationChange(transaction);
  }
}
