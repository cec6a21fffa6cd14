import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction. Kysely takes a lock, so several processes can start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error, results } = await new Migrator({ db: database, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    const failedMigration = results?.find((result) => result.status === 'Error');
    throw new Error(`Migration ${failedMigration?.migrationName ?? 'setup'} failed`, { cause: error });
  }
}
