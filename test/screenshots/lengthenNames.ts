import { sql } from 'kysely';

const REFETCH_SETTLE_MS = 1500;

/**
 * Appends to every person, class, room and product name, then makes the page refetch as it does on returning to the
 * foreground. It runs after a scenario's steps, which find controls by the original names.
 */
export async function lengthenNames(database, page) {
  await sql`
    update users set first_name = first_name || '-Maximiliana', last_name = last_name || ' Fernández de Villavicencio'
    where first_name <> '';
    update class_types set name = name || ' Fundamentals and Conditioning';
    update rooms set name = name || ' on the Second Floor Terrace';
    update plans set name = name || ' Premium Limited Winter Edition';
    update order_items set name = name || ' Premium Limited Winter Edition';
  `.execute(database);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.waitForTimeout(REFETCH_SETTLE_MS);
}
