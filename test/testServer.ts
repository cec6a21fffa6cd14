import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakePaymentGateway } from '@gym/dev/fakePayments.ts';
import { connectFakePayments } from '@gym/dev/server/connectFakePayments.ts';
import { createFakeDependencies } from '@gym/dev/server/createFakeDependencies.ts';
import { buildServer } from '@gym/server/buildServer';
import { createLogger } from '@gym/server/logger';
import { sql } from 'kysely';
import { createFakeErrorReporter } from './fakeErrorReporter.ts';
import { createFakeMailer } from './fakeMailer.ts';
import { createFakeNotifier } from './fakeNotifier.ts';
import { createTestDatabase } from './testDatabases.ts';

/** A Monday, 10:00 in Europe/Madrid. */
const START_TIME = '2027-01-11T10:00:00+01:00';
const LOG_LEVEL = process.env.TEST_LOG_LEVEL ?? 'silent';
const KEPT_TABLES = ['kysely_migration', 'kysely_migration_lock', 'terms_versions'];

let currentTime = new Date(START_TIME);

/** Stands still until a test sets it. */
export const clock = {
  now: () => new Date(currentTime),
  setTime(time) {
    currentTime = new Date(time);
  },
};

// One database per test file; one server, with fresh fakes and no rows, per test.
export let database;
export let dependencies;
export let server;
export let serverUrl;
export let mediaDirectory;
let baseDependencies;
let testDatabase;
let capturedLogLines = null;

function writeLogLine(line) {
  if (capturedLogLines) {
    capturedLogLines.push(line);
  } else {
    process.stdout.write(line);
  }
}

/** Returns an array that receives every log line, at every level, until the test ends. */
export function captureLog() {
  capturedLogLines = [];
  dependencies.logger.level = 'trace';
  return capturedLogLines;
}

export async function openTestDatabase() {
  testDatabase = await createTestDatabase();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'gym-test-media-'));
  const logger = createLogger(LOG_LEVEL, { write: writeLogLine });
  baseDependencies = await createFakeDependencies({ databaseUrl: testDatabase.url, logger, clock, mediaDirectory });
  database = baseDependencies.database;
}

export async function closeTestDatabase() {
  await baseDependencies.jobQueue.stop({ graceful: false });
  await database.destroy();
  await testDatabase.drop();
  await rm(mediaDirectory, { recursive: true, force: true });
}

async function deleteAllRows() {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(database);
  const tableNames = rows.map((row) => row.tablename).filter((name) => !KEPT_TABLES.includes(name));
  // Foreign keys are checked at the end of the statement, so one statement needs no table order.
  const deletions = tableNames.map((name) => `deleted_${name} as (delete from ${name})`);
  await sql
    .raw(
      `with ${deletions.join(', ')} delete from pgboss.job;
       delete from terms_versions where version > 1;
       insert into gym_settings default values`,
    )
    .execute(database);
}

export async function startTestServer() {
  clock.setTime(START_TIME);
  await deleteAllRows();
  const openingHours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opensAt: '06:00', closesAt: '23:00' }));
  await database
    .updateTable('gymSettings')
    .set({ name: 'Test Gym', latitude: 40.4168, longitude: -3.7038, openingHours: JSON.stringify(openingHours) })
    .execute();

  dependencies = {
    ...baseDependencies,
    paymentGateway: createFakePaymentGateway(),
    notifier: createFakeNotifier(),
    mailer: createFakeMailer(),
    errorReporter: createFakeErrorReporter(),
  };
  server = await buildServer(dependencies);
  connectFakePayments(server, dependencies.paymentGateway);
  serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return serverUrl;
}

export async function stopTestServer() {
  const closing = server.close();
  server.server.closeAllConnections();
  await closing;
  dependencies.logger.level = LOG_LEVEL;
  capturedLogLines = null;
}
