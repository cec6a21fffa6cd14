import type { DateField, DateOrder, DateQuestion } from '@gym/contract/imports';
import { parseDate, type DateReadings } from './parseDate.ts';

/** How many years ahead a two-digit year may lie. */
const MAX_YEARS_AHEAD: Record<DateField, number> = { birthDate: 0, endsOn: 75 };

export interface DateColumn {
  readingsByText: Map<string, DateReadings>;
  /** For dates that both orders allow. Undefined while `question` is unanswered. */
  order: DateOrder | undefined;
  question: DateQuestion | null;
}

/** The order that dates such as `25/03/2027` prove, unless the column has none or contradicts itself. */
function inferOrder(readings: DateReadings[]): DateOrder | undefined {
  const hasDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst === hasMonthFirst) {
    return undefined;
  }
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

export function analyzeDateColumn(
  field: DateField,
  texts: string[],
  chosenOrder: DateOrder | undefined,
  today: string,
): DateColumn {
  const latestYear = Number(today.slice(0, 4)) + MAX_YEARS_AHEAD[field];
  const readingsByText = new Map([...new Set(texts)].map((text) => [text, parseDate(text, latestYear)]));
  const inferredOrder = inferOrder([...readingsByText.values()]);
  if (inferredOrder) {
    return { readingsByText, order: inferredOrder, question: null };
  }

  for (const [example, { dayFirst, monthFirst }] of readingsByText) {
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return { readingsByText, order: chosenOrder, question: { field, example, dayFirst, monthFirst } };
    }
  }
  return { readingsByText, order: chosenOrder, question: null };
}

/** The dates that `text` can mean in its column: none if it is invalid, two while the order is open. */
export function getPossibleDates({ readingsByText, order }: DateColumn, text: string): string[] {
  const readings = readingsByText.get(text);
  if (order && readings?.[order]) {
    return [readings[order]];
  }
  return [...new Set([readings?.dayFirst, readings?.monthFirst])].filter((date) => typeof date === 'string');
}
