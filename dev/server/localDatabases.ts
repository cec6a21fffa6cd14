import { checkDatabaseConnection } from '@gym/server/database/checkDatabaseConnection';
import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres@localhost:5432/postgres';

/** The URL of `databaseName` on the server of `serverUrl`. The database that `serverUrl` names is never used. */
export function getDatabaseUrl(serverUrl: string | undefined, databaseName: string): string {
  const url = new URL(serverUrl ?? DEFAULT_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `runStatements` on the server's maintenance database, one caller at a time across processes. */
export async function withMaintenanceClient<Result>(
  serverUrl: string | undefined,
  runStatements: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const connectionString = getDatabaseUrl(serverUrl, 'postgres');
  await checkDatabaseConnection(connectionString);
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('gym local databases'))");
    return await runStatements(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
  return rowCount === 1;
}

export async function createEmptyDatabase(client: pg.Client, databaseName: string): Promise<void> {
  await client.query(`create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`);
}

export async function dropDatabase(client: pg.Client, databaseName: string): Promise<void> {
  await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
