import type { ImportOptions } from '@gym/contract/imports';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { Clock } from '../../ports/Clock.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { insertMembers } from './insertMembers.ts';
import { assertDateOrdersChosen, assertNamesMapped, prepareImport, type PreparedImport } from './prepareImport.ts';
import type { Table } from './readTable.ts';

const BATCH_SIZE = 500;

interface ImportRequest {
  /** Null for the command line. */
  actorId: string | null;
  table: Table;
  options: ImportOptions;
  onProgress: (createdCount: number, totalCount: number) => Promise<unknown> | void;
}

/** Creates the members that do not exist yet, and changes nothing about those that do. Rows with errors create nothing. */
export async function importMembers(
  transaction: Transaction,
  clock: Clock,
  { actorId, table, options, onProgress }: ImportRequest,
): Promise<PreparedImport> {
  // Two imports at once would both find a member missing.
  await sql`select pg_advisory_xact_lock(hashtext('member import'))`.execute(transaction);
  const gym = await getGymContext(transaction, clock);
  const prepared = await prepareImport(transaction, table, options, gym.today);
  assertNamesMapped(table, prepared.mapping);
  assertDateOrdersChosen(prepared.dateQuestions, options);

  // Numbers are generated last, so that none collides with one from the file. Until then the id is a placeholder.
  const { newMembers, renumberedUserIds } = prepared;
  await lockUsers(transaction, renumberedUserIds);
  await transaction
    .updateTable('users')
    .set({ memberNumber: sql`id::text` })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(renumberedUserIds))))
    .execute();
  for (let index = 0; index < newMembers.length; index += BATCH_SIZE) {
    await onProgress(index, newMembers.length);
    await insertMembers(transaction, newMembers.slice(index, index + BATCH_SIZE), gym);
  }
  await transaction
    .updateTable('users')
    .set({ memberNumber: sql`default` })
    .where('memberNumber', '=', sql<string>`id::text`)
    .execute();

  if (newMembers.length > 0) {
    await recordAuditEntry(transaction, {
      actorId,
      subjectUserId: null,
      category: 'membership',
      summary: `Imported members: ${newMembers.length} added, ${prepared.existingCount} already present, ${renumberedUserIds.length} renumbered`,
      createdAt: gym.now,
    });
    await publishUserDataChange(transaction, renumberedUserIds, ['me']);
    await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['members'], audience: 'staff' });
  }
  return prepared;
}
