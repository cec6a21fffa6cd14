import { PAGE_SIZE, type Page } from '@gym/contract/common';

/** The row limit of a page query: the extra row shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export function createPage<Item extends { id: string }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > PAGE_SIZE ? lastItem.id : null };
}
