import { zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { previewMemberFile, uploadMemberFile } from '../../factories/imports.ts';
import { createOwner, createPlan } from '../../factories/users.ts';

const HEADINGS = [
  'Member number',
  'First name',
  'Last name',
  'Email',
  'Phone',
  'Birth date',
  'Plan',
  'End date',
  'Credits',
];
const CELLS = [
  '0042',
  'Lucía',
  'Muñoz',
  'lucia@example.com',
  '612 345 678',
  '1990-05-17',
  'Unlimited',
  '2027-03-31',
  '10',
];
const HEADER = HEADINGS.join(',');
const ROW = CELLS.join(',');
const EXPECTED_MEMBER = {
  memberNumber: '0042',
  firstName: 'Lucía',
  lastName: 'Muñoz',
  email: 'lucia@example.com',
  phone: '612 345 678',
  birthDate: '1990-05-17',
  planName: 'Unlimited',
  endsOn: '2027-03-31',
  creditCount: 10,
};

let owner;
beforeEach(async () => {
  owner = await createOwner();
  await createPlan({ name: 'Unlimited' });
});

function previewEndDates(dates, options = {}) {
  return previewMemberFile(
    owner,
    ['First name;Last name;Plan;End date', ...dates.map((date, index) => `Ana;Gil ${index};Unlimited;${date}`)],
    options,
  );
}

test.each([
  ['commas', [HEADER, ROW]],
  ['semicolons', [HEADINGS.join(';'), CELLS.join(';')]],
  ['tabs', [HEADINGS.join('\t'), CELLS.join('\t')]],
  ['a byte order mark and CRLF', [`\uFEFF${HEADER}\r`, `${ROW}\r`]],
  ['a title with commas above semicolons', ['Members, January, 2027', '', HEADINGS.join(';'), CELLS.join(';')]],
  ['blank rows', ['', HEADER, ',,,,', ROW, '  ', '']],
  ['a repeated header and a total', [HEADER, ROW, HEADER, 'Total,,,,,,,,10']],
  ['other letter case', [HEADER.toUpperCase(), ROW.replace('Unlimited', 'UNLIMITED').replace('lucia@', 'Lucia@')]],
  ['columns in another order', [HEADINGS.toReversed().join(','), CELLS.toReversed().join(',')]],
  ['Spanish headings', ['Nº socio,Nombre,Apellidos,Correo,Móvil,Fecha de nacimiento,Tarifa,Fecha fin,Créditos', ROW]],
  ['decomposed accents', [HEADER, ROW.normalize('NFD')]],
  ['a number marked as text', [HEADER, ROW.replace('0042', '="0042"')]],
  ['credits with decimals', [HEADER, `${ROW}.00`]],
  ['credits with an exponent', [HEADER, ROW.replace(/10$/, '1.0E+01')]],
  ['full-width digits', [HEADER, ROW.replace(/10$/, '１０')]],
])('reads the same member from a CSV file with %s', async (_description, lines) => {
  expect(await previewMemberFile(owner, lines)).toMatchObject({ sampleMembers: [EXPECTED_MEMBER], errors: [] });
});

test('reads the same member from a workbook with a cover sheet, typed dates and a zero-padded number', async () => {
  const createDateCell = (date) => ({ value: new Date(date), type: Date, format: 'dd/mm/yyyy' });
  const cells = [
    { value: 42, type: Number, format: '0000' },
    ...CELLS.slice(1, 5),
    createDateCell('1990-05-17'),
    'Unlimited',
    createDateCell('2027-03-31'),
    10,
  ];
  const workbook = await writeXlsxFile([
    { sheet: 'Cover', data: [['Exported in January']] },
    { sheet: 'Members', data: [['Members'], [], HEADINGS, cells] },
  ]).toBuffer();

  expect(await previewMemberFile(owner, workbook)).toMatchObject({ sampleMembers: [EXPECTED_MEMBER], errors: [] });
});

test.each([
  '31/03/2027',
  '3/31/27',
  '31.3.2027',
  '2027/03/31',
  '20270331',
  '46477',
  '31-Mar-27',
  'March 31st, 2027',
  'Wed, 31 Mar 2027',
  '31 de marzo de 2027',
  '2027-03-31T00:00:00Z',
  '31/03/2027 12:00 AM',
])('reads %s as 2027-03-31', async (date) => {
  expect((await previewEndDates([date])).sampleMembers).toMatchObject([{ endsOn: '2027-03-31' }]);
});

test('reads a two-digit year of birth as a past year', async () => {
  const { sampleMembers } = await previewMemberFile(owner, ['Name,DOB', 'Ana Gil,25/12/45']);

  expect(sampleMembers).toMatchObject([{ birthDate: '1945-12-25' }]);
});

test('takes the date order from another date in the column', async () => {
  const preview = await previewEndDates(['03/04/2027', '12/25/2027']);

  expect(preview).toMatchObject({
    dateQuestions: [],
    sampleMembers: [{ endsOn: '2027-03-04' }, { endsOn: '2027-12-25' }],
  });
});

test('asks for the date order when the whole column is ambiguous', async () => {
  const { dateQuestions } = await previewEndDates(['03/04/2027', '11/12/2027']);

  expect(dateQuestions).toEqual([
    { field: 'endsOn', example: '03/04/2027', dayFirst: '2027-04-03', monthFirst: '2027-03-04' },
  ]);
});

test('asks for the date order when the column has both orders', async () => {
  const { dateQuestions } = await previewEndDates(['25/12/2027', '12/25/2027', '03/04/2027']);

  expect(dateQuestions).toMatchObject([{ example: '03/04/2027' }]);
});

test('applies the chosen date order', async () => {
  const { sampleMembers } = await previewEndDates(['03/04/2027'], { dateOrders: { endsOn: 'dayFirst' } });

  expect(sampleMembers).toMatchObject([{ endsOn: '2027-04-03' }]);
});

test.each([
  ['Lucía Muñoz Vidal', 'Lucía', 'Muñoz Vidal'],
  ['"Muñoz Vidal, Ana Lucía"', 'Ana Lucía', 'Muñoz Vidal'],
])('splits the full name %s', async (fullName, firstName, lastName) => {
  expect((await previewMemberFile(owner, ['Name', fullName])).sampleMembers).toMatchObject([{ firstName, lastName }]);
});

test('keeps the first member of a file without a header, once the columns are mapped', async () => {
  const { sampleMembers } = await previewMemberFile(owner, [ROW], { mapping: { firstName: 1, lastName: 2 } });

  expect(sampleMembers).toMatchObject([{ firstName: 'Lucía', lastName: 'Muñoz' }]);
});

test.each([
  ['endsOn', ROW.replace('2027-03-31', '31/02/2027'), 'End date "31/02/2027" is not a date that exists'],
  ['endsOn', ROW.replace('2027-03-31', ''), 'End date is missing'],
  ['birthDate', ROW.replace('1990', '2090'), 'is in the future'],
  ['email', ROW.replace('@', '.'), 'is not an e-mail address'],
  ['phone', ROW.replace('612 345 678', '6.12E+08'), 'is not a phone number'],
  ['creditCount', ROW.replace(/10$/, '1.000'), 'is not a whole number'],
  ['lastName', ROW.replace('Muñoz', ''), 'Last name is missing'],
  ['lastName', ROW.replace('Muñoz', 'MuÃ±oz'), 'is already garbled'],
  ['planName', ROW.replace('Unlimited', 'Student'), 'Plan "Student" does not exist'],
  ['planName', ROW.replace('Unlimited', ''), 'Plan is missing'],
  [null, `${ROW},extra`, 'more cells than the header'],
])('names the row and the cause of an error in %s: %s', async (field, row, cause) => {
  const preview = await previewMemberFile(owner, ['Members', '', HEADER, row]);

  expect(preview).toMatchObject({ newCount: 0, errors: [{ row: 4, field, message: expect.stringContaining(cause) }] });
});

test.each([
  ['Latin-1 text', Buffer.from(`${HEADER}\n${ROW}`, 'latin1'), 'import_not_utf8'],
  ['UTF-16 text', Buffer.from('Name\nAna Gil', 'utf16le'), 'import_not_utf8'],
  ['an unclosed quote', [HEADER, ROW.replace('Muñoz', '"Muñoz'), ROW], 'import_unclosed_quote'],
  ['a header alone', [HEADER], 'import_empty'],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_unreadable'],
  ['a truncated workbook', Buffer.from('504b03041400', 'hex'), 'import_unreadable'],
  ['50,001 rows', ['Name', ...Array(50_001).fill('Ana Gil')], 'import_too_many_rows'],
  ['more than 20 MB', Buffer.alloc(20 * 1024 * 1024 + 1, 'a'), 'import_too_large'],
  [
    'a workbook that unpacks to more than 20 MB',
    zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(21 * 1024 * 1024) }, { level: 1 }),
    'import_too_large',
  ],
])('refuses %s', async (_description, file, code) => {
  await expect(uploadMemberFile(owner, file)).rejects.toMatchObject({ code });
});
