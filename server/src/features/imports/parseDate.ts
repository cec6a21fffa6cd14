import type { DateOrder } from '@gym/contract/imports';
import { isExists } from 'date-fns/isExists';
import { addDaysToDate } from '../../gymTime.ts';
import { toComparisonKey } from './cellText.ts';

const LOCALES = ['en', 'es'];
const FILLER_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'de', 'del'];
const TIME_SUFFIX = /(T|,? )\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)? ?([ap]\.? ?m\.?)? ?(Z|UTC|GMT|[+-]\d{2}(:?\d{2})?)?$/i;
/** Spreadsheets count days from this date. */
const SERIAL_EPOCH = '1899-12-30';

function getLocalizedNames(dates: Date[], options: Intl.DateTimeFormatOptions): string[][] {
  return dates.map((date) => LOCALES.map((locale) => toComparisonKey(date.toLocaleDateString(locale, options))));
}

const MONTH_NAMES = getLocalizedNames(
  Array.from({ length: 12 }, (_, index) => new Date(2001, index, 1)),
  { month: 'long' },
);
const WEEKDAY_NAMES = getLocalizedNames(
  Array.from({ length: 7 }, (_, index) => new Date(2001, 0, index + 1)),
  { weekday: 'long' },
);

/** The date under each order, or null where that is no date. Both are equal unless the text starts with two numbers below 100. */
export type DateReadings = Record<DateOrder, string | null>;

const NO_DATE: DateReadings = { dayFirst: null, monthFirst: null };

function findNameIndex(names: string[][], word: string): number {
  return names.findIndex((translations) => word.length >= 3 && translations.some((name) => name.startsWith(word)));
}

/** A two-digit year is the latest one that is not after `latestYear`. */
function formatIsoDate(yearText: string, month: number, day: number, latestYear: number): string | null {
  const year = yearText.length === 2 ? latestYear - ((latestYear - Number(yearText)) % 100) : Number(yearText);
  if (year < 1900 || year > 9999 || !isExists(year, month - 1, day)) {
    return null;
  }
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function createReadings(date: string | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

function parseNumericDate([first = '', second = '', third = '']: string[], latestYear: number): DateReadings {
  if (first.length === 4) {
    return createReadings(formatIsoDate(first, Number(second), Number(third), latestYear));
  }
  return {
    dayFirst: formatIsoDate(third, Number(second), Number(first), latestYear),
    monthFirst: formatIsoDate(third, Number(first), Number(second), latestYear),
  };
}

function parseNamedMonthDate([first = '', second = '']: string[], words: string[], latestYear: number): DateReadings {
  const month = findNameIndex(MONTH_NAMES, words.at(-1) ?? '') + 1;
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  const areOtherWordsWeekdays = words.slice(0, -1).every((word) => findNameIndex(WEEKDAY_NAMES, word) >= 0);
  return areOtherWordsWeekdays ? createReadings(formatIsoDate(year, month, Number(day), latestYear)) : NO_DATE;
}

/** Reads `2027-01-31`, `31/1/27`, `1.31.2027`, `Sun, 31st Jan 2027`, `20270131` and the serial number `46418`, with or without a time. */
export function parseDate(text: string, latestYear: number): DateReadings {
  const dateText = text.replace(TIME_SUFFIX, '').replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  if (/^\d{5}([.,]\d+)?$/.test(dateText)) {
    return createReadings(addDaysToDate(SERIAL_EPOCH, Number.parseInt(dateText, 10)));
  }

  const numbers = dateText.match(/\d+/g) ?? [];
  const words = (dateText.match(/\p{L}+/gu) ?? []).map(toComparisonKey).filter((word) => !FILLER_WORDS.includes(word));
  if (numbers.length === 3 && words.every((word) => findNameIndex(WEEKDAY_NAMES, word) >= 0)) {
    return parseNumericDate(numbers, latestYear);
  }
  return numbers.length === 2 ? parseNamedMonthDate(numbers, words, latestYear) : NO_DATE;
}
