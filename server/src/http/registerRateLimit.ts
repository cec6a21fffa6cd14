import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { HttpError } from './errors.ts';
import type { Server } from './server.ts';

const USER_REQUESTS_PER_MINUTE = 600;
// Members on the gym's Wi-Fi share one address, so the limit on public routes is sized for all of them.
const ADDRESS_REQUESTS_PER_MINUTE = 3000;

/**
 * Counts per process. A route sets its own limit with `config.rateLimit`. A request whose token is rejected is
 * not counted: it has no user, and counting it by address would lock out everyone else at that address.
 */
export async function registerRateLimit(server: Server): Promise<void> {
  await server.register(rateLimit, {
    // Runs after the onRequest hook that sets request.actor.
    hook: 'preParsing',
    timeWindow: '1 minute',
    keyGenerator: (request) => request.actor?.id ?? normalizeIP(request.ip),
    max: (request) => (request.actor ? USER_REQUESTS_PER_MINUTE : ADDRESS_REQUESTS_PER_MINUTE),
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, 'rate_limited', `Limit of ${max} requests exceeded; retry in ${after}`),
  });
}
