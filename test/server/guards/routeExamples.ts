import { accountExamples } from './routes/accountExamples.ts';
import { bookingExamples } from './routes/bookingExamples.ts';
import { chatExamples } from './routes/chatExamples.ts';
import { communityExamples } from './routes/communityExamples.ts';
import { deskExamples } from './routes/deskExamples.ts';
import { doorExamples } from './routes/doorExamples.ts';
import { ownerExamples } from './routes/ownerExamples.ts';
import { publicExamples } from './routes/publicExamples.ts';
import { scheduleExamples } from './routes/scheduleExamples.ts';
import { shiftExamples } from './routes/shiftExamples.ts';
import { shopExamples } from './routes/shopExamples.ts';

/**
 * One entry per route, keyed by method and URL pattern.
 *
 * - `access` is written by hand from the gym's rules, never read from the route's configuration.
 * - `createRequest` inserts the rows that a valid request needs and resolves to `{ params, query, body, file, headers }`.
 *   It receives the callers of `createCallers`, and as `caller` the one who sends the request.
 * - `callerName` overrides the caller who sends the bad input, by default the lowest allowed role.
 * - `acceptedUnknownIds` lists the id fields that need not name a row: the request creates it, or has nothing to
 *   change or list without it.
 */
export const routeExamples = {
  ...publicExamples,
  ...accountExamples,
  ...bookingExamples,
  ...doorExamples,
  ...shopExamples,
  ...scheduleExamples,
  ...shiftExamples,
  ...deskExamples,
  ...communityExamples,
  ...chatExamples,
  ...ownerExamples,
};

export async function createExampleRequest(route, callers, caller) {
  return (await routeExamples[route].createRequest?.({ ...callers, caller })) ?? {};
}
