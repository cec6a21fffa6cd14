import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { addReaderAsOwner } from '../../factories/door.ts';
import { createMember, createOwner, createStaff } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

async function insertEntries(entries) {
  await database
    .insertInto('auditEntries')
    .values(entries.map((entry) => ({ category: 'money', summary: 'Refund', createdAt: clock.now(), ...entry })))
    .execute();
}

test('names who acted', async () => {
  const owner = await createOwner();
  await addReaderAsOwner(owner);

  const { items } = await callApi(owner, 'GET', '/audit-entries');

  expect(items).toMatchObject([
    { summary: 'Added the door reader "Main entrance"', actor: { firstName: 'Jordi' }, subject: null },
  ]);
});

test('marks a deleted member', async () => {
  await insertEntries([{ subjectUserId: (await createMember({ deletedAt: clock.now() })).id }]);

  const { items } = await callApi(await createOwner(), 'GET', '/audit-entries');

  expect(items).toMatchObject([{ subject: { isDeleted: true } }]);
});

test('filters by category', async () => {
  await insertEntries([{ category: 'money' }, { category: 'shift', summary: 'Corrected a shift' }]);

  const { items } = await callApi(await createOwner(), 'GET', '/audit-entries?category=shift');

  expect(items).toMatchObject([{ summary: 'Corrected a shift' }]);
});

test('continues with older entries after the cursor', async () => {
  const owner = await createOwner();
  await insertEntries(Array.from({ length: 32 }, (_, index) => ({ summary: `Entry ${index}` })));
  const { nextCursor } = await callApi(owner, 'GET', '/audit-entries');

  const { items } = await callApi(owner, 'GET', `/audit-entries?cursor=${nextCursor}`);

  expect(items.map((entry) => entry.summary)).toEqual(['Entry 1', 'Entry 0']);
});

test('is refused to staff', async () => {
  await expect(callApi(await createStaff(), 'GET', '/audit-entries')).rejects.toMatchObject({ code: 'forbidden' });
});
