import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { loadDemoGym } from '@gym/dev/server/demo/loadDemoGym.ts';
import { createDatabase } from '@gym/server/database/database';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../testDatabases.ts';
import { database, dependencies, mediaDirectory } from '../../testServer.ts';

const DOCUMENT_FILE = path.join(import.meta.dirname, '../../../docs/backup.md');

function runScript(script, variables) {
  return promisify(execFile)('sh', ['-ec', script], { env: { ...process.env, ...variables } });
}

async function hashTables(connection) {
  const { rows: tables } =
    await sql`select schemaname || '.' || tablename as name from pg_tables where schemaname = 'public' or tablename = 'job' order by 1`.execute(
      connection,
    );
  const hashes = {};
  for (const { name } of tables) {
    const { rows } =
      await sql`select md5(string_agg(t::text, ',' order by t::text)) as hash from ${sql.table(name)} t`.execute(
        connection,
      );
    hashes[name] = rows[0].hash;
  }
  return hashes;
}

async function hashFiles(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const hashes = {};
  for (const entry of entries.filter((candidate) => candidate.isFile())) {
    const file = path.join(entry.parentPath, entry.name);
    hashes[path.relative(directory, file)] = hash('sha1', await readFile(file));
  }
  return hashes;
}

test('the documented backup restores every row and image into a new database', async () => {
  const [backupScript, restoreScript] = Array.from(
    (await readFile(DOCUMENT_FILE, 'utf8')).matchAll(/```sh\n(.*?)```/gs),
    (match) => match[1],
  );
  const directory = await mkdtemp(path.join(tmpdir(), 'gym-backup-'));
  const target = await createTestDatabase('template0');
  const restoredDatabase = createDatabase(target.url, dependencies.logger);
  onTestFinished(async () => {
    await restoredDatabase.destroy();
    await target.drop();
    await rm(directory, { recursive: true });
  });
  await loadDemoGym(dependencies);
  const expectedFiles = await hashFiles(mediaDirectory);
  const BACKUP_DIRECTORY = path.join(directory, 'backup');

  await runScript(backupScript, {
    BACKUP_DIRECTORY,
    DATABASE_URL: dependencies.databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  await runScript(restoreScript, {
    BACKUP_DIRECTORY,
    DATABASE_URL: target.url,
    MEDIA_DIRECTORY: path.join(directory, 'media'),
  });

  expect(Object.keys(expectedFiles)).not.toHaveLength(0);
  expect(await hashFiles(path.join(directory, 'media'))).toEqual(expectedFiles);
  expect(await hashTables(restoredDatabase)).toEqual(await hashTables(database));
});
