import type { AuditCategory } from '@gym/contract/audit';
import type { Transaction } from '../../database/database.ts';

interface AuditEntry {
  /** Null for the command line and the payment gateway. */
  actorId: string | null;
  subjectUserId: string | null;
  category: AuditCategory;
  /** Shown to the owner. It names no person: the log shows names from the ids, so that deletion erases them. */
  summary: string;
  createdAt: Date;
}

export async function recordAuditEntry(transaction: Transaction, entry: AuditEntry): Promise<void> {
  await transaction.insertInto('auditEntries').values(entry).execute();
}
