import {
  authTokensSchema,
  nonceResponseSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@gym/contract/auth';
import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { findRefreshTokenUserId, rotateRefreshToken, signOutDevice } from './authSessions.ts';
import { issueNonce, signIn } from './signIn.ts';

const REFRESH_TOKEN_REQUESTS_PER_MINUTE = 60;

export function registerAuthRoutes(server: Server, dependencies: Dependencies): void {
  // Counts by the token's user, so that nobody else on the gym's Wi-Fi can keep a member from refreshing at the door.
  const rateLimit: RateLimitOptions = {
    hook: 'preHandler',
    max: REFRESH_TOKEN_REQUESTS_PER_MINUTE,
    async keyGenerator({ body, ip }) {
      const { refreshToken } = refreshRequestSchema.parse(body);
      return (await findRefreshTokenUserId(dependencies.database, refreshToken)) ?? normalizeIP(ip);
    },
  };

  server.post(
    '/auth/nonces',
    { config: { access: 'public' }, schema: { response: { 200: nonceResponseSchema } } },
    async () => ({ nonce: await issueNonce(dependencies) }),
  );

  server.post(
    '/auth/sign-in',
    { config: { access: 'public' }, schema: { body: signInRequestSchema, response: { 200: signInResponseSchema } } },
    (request) => signIn(dependencies, request.body),
  );

  server.post(
    '/auth/refresh',
    {
      config: { access: 'public', rateLimit },
      schema: { body: refreshRequestSchema, response: { 200: authTokensSchema } },
    },
    (request) => rotateRefreshToken(dependencies, request.body.refreshToken),
  );

  server.post(
    '/auth/sign-out',
    { config: { access: 'public', rateLimit }, schema: { body: refreshRequestSchema } },
    async (request, reply) => {
      await signOutDevice(dependencies.database, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
}
