import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createOwner } from '@gym/server/features/team/createOwner';
import { expect, test } from 'vitest';
import { getMemberRecords, runAdminCli } from '../../factories/imports.ts';
import { database, dependencies, mediaDirectory } from '../../testServer.ts';

async function writeMemberFile(content) {
  const filePath = path.join(mediaDirectory, 'members.csv');
  await writeFile(filePath, content);
  return filePath;
}

test('a dry run on a gym without plans prints the member and the unknown plan, and writes nothing', async () => {
  const filePath = await writeMemberFile('No;Name;Plan;Ends\n0042;Lucía Muñoz;Unlimited;31/03/2027\n0043;Pau Gil;;');

  const { stdout } = await runAdminCli('import-members', filePath, '--dry-run', '--json');

  const emptyFields = { email: null, phone: null, birthDate: null, creditCount: 0 };
  expect(JSON.parse(stdout)).toEqual({
    members: [
      {
        ...emptyFields,
        memberNumber: '0042',
        firstName: 'Lucía',
        lastName: 'Muñoz',
        planName: 'Unlimited',
        endsOn: '2027-03-31',
      },
      { ...emptyFields, memberNumber: '0043', firstName: 'Pau', lastName: 'Gil', planName: null, endsOn: null },
    ],
    errors: [{ row: 2, field: 'planName', message: expect.stringContaining('"Unlimited" does not exist') }],
  });
  expect(await getMemberRecords()).toEqual([]);
});

test('import-members applies --column and --date-order', async () => {
  const filePath = await writeMemberFile('Who,Born\nVera Lago,03/04/1992');

  await runAdminCli('import-members', filePath, '--column', 'fullName=1', '--date-order', 'monthFirst');

  expect(await getMemberRecords()).toMatchObject([{ firstName: 'Vera', birthDate: '1992-03-04' }]);
});

test('import-members names the cause and the remedy for a file that is not UTF-8', async () => {
  const filePath = await writeMemberFile(Buffer.from('Name\nLucía Muñoz', 'latin1'));

  await expect(runAdminCli('import-members', filePath)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/not UTF-8.*Save it as "CSV UTF-8"/),
  });
});

test('creating the owner twice leaves one record with one code', async () => {
  await createOwner(dependencies);

  await createOwner(dependencies);

  expect(
    await database.selectFrom('users').leftJoin('activationCodes', 'userId', 'id').select('role').execute(),
  ).toEqual([{ role: 'owner' }]);
});
