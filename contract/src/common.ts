import { z } from 'zod';

/** PostgreSQL returns ids in lower case, and the server compares a request's ids with those. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A calendar date in the gym's time zone: `2027-01-11`. */
export const gymDateSchema = z.iso.date();

/**
 * An instant written with the gym's UTC offset: `2027-01-11T19:00:00+01:00`. The text holds the gym-local date and
 * time, so the app needs no time zone database.
 */
export const gymTimeSchema = z.iso.datetime({ offset: true });

/** Response header with the server's current time in the format of `gymTimeSchema`. */
export const GYM_TIME_HEADER = 'x-gym-time';

/** Counts Unicode code points, as PostgreSQL's `char_length` and the on-screen counters do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trimmed user text of at most `maxLength` characters. The messages are shown at the form field. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters`);
}

export const personSchema = z.object({
  id: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  avatarImageId: idSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const artworkNameSchema = z.enum([
  'class-boxing',
  'class-crossfit',
  'class-generic',
  'class-hiit',
  'class-pilates',
  'class-spinning',
  'class-strength',
  'class-yoga',
  'shop-bottle',
  'shop-class-pack',
  'shop-massage',
  'shop-membership',
  'shop-nutrition',
  'shop-protein',
  'shop-t-shirt',
  'shop-towel',
]);
export type ArtworkName = z.infer<typeof artworkNameSchema>;

export const PAGE_SIZE = 30;

/** `cursor` is the id of the last row of the previous page. */
export const pageQuerySchema = z.object({ cursor: idSchema.optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: idSchema.nullable() });
}
