import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { runQueuedJobs } from '../../factories/gym.ts';
import { database, mediaDirectory } from '../../testServer.ts';
import { createUserInEveryTable, PERSONAL_DATA, PRIVATE_TEXT } from './createUserInEveryTable.ts';

/** The columns that may still reference a deleted user. docs/privacy.md gives the reason for each. */
const KEPT_REFERENCES = [
  'appointments.provider_id',
  'appointments.user_id',
  'audit_entries.actor_id',
  'audit_entries.subject_user_id',
  'bookings.user_id',
  'comments.author_id',
  'conversations.first_user_id',
  'conversations.second_user_id',
  'former_employees.user_id',
  'images.recipient_id',
  'imported_member_keys.user_id',
  'messages.recipient_id',
  'messages.sender_id',
  'orders.user_id',
  'posts.author_id',
  'promotions.author_id',
  'session_series.trainer_id',
  'sessions.trainer_id',
  'shift_corrections.actor_id',
  'shift_series.user_id',
  'shifts.user_id',
];

async function deleteAccount(user) {
  await callApi(user, 'POST', '/me/deletion', { isPostTextErased: false });
  await runQueuedJobs();
}

/** Every foreign key to users in the schema, and whether a row of it references `user`. */
async function getReferences(user) {
  const { rows } = await sql`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'users'::regclass`.execute(database);
  return Promise.all(
    rows.map(async ({ tableName, columnName }) => {
      const matches = await sql`select from ${sql.table(tableName)} where ${sql.ref(columnName)} = ${user.id}`.execute(
        database,
      );
      return { name: `${tableName}.${columnName}`, isUsed: matches.rows.length > 0 };
    }),
  );
}

async function findTablesContaining(texts) {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public' order by 1`.execute(database);
  const patterns = texts.map((text) => `%${text}%`);
  const tableNames = [];
  for (const { tablename } of rows) {
    const matches =
      await sql`select from ${sql.table(tablename)} as record where record::text ilike any (${patterns})`.execute(
        database,
      );
    if (matches.rows.length > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

// Fails for a new reference to users until createUserInEveryTable fills it, which puts it under the tests below.
test('the fixture fills every reference to users that can precede a deletion', async () => {
  const references = await getReferences(await createUserInEveryTable({ isEmployee: true }));

  expect(references.filter(({ isUsed }) => !isUsed).map(({ name }) => name)).toEqual(['former_employees.user_id']);
});

test('deletion leaves only the kept references', async () => {
  const user = await createUserInEveryTable({ isEmployee: true });

  await deleteAccount(user);

  const references = await getReferences(user);
  expect(
    references
      .filter(({ isUsed }) => isUsed)
      .map(({ name }) => name)
      .toSorted(),
  ).toEqual(KEPT_REFERENCES);
});

test("no table holds a deleted member's name, contact details, date of birth or messages", async () => {
  const user = await createUserInEveryTable({ isEmployee: false });
  const texts = [...Object.values(PERSONAL_DATA), '699887766', PRIVATE_TEXT];
  expect(await findTablesContaining(texts)).toEqual(['messages', 'notifications', 'orders', 'users']);

  await deleteAccount(user);

  expect(await findTablesContaining(texts)).toEqual([]);
});

test("a deleted employee's name stays only with the working-time records", async () => {
  const user = await createUserInEveryTable({ isEmployee: true });

  await deleteAccount(user);

  expect(await findTablesContaining(Object.values(PERSONAL_DATA))).toEqual(['former_employees']);
});

test("deletion removes the files of the member's photos", async () => {
  const user = await createUserInEveryTable({ isEmployee: false });
  const images = await database.selectFrom('images').select('id').where('uploaderId', '=', user.id).execute();
  const countFiles = async () =>
    (await readdir(mediaDirectory, { recursive: true })).filter((name) => images.some(({ id }) => name.includes(id)))
      .length;
  expect(await countFiles()).toBe(9);

  await deleteAccount(user);

  expect(await countFiles()).toBe(0);
});

test('the export has an entry in every section', async () => {
  const data = await callApi(await createUserInEveryTable({ isEmployee: true }), 'GET', '/me/export');

  expect(data.profile).toMatchObject(PERSONAL_DATA);
  expect(Object.keys(data).filter((name) => data[name].length === 0)).toEqual([]);
});

test('the export holds no token', async () => {
  const data = await callApi(await createUserInEveryTable({ isEmployee: false }), 'GET', '/me/export');

  expect(JSON.stringify(data)).not.toMatch(/apple-refresh-token|PushToken|[0-9a-f]{64}/);
});
