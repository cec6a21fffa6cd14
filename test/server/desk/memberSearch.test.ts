import { PAGE_SIZE } from '@gym/contract/common';
import { expect, test } from 'vitest';
import { searchDeskMembers } from '../../factories/desk.ts';
import { createMember, createStaff } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

async function findLastNames(searchText) {
  const members = await searchDeskMembers(await createStaff({ phone: null, memberNumber: 'STAFF' }), searchText);
  return members.map((member) => member.lastName);
}

test.each([
  ['a name typed without its accents', 'ines munoz'],
  ['a name in capitals', 'MUÑOZ'],
  ['a name typed with decomposed accents', 'Mun\u0303oz'],
  ['the last name before the first name', 'muñoz inés'],
  ['part of a name', 'uno'],
  ['initials', 'i m'],
  ['a phone number with other spacing', '612-34-56-78'],
  ['the last digits of a phone number', '5678'],
  ['a member number in lower case', 'a-0042'],
])('finds a member by %s', async (_description, searchText) => {
  await createMember({ firstName: 'Inés', lastName: 'Muñoz', phone: '+34 612 345 678', memberNumber: 'A-0042' });
  await createMember({ firstName: 'Hugo', lastName: 'Soler' });

  expect(await findLastNames(searchText)).toEqual(['Muñoz']);
});

test('lists the holder of a member number before those whose phone number contains it', async () => {
  await createMember({ firstName: 'Ada', lastName: 'Phone', phone: '+34 600 770 420' });
  await createMember({ firstName: 'Zoe', lastName: 'Number', memberNumber: '7042' });

  expect(await findLastNames('7042')).toEqual(['Number', 'Phone']);
});

test.each(['%%%', '___', '\\'])('treats %s as text and not as a wildcard', async (searchText) => {
  await createMember();

  expect(await findLastNames(searchText)).toEqual([]);
});

test('omits deleted accounts', async () => {
  await createMember({ lastName: 'Vidal', deletedAt: clock.now() });

  expect(await findLastNames('vidal')).toEqual([]);
});

test('returns at most one page of matches', async () => {
  const rows = Array.from({ length: PAGE_SIZE + 1 }, () => ({
    firstName: 'Eva',
    lastName: 'Puig',
    createdAt: clock.now(),
  }));
  await database.insertInto('users').values(rows).execute();

  expect(await findLastNames('puig')).toHaveLength(PAGE_SIZE);
});
