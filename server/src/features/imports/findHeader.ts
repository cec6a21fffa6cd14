import { normalizeCell } from './cellText.ts';
import { suggestMapping } from './headings.ts';

/** Titles and blank rows may precede the header, up to this many rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export interface Header {
  rowIndex: number;
  recognizedCount: number;
  filledCount: number;
}

function compareHeaders(first: Header, second: Header): number {
  return second.recognizedCount - first.recognizedCount || second.filledCount - first.filledCount;
}

/** The first row with the most recognized headings, then with the most cells. One match alone may be a title. */
export function findHeader(rows: string[][]): Header {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, rowIndex) => {
    const cells = row.map(normalizeCell);
    const filledCount = cells.filter(Boolean).length;
    return { rowIndex, filledCount, recognizedCount: Object.keys(suggestMapping(cells)).length };
  });
  return candidates.toSorted(compareHeaders)[0] ?? { rowIndex: 0, recognizedCount: 0, filledCount: 0 };
}

/** Of several readings of a file (by delimiter or by sheet), the first one with the best header. */
export function selectByHeader<Reading extends { rows: string[][] }>(readings: Reading[]): Reading | undefined {
  return readings
    .map((reading) => ({ reading, header: findHeader(reading.rows) }))
    .toSorted((first, second) => compareHeaders(first.header, second.header))[0]?.reading;
}
