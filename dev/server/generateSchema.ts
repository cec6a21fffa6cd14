import path from 'node:path';
import { exitOnConfigurationError } from '@gym/server/configurationError';
import { createDatabase } from '@gym/server/database/database';
import { migrateDatabase } from '@gym/server/database/migrateDatabase';
import { createLogger } from '@gym/server/logger';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createEmptyDatabase, dropDatabase, getDatabaseUrl, withMaintenanceClient } from './localDatabases.ts';

const DATABASE_NAME = 'gym_dev_schema';
const OUTPUT_FILE = path.join(import.meta.dirname, '../../server/src/database/schema.ts');

/** Writes the Kysely types of a freshly migrated database. */
await withMaintenanceClient(process.env.DATABASE_URL, async (client) => {
  await dropDatabase(client, DATABASE_NAME);
  await createEmptyDatabase(client, DATABASE_NAME);
  const database = createDatabase(getDatabaseUrl(process.env.DATABASE_URL, DATABASE_NAME), createLogger('error'));
  try {
    await migrateDatabase(database);
    await generate({
      db: database.withoutPlugins(),
      dialect: new PostgresDialect({ dateParser: 'string' }),
      camelCase: true,
      outFile: OUTPUT_FILE,
      typeMapping: { int8: 'number' },
      customImports: { OpeningHours: '@gym/contract/gym' },
      overrides: { columns: { 'gym_settings.opening_hours': 'ColumnType<OpeningHours, string | undefined, string>' } },
    });
  } finally {
    await database.destroy();
    await dropDatabase(client, DATABASE_NAME);
  }
}).catch(exitOnConfigurationError);
