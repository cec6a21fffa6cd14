import { countCharacters } from '@gym/contract/common';
import {
  IMPORT_FIELD_TITLES,
  type ColumnMapping,
  type DateField,
  type DateQuestion,
  type ImportedMember,
  type ImportField,
  type ImportOptions,
  type RowError,
} from '@gym/contract/imports';
import { MAX_NAME_LENGTH, personalDataSchema } from '@gym/contract/users';
import { z } from 'zod';
import { analyzeDateColumn, getPossibleDates, type DateColumn } from './dateColumn.ts';
import type { Table, TableRow } from './readTable.ts';

const MEMBER_NUMBER = /^[\p{L}\p{N} #./_-]{1,30}$/u;
const MAX_CREDIT_COUNT = 999;
// A control or replacement character, or UTF-8 that another program read as Latin-1 (`MuÃ±oz`).
const GARBLED_TEXT = /[\p{Cc}\uFFFD]|Ã[\u00A1-\u00BF]/u;
const MAX_QUOTED_LENGTH = 60;
const emailSchema = z.email({ pattern: /^[^\s\p{Cc}@,;<>"]+@([\p{L}\p{N}-]+\.)+\p{L}{2,}$/u }).max(254);

export interface MemberRow {
  rowNumber: number;
  member: ImportedMember;
}

interface ParsedMembers {
  /** The rows in which every cell is valid. */
  memberRows: MemberRow[];
  errors: RowError[];
  dateQuestions: DateQuestion[];
}

interface RowContext {
  mapping: ColumnMapping;
  columnCount: number;
  dateColumns: Record<DateField, DateColumn>;
  today: string;
}

function getCell({ cells }: TableRow, mapping: ColumnMapping, field: ImportField): string {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Reads `10`, `10,00` and `1.0E+01`. Refuses `1.000`, which can be 1 or 1000. */
function parseCreditCount(text: string): number | null {
  const creditCount = /^\+?\d+([.,]\d{1,2})?(e\+?\d+)?$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Number.isInteger(creditCount) && creditCount <= MAX_CREDIT_COUNT ? creditCount : null;
}

/** Splits `Muñoz Vidal, Lucía` at the comma, and `Lucía Muñoz Vidal` after the first word. */
function splitFullName(fullName: string): { firstName: string; lastName: string } {
  if (fullName.includes(',')) {
    const [lastName = '', ...otherParts] = fullName.split(',');
    return { firstName: otherParts.join(',').trim(), lastName: lastName.trim() };
  }
  const [firstName = '', ...otherWords] = fullName.split(' ');
  return { firstName, lastName: otherWords.join(' ') };
}

function getNames(row: TableRow, mapping: ColumnMapping): { firstName: string; lastName: string } {
  const splitName = splitFullName(getCell(row, mapping, 'fullName'));
  const lastName = `${getCell(row, mapping, 'lastName')} ${getCell(row, mapping, 'secondLastName')}`.trim();
  return {
    firstName: getCell(row, mapping, 'firstName') || splitName.firstName,
    lastName: lastName || splitName.lastName,
  };
}

function parseRow(
  row: TableRow,
  { mapping, columnCount, dateColumns, today }: RowContext,
): { member: ImportedMember; errors: RowError[] } {
  const errors: RowError[] = [];

  function addError(field: ImportField, value: string, cause: string): void {
    const quotedValue = value && `"${Array.from(value).slice(0, MAX_QUOTED_LENGTH).join('')}" `;
    errors.push({ row: row.rowNumber, field, message: `${IMPORT_FIELD_TITLES[field]} ${quotedValue}${cause}` });
  }

  function readText(field: ImportField, isValid: (text: string) => boolean, cause: string): string | null {
    const text = getCell(row, mapping, field);
    if (text && !isValid(text)) {
      addError(field, text, cause);
    }
    return text || null;
  }

  function readDate(field: DateField): string | null {
    const text = getCell(row, mapping, field);
    const [date = null, otherDate] = getPossibleDates(dateColumns[field], text);
    if (text && !date) {
      addError(field, text, 'is not a date that exists. Write it like 2027-01-31.');
    } else if (otherDate) {
      addError(field, text, `can be ${date} or ${otherDate}. Choose whether the day or the month comes first.`);
    } else if (field === 'birthDate' && date && date > today) {
      addError(field, text, 'is in the future.');
    }
    return date;
  }

  const names = getNames(row, mapping);
  for (const field of ['firstName', 'lastName'] as const) {
    if (!names[field]) {
      addError(field, '', 'is missing.');
    } else if (countCharacters(names[field]) > MAX_NAME_LENGTH) {
      addError(field, names[field], `is longer than ${MAX_NAME_LENGTH} characters.`);
    } else if (GARBLED_TEXT.test(names[field])) {
      addError(field, names[field], 'is already garbled in the file. Retype it, or export the list again as UTF-8.');
    }
  }

  const member = {
    memberNumber: readText(
      'memberNumber',
      (text) => MEMBER_NUMBER.test(text),
      'must be at most 30 letters and digits.',
    ),
    ...names,
    email:
      readText('email', (text) => emailSchema.safeParse(text).success, 'is not an e-mail address.')?.toLowerCase() ??
      null,
    phone: readText(
      'phone',
      (text) => personalDataSchema.shape.phone.safeParse(text).success,
      'is not a phone number.',
    ),
    birthDate: readDate('birthDate'),
    planName: readText('planName', (text) => text.length <= 200, 'is too long.'),
    endsOn: readDate('endsOn'),
    creditCount:
      parseCreditCount(
        readText(
          'creditCount',
          (text) => parseCreditCount(text) !== null,
          `is not a whole number from 0 to ${MAX_CREDIT_COUNT}.`,
        ) ?? '',
      ) ?? 0,
  };

  if (row.cells.slice(columnCount).some(Boolean)) {
    const message =
      'The row has more cells than the header. Put quotation marks around a value that contains the separator.';
    return { member, errors: [{ row: row.rowNumber, field: null, message }] };
  }
  return { member, errors };
}

export function parseMembers(
  { headings, rows }: Table,
  mapping: ColumnMapping,
  dateOrders: ImportOptions['dateOrders'],
  today: string,
): ParsedMembers {
  function analyzeColumn(field: DateField): DateColumn {
    const texts = rows.map((row) => getCell(row, mapping, field));
    return analyzeDateColumn(field, texts, dateOrders?.[field], today);
  }

  const dateColumns = { birthDate: analyzeColumn('birthDate'), endsOn: analyzeColumn('endsOn') };
  const context = { mapping, columnCount: headings.length, dateColumns, today };
  const parsedRows = rows.map((row) => ({ rowNumber: row.rowNumber, ...parseRow(row, context) }));

  return {
    memberRows: parsedRows.filter(({ errors }) => errors.length === 0),
    errors: parsedRows.flatMap(({ errors }) => errors),
    dateQuestions: Object.values(dateColumns).flatMap(({ question }) => question ?? []),
  };
}
