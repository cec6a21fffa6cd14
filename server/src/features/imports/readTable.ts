import { MAX_IMPORT_COLUMNS, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@gym/contract/imports';
import { UPLOAD_FIELD_NAME } from '@gym/contract/media';
import { BadRequestError, HttpError } from '../../http/errors.ts';
import { normalizeCell } from './cellText.ts';
import { findHeader } from './findHeader.ts';
import { readCsvRows } from './readCsvRows.ts';
import { readXlsxRows } from './readXlsxRows.ts';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface TableRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** Empty strings for a file without a header. */
  headings: string[];
  /** The non-blank rows below the header. */
  rows: TableRow[];
}

export function createFileSizeError(): HttpError {
  return new HttpError(
    413,
    'import_too_large',
    `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`,
    { field: UPLOAD_FIELD_NAME },
  );
}

async function readRows(content: Buffer): Promise<string[][]> {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new BadRequestError(
      'import_unreadable',
      'The file is an .xls workbook or has a password. Save it as .xlsx without a password, or as "CSV UTF-8".',
      { field: UPLOAD_FIELD_NAME },
    );
  }
  return signature === ZIP_SIGNATURE ? readXlsxRows(content) : readCsvRows(content);
}

/** A row whose only word is `Total`. */
function isTotalRow(cells: string[]): boolean {
  return /^[^\p{L}]*(grand |sub)?total(s|es)?[^\p{L}]*$/iu.test(cells.join(' '));
}

/** Reads a CSV or .xlsx file, whatever its name. The caller has checked its size before reading it into memory. */
export async function readTable(content: Buffer): Promise<Table> {
  const sourceRows = await readRows(content);
  const header = findHeader(sourceRows);
  const headerCells = (sourceRows[header.rowIndex] ?? []).slice(0, MAX_IMPORT_COLUMNS).map(normalizeCell);
  // A row with an e-mail address or a number, and no known heading, is the first member of a file without a header.
  const hasHeader = header.recognizedCount > 0 || !headerCells.some((cell) => /@|\d{4}/.test(cell));
  const headerText = hasHeader ? headerCells.join() : null;

  const rows: TableRow[] = [];
  for (const [rowIndex, sourceCells] of sourceRows.entries()) {
    const cells = sourceCells.map(normalizeCell);
    // Paged reports repeat their header.
    const isHeader = cells.slice(0, MAX_IMPORT_COLUMNS).join() === headerText;
    if (rowIndex >= header.rowIndex && cells.some(Boolean) && !isHeader && !isTotalRow(cells)) {
      rows.push({ rowNumber: rowIndex + 1, cells });
    }
    if (rows.length > MAX_IMPORT_ROWS) {
      throw new HttpError(
        413,
        'import_too_many_rows',
        `The file has more than ${MAX_IMPORT_ROWS} rows. Split it and import each part.`,
        { field: UPLOAD_FIELD_NAME },
      );
    }
  }
  if (rows.length === 0) {
    throw new BadRequestError('import_empty', 'The file has no rows below its header.', { field: UPLOAD_FIELD_NAME });
  }
  return { headings: hasHeader ? headerCells : headerCells.map(() => ''), rows };
}
