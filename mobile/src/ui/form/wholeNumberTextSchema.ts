import { z } from 'zod';

/** Converts the text of a numeric field. Pipe it into the contract's schema, which has the bounds. */
export const wholeNumberTextSchema = z.string().trim().regex(/^\d+$/, 'Enter a whole number').transform(Number);
