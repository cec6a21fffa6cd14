import { randomUUID } from 'node:crypto';
import { withMaintenanceClient } from '@gym/dev/server/localDatabases.ts';
import { sql } from 'kysely';
import pg from 'pg';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendRequest } from '../../factories/api.ts';
import { bookSession, createSession, getBooking } from '../../factories/bookings.ts';
import { createNotification } from '../../factories/push.ts';
import { createMember, getCreditBalance } from '../../factories/users.ts';
import { database, dependencies } from '../../testServer.ts';
import { captureLogEntries } from './support/captureLogEntries.ts';
import { startWorkers, waitForJobState } from './support/jobWorkers.ts';
import { blockTableWrites, getBlockedProcessIds, POLL_OPTIONS, waitUntilBlocked } from './support/locks.ts';

const TERMINATION_TIMEOUT_MS = 30_000;

async function getHealthStatus() {
  return (await sendRequest(null, 'GET', '/health')).status;
}

/** Ends every connection to the test's database, and refuses new ones while `runDuringOutage` runs. */
async function simulateOutage(runDuringOutage) {
  const databaseName = new URL(dependencies.databaseUrl).pathname.slice(1);
  const alterDatabase = `alter database ${pg.escapeIdentifier(databaseName)}`;
  await withMaintenanceClient(dependencies.databaseUrl, async (client) => {
    await client.query(`${alterDatabase} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid, $1) from pg_stat_activity where datname = $2 and usename = current_user',
      [TERMINATION_TIMEOUT_MS, databaseName],
    );
  });
  try {
    return await runDuringOutage();
  } finally {
    await withMaintenanceClient(dependencies.databaseUrl, (client) =>
      client.query(`${alterDatabase} allow_connections true`),
    );
  }
}

describe('a connection that is cut between the insert of a booking and its charge', () => {
  async function cutConnectionDuringBooking(member, session, id = randomUUID()) {
    const releaseLock = await blockTableWrites('credit_ledger_entries');
    const response = sendRequest(member, 'POST', '/bookings', { id, sessionId: session.id, isWaitlistAccepted: false });
    await waitUntilBlocked();
    const [processId] = await getBlockedProcessIds();
    await sql`select pg_terminate_backend(${processId}, ${TERMINATION_TIMEOUT_MS})`.execute(database);
    await releaseLock();
    return response;
  }

  test('fails the request and logs it', async () => {
    const getLogEntries = captureLogEntries();

    const response = await cutConnectionDuringBooking(await createMember({ creditCount: 2 }), await createSession());

    expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect(getLogEntries()).toContainEqual(expect.objectContaining({ msg: 'Request failed' }));
  });

  test('stores nothing', async () => {
    const member = await createMember({ creditCount: 2 });
    const session = await createSession();

    await cutConnectionDuringBooking(member, session);

    expect(await getBooking(member, session)).toBeNull();
    expect(await getCreditBalance(member)).toBe(2);
  });

  test('lets a retry book once, after more failures than the pool has connections', async () => {
    const member = await createMember({ creditCount: 2 });
    const session = await createSession();
    const id = randomUUID();
    for (let attemptIndex = 0; attemptIndex < 12; attemptIndex += 1) {
      await cutConnectionDuringBooking(member, session, id);
    }

    expect(await bookSession(member, session, { id })).toMatchObject({ status: 'booked' });
    expect(await getCreditBalance(member)).toBe(1);
  });
});

describe('a database outage', () => {
  let getLogEntries;

  beforeEach(() => {
    getLogEntries = captureLogEntries();
  });

  test('fails the health check and is logged', async () => {
    expect(await simulateOutage(getHealthStatus)).toBe(503);
    expect(getLogEntries()).toContainEqual(expect.objectContaining({ msg: 'Health check failed' }));
  });

  test('does not answer a signed-in member with 401, which would sign them out', async () => {
    const member = await createMember();

    const response = await simulateOutage(() => sendRequest(member, 'GET', '/me'));

    expect(response.status).toBe(500);
  });

  test('ends without a restart of the server', async () => {
    const member = await createMember({ creditCount: 1 });
    const session = await createSession();

    await simulateOutage(getHealthStatus);

    await expect.poll(getHealthStatus, POLL_OPTIONS).toBe(200);
    expect(await bookSession(member, session)).toMatchObject({ status: 'booked' });
  });

  test('ends without a restart of the job workers', async () => {
    const member = await createMember();
    await startWorkers();

    await simulateOutage(getHealthStatus);
    await createNotification(member);

    await waitForJobState('push-notifications', 'completed');
    expect(dependencies.notifier.messages).toHaveLength(1);
  });
});
