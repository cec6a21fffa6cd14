import { hash, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createEmptyDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  withMaintenanceClient,
} from '@gym/dev/server/localDatabases.ts';
import { createDatabase } from '@gym/server/database/database';
import { migrateDatabase } from '@gym/server/database/migrateDatabase';
import { startJobQueue } from '@gym/server/jobs/jobQueue';
import { createLogger } from '@gym/server/logger';

const SERVER_URL = process.env.DATABASE_URL;
const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../server/src/database/migrations');
const TEMPLATE_PREFIX = 'gym_test_template_';

export async function getTemplateName() {
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const migrations = await Promise.all(fileNames.map((fileName) => readFile(path.join(MIGRATION_DIRECTORY, fileName))));
  return TEMPLATE_PREFIX + hash('sha1', migrations.join('')).slice(0, 12);
}

async function createTemplate(client, templateName) {
  const { rows } = await client.query('select datname from pg_database where starts_with(datname, $1)', [
    TEMPLATE_PREFIX,
  ]);
  for (const { datname } of rows) {
    await dropDatabase(client, datname);
  }

  // Renamed when complete, so that an interrupted run leaves no partial template in use.
  const partialName = `${TEMPLATE_PREFIX}partial`;
  await createEmptyDatabase(client, partialName);
  const logger = createLogger('silent');
  const database = createDatabase(getDatabaseUrl(SERVER_URL, partialName), logger);
  await migrateDatabase(database).finally(() => database.destroy());
  const jobQueue = await startJobQueue(getDatabaseUrl(SERVER_URL, partialName), logger);
  await jobQueue.stop();
  await client.query(`alter database ${partialName} rename to ${templateName}`);
}

/** Clones `sourceName`, by default a migrated and empty database. */
export async function createTestDatabase(sourceName = undefined) {
  const name = `gym_test_${randomUUID().replaceAll('-', '')}`;
  const templateName = sourceName ?? (await getTemplateName());

  await withMaintenanceClient(SERVER_URL, async (client) => {
    if (!(await hasDatabase(client, templateName))) {
      await createTemplate(client, templateName);
    }
    await client.query(`create database ${name} template ${templateName}`);
    await client.query(`alter database ${name} set synchronous_commit = off`);
  });

  return {
    name,
    url: getDatabaseUrl(SERVER_URL, name),
    drop: () => withMaintenanceClient(SERVER_URL, (client) => dropDatabase(client, name)),
  };
}
