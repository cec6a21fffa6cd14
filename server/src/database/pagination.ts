import { PAGE_SIZE, type Page } from '@gym/contract/common';
import { sql, type RawBuilder } from 'kysely';
import type { DB } from './schema.ts';

/** The row limit of a page query: the extra row shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** For a table paged by descending `sequenceNumber`: matches the rows that follow `cursor`, or all rows without one. */
export function isAfterCursor(tableName: keyof DB, cursor: string | undefined): RawBuilder<boolean> {
  if (!cursor) {
    return sql`true`;
  }
  return sql`${sql.ref(`${tableName}.sequenceNumber`)} < (select sequence_number from ${sql.table(tableName)} where id = ${cursor})`;
}

export function createPage<Item extends { id: string }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > PAGE_SIZE ? lastItem.id : null };
}
