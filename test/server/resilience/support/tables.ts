import { sql } from 'kysely';
import { database } from '../../../testServer.ts';

export async function getRows(tableName) {
  return (await sql`select * from ${sql.table(tableName)} as record order by record::text`.execute(database)).rows;
}

/** The rows of every table and of the job queue, by table name. */
export async function getAllRows() {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public' order by 1`.execute(database);
  const tableNames = [...rows.map((row) => row.tablename), 'pgboss.job'];
  return Object.fromEntries(await Promise.all(tableNames.map(async (name) => [name, await getRows(name)])));
}
