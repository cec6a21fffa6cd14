import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@gym/contract/imports';
import { UPLOAD_FIELD_NAME } from '@gym/contract/media';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/node';
import { BadRequestError, HttpError } from '../../http/errors.ts';
import { applyZeroPadding } from './applyZeroPadding.ts';
import { selectByHeader } from './findHeader.ts';

/** Checks the declared sizes before inflating. fflate inflates no entry beyond its declared size. */
function unpackWorkbook(content: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  unzipSync(content, {
    filter(entry) {
      unpackedByteCount += entry.originalSize;
      return false;
    },
  });
  if (unpackedByteCount > MAX_IMPORT_BYTES) {
    throw new HttpError(
      413,
      'import_too_large',
      `The workbook unpacks to ${unpackedByteCount} bytes, above the limit of ${MAX_IMPORT_MEGABYTES} MB. Split it or save it as "CSV UTF-8".`,
      { field: UPLOAD_FIELD_NAME },
    );
  }
  return unzipSync(content);
}

function formatCell(value: CellValue | null): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

/** The rows of the sheet that looks most like a member list. */
export async function readXlsxRows(content: Uint8Array): Promise<string[][]> {
  try {
    const workbook = zipSync(applyZeroPadding(unpackWorkbook(content)), { level: 0 });
    const sheets = await readXlsxFile(Buffer.from(workbook));
    return selectByHeader(sheets.map(({ data }) => ({ rows: data.map((row) => row.map(formatCell)) })))?.rows ?? [];
  } catch (error) {
    if (error instanceof HttpError) {
      throw error;
    }
    throw new BadRequestError(
      'import_unreadable',
      `The file is not a readable .xlsx workbook (${String(error)}). Save it again as .xlsx or "CSV UTF-8".`,
      { field: UPLOAD_FIELD_NAME },
    );
  }
}
