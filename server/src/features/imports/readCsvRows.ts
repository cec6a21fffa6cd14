import { UPLOAD_FIELD_NAME } from '@gym/contract/media';
import Papa from 'papaparse';
import { BadRequestError } from '../../http/errors.ts';
import { HEADER_SEARCH_ROW_COUNT, selectByHeader } from './findHeader.ts';

const DELIMITERS = [',', ';', '\t', '|'];

function createEncodingError(): BadRequestError {
  return new BadRequestError(
    'import_not_utf8',
    'The file is not UTF-8 text, so names with accents would be garbled. Save it as "CSV UTF-8" or .xlsx and import that.',
    { field: UPLOAD_FIELD_NAME },
  );
}

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw createEncodingError();
  }
}

export function readCsvRows(content: Uint8Array): string[][] {
  const text = decodeText(content).replace(/\r+\n|\r/g, '\n');
  if (text.includes('\0')) {
    throw createEncodingError();
  }

  // Papa Parse guesses the delimiter from the first lines, which a title misleads.
  const reading = selectByHeader(
    DELIMITERS.map((delimiter) => ({
      delimiter,
      rows: Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data,
    })),
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: reading?.delimiter, newline: '\n' });

  // A stray quote swallows the rows after it, so none of them can be trusted.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    const row = (quoteError.row ?? 0) + 1;
    throw new BadRequestError(
      'import_unclosed_quote',
      `Row ${row} has an unclosed or misplaced quotation mark. Correct it and import the file again.`,
      { field: UPLOAD_FIELD_NAME, row },
    );
  }
  return data;
}
