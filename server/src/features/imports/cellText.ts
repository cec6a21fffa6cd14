const FULL_WIDTH_CHARACTER = /[\uFF01-\uFF5E]/g;
// Soft hyphens, zero-width spaces and direction marks. Joiners stay: some scripts spell with them.
const INVISIBLE_CHARACTER = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const EMPTY_MARKER = /^([-–—]+|n\/a|#n\/a|null|\\N)$/i;

/** Removes what spreadsheets and exports add around a value, such as the `="0042"` and `'0042` that mark text. */
export function normalizeCell(text: string): string {
  const value = text
    .normalize('NFC')
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+])/, '');
  return EMPTY_MARKER.test(value) ? '' : value;
}

/** Equal for texts that differ only in letter case, accents, spacing or punctuation. */
export function toComparisonKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}+#]/gu, '');
}
