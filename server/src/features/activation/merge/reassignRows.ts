import { sql } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import type { AccountPair } from './accountPair.ts';

/** Unique keys that contain a user id. Where both accounts have the same row, the target's is kept. */
const UNIQUE_KEYS = [
  { table: 'follows', userColumn: 'follower_id', otherColumns: ['followee_id'] },
  { table: 'follows', userColumn: 'followee_id', otherColumns: ['follower_id'] },
  { table: 'blocks', userColumn: 'blocker_id', otherColumns: ['blocked_id'] },
  { table: 'blocks', userColumn: 'blocked_id', otherColumns: ['blocker_id'] },
  { table: 'likes', userColumn: 'user_id', otherColumns: ['post_id'] },
  { table: 'acknowledged_milestones', userColumn: 'user_id', otherColumns: ['kind'] },
  { table: 'moderation_cases', userColumn: 'target_id', otherColumns: ['target_kind'] },
  { table: 'content_reports', userColumn: 'reporter_id', otherColumns: ['case_id'] },
  { table: 'notifications', userColumn: 'user_id', otherColumns: ['deduplication_key'] },
  { table: 'notification_preferences', userColumn: 'user_id', otherColumns: [] },
  { table: 'appointment_slots', userColumn: 'provider_id', otherColumns: ['kind', 'starts_at'] },
  { table: 'activation_invitations', userColumn: 'user_id', otherColumns: [] },
];

async function deleteDuplicateRows(transaction: Transaction, { sourceId, targetId }: AccountPair): Promise<void> {
  const userIds = [sourceId, targetId];
  await transaction
    .deleteFrom('follows')
    .where('followerId', 'in', userIds)
    .where('followeeId', 'in', userIds)
    .execute();
  await transaction.deleteFrom('blocks').where('blockerId', 'in', userIds).where('blockedId', 'in', userIds).execute();

  for (const { table, userColumn, otherColumns } of UNIQUE_KEYS) {
    const conditions = [
      sql`${sql.id('source', userColumn)} = ${sourceId}`,
      sql`${sql.id('target', userColumn)} = ${targetId}`,
      ...otherColumns.map((column) => sql`${sql.id('source', column)} = ${sql.id('target', column)}`),
    ];
    await sql`delete from ${sql.table(table)} source using ${sql.table(table)} target where ${sql.join(conditions, sql` and `)}`.execute(
      transaction,
    );
  }
}

/** Read from PostgreSQL's catalog, so that a table added later cannot be forgotten. */
async function getUserReferences(transaction: Transaction): Promise<{ tableName: string; columnName: string }[]> {
  const { rows } = await sql<{ tableName: string; columnName: string }>`
    select conrelid::regclass::text as table_name, attname::text as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'users'::regclass
    order by table_name, column_name`.execute(transaction);
  return rows;
}

/** Points every row that refers to the source at the target. */
export async function reassignRows(transaction: Transaction, pair: AccountPair): Promise<void> {
  const { sourceId, targetId } = pair;
  await deleteDuplicateRows(transaction, pair);
  for (const { tableName, columnName } of await getUserReferences(transaction)) {
    const column = sql.id(columnName);
    await sql`update ${sql.table(tableName)} set ${column} = ${targetId} where ${column} = ${sourceId}`.execute(
      transaction,
    );
  }
  // A reported profile's id has no foreign key.
  await transaction.updateTable('moderationCases').set({ targetId }).where('targetId', '=', sourceId).execute();
}
