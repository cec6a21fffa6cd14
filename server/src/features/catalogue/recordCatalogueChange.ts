import type { Transaction } from '../../database/database.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';

/** Audits the change and refreshes every open shop. */
export async function recordCatalogueChange(
  transaction: Transaction,
  entry: { actorId: string; summary: string; createdAt: Date },
): Promise<void> {
  await recordAuditEntry(transaction, { ...entry, subjectUserId: null, category: 'settings' });
  await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['plans'], audience: 'everyone' });
}
