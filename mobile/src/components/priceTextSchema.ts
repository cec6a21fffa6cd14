import { z } from 'zod';

/** `32,5` and `32.50` are both 3250. Any other text, such as `1.200`, is NaN. */
export function parseHundredths(text: string): number {
  const decimalText = text.trim().replace(',', '.');
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(decimalText) ? Math.round(Number(decimalText) * 100) : NaN;
}

/** Converts a typed amount in euros to cents. */
export const priceTextSchema = z.string().transform(parseHundredths).pipe(z.int('Enter an amount such as 12.50'));
