import { importMembers } from '@gym/server/features/imports/importMembers';
import { readTable } from '@gym/server/features/imports/readTable';
import { beforeEach, expect, test } from 'vitest';
import { issueMemberCode, redeemCode, signInWithSubject } from '../../factories/activation.ts';
import { callApi } from '../../factories/api.ts';
import { bookSession, createSession } from '../../factories/bookings.ts';
import { runPeriodicJob, runQueuedJobs, setTime } from '../../factories/gym.ts';
import { getMemberRecords, importMemberFile, previewMemberFile, uploadMemberFile } from '../../factories/imports.ts';
import { createClassPack } from '../../factories/shop.ts';
import {
  createMember,
  createOwner,
  createPlan,
  createStaff,
  getCreditBalance,
  getMembership,
  updateUser,
} from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

const HEADER = 'Member number,First name,Last name,Email,Plan,End date,Credits';
const ROW = '0042,Lucía,Muñoz,lucia@example.com,Gym floor,2027-03-31,10';

let owner;
beforeEach(async () => {
  owner = await createOwner();
  await createPlan({ name: 'Gym floor' });
});

/** Signs in to the only member record, through an account that has finished onboarding. */
async function activateImportedMember() {
  const [record] = await getMemberRecords();
  const member = await createMember();
  await redeemCode(member, await issueMemberCode(owner, record));
  return { ...member, id: record.id };
}

test('creates a record with its number, membership and credits', async () => {
  await importMemberFile(owner, [HEADER, ROW]);

  const [record] = await getMemberRecords();
  expect(await redeemCode(await signInWithSubject('lucia'), await issueMemberCode(owner, record))).toMatchObject({
    memberNumber: '0042',
    lastName: 'Muñoz',
    membership: { status: 'active', planName: 'Gym floor', endsOn: '2027-03-31', creditCount: 10 },
  });
});

test('writes imported credits to the ledger', async () => {
  await importMemberFile(owner, [HEADER, ROW]);

  const { items } = await callApi(await activateImportedMember(), 'GET', '/me/credits');

  expect(items).toMatchObject([{ reason: 'import', creditChange: 10 }]);
});

test('imports a past end date as an expired membership', async () => {
  await importMemberFile(owner, [HEADER, ROW.replace('2027-03-31', '2026-06-30')]);

  expect(await getMembership(await activateImportedMember())).toMatchObject({
    status: 'expired',
    endsOn: '2026-06-30',
  });
});

test('makes the end date of a class pack the expiry of its credits', async () => {
  await createClassPack({ name: 'Ten classes' });

  await importMemberFile(owner, [HEADER, ROW.replace('Gym floor', 'Ten classes')]);

  expect(await getMembership(await activateImportedMember())).toMatchObject({
    status: 'none',
    nextCreditExpiry: { creditCount: 10, expiresOn: '2027-03-31' },
  });
});

test('creates nothing for a row dated 31/02/2027, and imports the other rows', async () => {
  await importMemberFile(owner, [HEADER, '0041,Joel,Prat,,Gym floor,31/02/2027,3', ROW]);

  expect(await getMemberRecords()).toMatchObject([{ memberNumber: '0042' }]);
});

test('refuses to start until an ambiguous date order is chosen', async () => {
  await expect(importMemberFile(owner, [HEADER, ROW.replace('2027-03-31', '03/04/2027')])).rejects.toMatchObject({
    code: 'import_date_order_required',
  });
});

test('refuses to start until the name columns are mapped', async () => {
  await expect(importMemberFile(owner, ['Who,Reach at', 'Vera Lago,vera@example.com'])).rejects.toMatchObject({
    code: 'import_names_unmapped',
  });
});

test.each([
  ['with member numbers', [HEADER, ROW]],
  ['without member numbers', [HEADER, ROW.replace('0042', '')]],
  ['of names alone', ['Name', 'Lucía Muñoz']],
])('creates no duplicate when a file %s is imported again', async (_description, lines) => {
  await importMemberFile(owner, lines);

  await importMemberFile(owner, lines);

  expect(await getMemberRecords()).toHaveLength(1);
});

test('creates no duplicate when two imports run at once', async () => {
  const request = {
    actorId: owner.id,
    table: await readTable(Buffer.from('Name\nLucía Muñoz')),
    options: {},
    onProgress() {},
  };

  await Promise.all(
    [1, 2].map(() => database.transaction().execute((transaction) => importMembers(transaction, clock, request))),
  );

  expect(await getMemberRecords()).toHaveLength(1);
});

