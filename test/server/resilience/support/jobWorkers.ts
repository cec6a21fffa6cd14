import { startJobQueue, startJobWorkers } from '@gym/server/jobs/jobQueue';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { database, dependencies } from '../../../testServer.ts';
import { POLL_OPTIONS } from './locks.ts';

/** Runs the production workers until the test ends. */
export async function startWorkers() {
  const jobQueue = await startJobQueue(dependencies.databaseUrl, dependencies.logger);
  onTestFinished(() => jobQueue.stop());
  await startJobWorkers({ ...dependencies, jobQueue });
}

export async function waitForJobState(jobName, state) {
  const stateQuery = sql`select state from pgboss.job where name = ${jobName}`;
  await expect
    .poll(async () => (await stateQuery.execute(database)).rows, { ...POLL_OPTIONS, interval: 100 })
    .toEqual([{ state }]);
}

/** The queue measures its backoff with PostgreSQL's clock, which a test cannot advance. */
export async function skipRetryDelay() {
  await sql`update pgboss.job set start_after = now() where state = 'retry'`.execute(database);
}
