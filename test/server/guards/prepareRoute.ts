import { onTestFinished, vi } from 'vitest';
import { createCallers, getAllowedCallerName } from './callers.ts';
import { createExampleRequest, routeExamples } from './routeExamples.ts';
import { sendRouteRequest } from './sendRouteRequest.ts';

const RATE_LIMIT_WINDOW_MS = 60_000;

/** Binds the route's example to a caller whom the route admits. */
export async function prepareRoute(route) {
  const { access, callerName = getAllowedCallerName(access) } = routeExamples[route];
  const callers = await createCallers();
  onTestFinished(() => vi.useRealTimers());
  return {
    caller: callers[callerName],
    createRequest: () => createExampleRequest(route, callers, callers[callerName]),
    send(request) {
      // The rate limiter reads Date and not the gym's clock. Each request gets a new window.
      vi.setSystemTime(Date.now() + RATE_LIMIT_WINDOW_MS + 1);
      return sendRouteRequest(route, callers[callerName], request);
    },
  };
}