test('does not give back a spent credit when the file is imported again', async () => {
  await importMemberFile(owner, [HEADER, ROW]);
  const member = await activateImportedMember();
  await bookSession(member, await createSession());

  await importMemberFile(owner, [HEADER, ROW]);

  expect(await getCreditBalance(member)).toBe(9);
});

test('keeps details that were edited since when the file is imported again', async () => {
  const lines = [HEADER, ROW.replace('0042', '')];
  await importMemberFile(owner, lines);
  await updateUser((await getMemberRecords())[0], { lastName: 'Vidal', email: 'new@example.com' });

  await importMemberFile(owner, lines);

  expect(await getMemberRecords()).toMatchObject([{ lastName: 'Vidal', email: 'new@example.com' }]);
});

test('does not recreate a member who has deleted their account', async () => {
  await importMemberFile(owner, [HEADER, ROW]);
  await callApi(await activateImportedMember(), 'POST', '/me/deletion', { isPostTextErased: false });

  expect(await previewMemberFile(owner, [HEADER, ROW])).toMatchObject({ newCount: 0, existingCount: 1 });
});

test('imports two relatives who share an e-mail address', async () => {
  await importMemberFile(owner, ['Name,Email', 'Lucía Muñoz,home@example.com', 'Hugo Muñoz,home@example.com']);

  expect(await getMemberRecords()).toHaveLength(2);
});

test('imports a child with the name and address of a parent who was imported earlier', async () => {
  await importMemberFile(owner, [HEADER, ROW]);

  await importMemberFile(owner, [HEADER, ROW, ROW.replace('0042', '0043')]);

  expect(await getMemberRecords()).toMatchObject([{ memberNumber: '0042' }, { memberNumber: '0043' }]);
});

test('creates no duplicate when a spreadsheet has dropped the zeros of a number', async () => {
  await importMemberFile(owner, ['ID,Name', '0042,Lucía Muñoz']);

  await importMemberFile(owner, ['ID,Name', '42,Lucía Muñoz']);

  expect(await getMemberRecords()).toHaveLength(1);
});

test('reports a member number that the file repeats', async () => {
  const { errors } = await previewMemberFile(owner, [HEADER, ROW, '0042,Joel,Prat,,,,']);

  expect(errors).toEqual([{ row: 3, field: 'memberNumber', message: 'Member number "0042" is also in row 2.' }]);
});

test('reports a member number that an earlier import gave to someone else', async () => {
  await importMemberFile(owner, [HEADER, ROW]);

  const { errors } = await previewMemberFile(owner, [HEADER, '0042,Joel,Prat,,,,']);

  expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining('belongs to another member') }]);
});

test('renumbers an account whose generated number is in the file, past the imported numbers', async () => {
  const numbers = [0, 1, 2].map((offset) => String(Number(owner.memberNumber) + offset));

  await importMemberFile(owner, ['ID,Name', ...numbers.map((number) => `${number},Ana Gil`)]);

  expect((await getMemberRecords()).map((record) => record.memberNumber)).toEqual(numbers);
  expect((await callApi(owner, 'GET', '/me')).memberNumber).toBe(String(Number(owner.memberNumber) + 3));
});

test('reports progress after each batch', async () => {
  const table = await readTable(
    Buffer.from(['Name', ...Array.from({ length: 501 }, (_, index) => `Ana Gil ${index}`)].join('\n')),
  );
  const createdCounts = [];

  await database.transaction().execute((transaction) =>
    importMembers(transaction, clock, {
      actorId: null,
      table,
      options: {},
      onProgress: (createdCount) => createdCounts.push(createdCount),
    }),
  );

  expect(createdCounts).toEqual([0, 500]);
});

test('answers a repeated start with the finished import', async () => {
  const url = await uploadMemberFile(owner, [HEADER, ROW]);
  await callApi(owner, 'POST', `${url}/start`, {});
  await runQueuedJobs();

  expect(await callApi(owner, 'POST', `${url}/start`, {})).toMatchObject({ status: 'done', createdCount: 1 });
});

test('erases the uploaded file when the import is done', async () => {
  await importMemberFile(owner, [HEADER, ROW]);

  expect(await database.selectFrom('memberImports').select('content').execute()).toEqual([{ content: null }]);
});

test('deletes an upload that is not imported within a day', async () => {
  const url = await uploadMemberFile(owner, [HEADER, ROW]);
  setTime('2027-01-12T10:00:00+01:00');

  await runPeriodicJob('delete-expired-import-uploads');

  await expect(callApi(owner, 'GET', url)).rejects.toMatchObject({ status: 404 });
});

test('refuses an upload from staff', async () => {
  await expect(uploadMemberFile(await createStaff(), [HEADER, ROW])).rejects.toMatchObject({ status: 403 });
});
