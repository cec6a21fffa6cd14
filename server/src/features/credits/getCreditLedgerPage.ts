import type { Page } from '@gym/contract/common';
import type { CreditLedgerEntry } from '@gym/contract/memberships';
import type { Database } from '../../database/database.ts';
import { createPage, isAfterCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { toGymTime } from '../../gymTime.ts';
import { getGymSettings } from '../gym/gymQueries.ts';

export async function getCreditLedgerPage(
  database: Database,
  userId: string,
  cursor?: string,
): Promise<Page<CreditLedgerEntry>> {
  const query = database
    .selectFrom('creditLedgerEntries')
    .select(['id', 'creditChange', 'reason', 'description', 'createdAt'])
    .where('userId', '=', userId)
    .where(isAfterCursor('creditLedgerEntries', cursor))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT);

  const [{ timeZone }, entries] = await Promise.all([getGymSettings(database), query.execute()]);
  return createPage(entries.map((entry) => ({ ...entry, createdAt: toGymTime(entry.createdAt, timeZone) })));
}
