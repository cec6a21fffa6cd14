import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { database, dependencies } from '../../../testServer.ts';

export const POLL_OPTIONS = { timeout: 30_000, interval: 10 };

/** Stops every transaction at its first write to the table. Resolves to the function that releases the lock. */
export async function blockTableWrites(tableName) {
  const client = new pg.Client({ connectionString: dependencies.databaseUrl });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${pg.escapeIdentifier(tableName)} in share mode`);
  return () => client.query('commit');
}

/** The backends of the test's database that wait for a lock. */
export async function getBlockedProcessIds() {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and cardinality(pg_blocking_pids(pid)) > 0`.execute(database);
  return rows.map((row) => row.pid);
}

export async function waitUntilBlocked() {
  await expect.poll(getBlockedProcessIds, POLL_OPTIONS).toHaveLength(1);
}

function getOutcome(request) {
  return request.then(
    () => 'succeeded',
    (error) => error.code ?? Promise.reject(error),
  );
}

/**
 * Pauses the first request at its first write to `tableName`, runs the second until it waits for a lock or ends, and
 * lets both finish. Resolves to their outcomes: `succeeded`, or the code of the error.
 */
export async function interleaveRequests(tableName, sendFirstRequest, sendSecondRequest) {
  const releaseLock = await blockTableWrites(tableName);
  const firstOutcome = getOutcome(sendFirstRequest());
  await waitUntilBlocked();

  let isSecondFinished = false;
  const secondOutcome = getOutcome(sendSecondRequest()).finally(() => (isSecondFinished = true));
  await expect
    .poll(async () => isSecondFinished || (await getBlockedProcessIds()).length === 2, POLL_OPTIONS)
    .toBe(true);

  await releaseLock();
  return Promise.all([firstOutcome, secondOutcome]);
}
