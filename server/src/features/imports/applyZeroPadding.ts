import { strFromU8, strToU8, type Unzipped } from 'fflate';

const SHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const WHOLE_NUMBER_CELL = /<c ([^<>]*)><v>(\d+)<\/v><\/c>/g;

function getAttribute(tag: string, name: string): string | undefined {
  return tag.match(new RegExp(`\\b${name}="([^"]*)"`))?.[1];
}

/** For each style index, the digit count of its number format (4 for `0000`), or 0 for any other format. */
function getPaddingWidths(stylesXml: string): number[] {
  const formatTags = stylesXml.match(/<numFmt [^<>]*>/g) ?? [];
  const formatCodes = new Map(
    formatTags.map((tag) => [getAttribute(tag, 'numFmtId'), getAttribute(tag, 'formatCode')]),
  );
  const styleTags = stylesXml.match(/<cellXfs.*<\/cellXfs>/s)?.[0].match(/<xf\b[^<>]*>/g) ?? [];
  return styleTags.map((tag) => formatCodes.get(getAttribute(tag, 'numFmtId'))?.match(/^0{2,20}$/)?.[0].length ?? 0);
}

/**
 * Excel shows the number 42 with the format `0000` as `0042`. read-excel-file exposes no number formats, so such cells
 * are rewritten as the text that the owner sees.
 */
export function applyZeroPadding(files: Unzipped): Unzipped {
  const paddingWidths = getPaddingWidths(strFromU8(files['xl/styles.xml'] ?? new Uint8Array()));
  if (!paddingWidths.some((width) => width > 0)) {
    return files;
  }

  function padCell(cellXml: string, attributes: string, digits: string): string {
    const width = paddingWidths[Number(getAttribute(attributes, 's'))];
    const isNumber = (getAttribute(attributes, 't') ?? 'n') === 'n';
    return width && isNumber
      ? `<c ${attributes.replace('t="n"', '')} t="str"><v>${digits.padStart(width, '0')}</v></c>`
      : cellXml;
  }

  return Object.fromEntries(
    Object.entries(files).map(([path, content]) => [
      path,
      SHEET_PATH.test(path) ? strToU8(strFromU8(content).replace(WHOLE_NUMBER_CELL, padCell)) : content,
    ]),
  );
}
