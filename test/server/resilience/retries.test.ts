import { describe, expect, test } from 'vitest';
import { startTestServer, stopTestServer } from '../../testServer.ts';
import { getAllRows } from './support/tables.ts';
import { createWriteContext, writeRequests } from './support/writeRequests.ts';

/** Sends `requestCount` copies of a request at once, and resolves to the row count of each table. */
async function countRowsAfterRequests(prepareRequest, requestCount) {
  const sendWrite = await prepareRequest(await createWriteContext());
  await Promise.all(Array.from({ length: requestCount }, () => sendWrite()));
  return Object.entries(await getAllRows()).map(([tableName, rows]) => `${tableName}: ${rows.length}`);
}

describe.each(Object.entries(writeRequests))('%s', (_name, prepareRequest) => {
  test('a retry after a lost response succeeds and changes no row', async () => {
    const sendWrite = await prepareRequest(await createWriteContext());
    const initialRows = await getAllRows();
    await sendWrite();
    const expectedRows = await getAllRows();

    await sendWrite();

    expect(expectedRows).not.toEqual(initialRows);
    expect(await getAllRows()).toEqual(expectedRows);
  });

  test('retries that overlap the first attempt succeed and add no row', async () => {
    const expectedRowCounts = await countRowsAfterRequests(prepareRequest, 1);
    await stopTestServer();
    await startTestServer();

    expect(await countRowsAfterRequests(prepareRequest, 3)).toEqual(expectedRowCounts);
  });
});
