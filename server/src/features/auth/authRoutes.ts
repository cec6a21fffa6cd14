import {
  authTokensSchema,
  nonceResponseSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@gym/contract/auth';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { rotateRefreshToken, signOutDevice } from './authSessions.ts';
import { issueNonce, signIn } from './signIn.ts';

export function registerAuthRoutes(server: Server, dependencies: Dependencies): void {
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
    { config: { access: 'public' }, schema: { body: refreshRequestSchema, response: { 200: authTokensSchema } } },
    (request) => rotateRefreshToken(dependencies, request.body.refreshToken),
  );

  server.post(
    '/auth/sign-out',
    { config: { access: 'public' }, schema: { body: refreshRequestSchema } },
    async (request, reply) => {
      await signOutDevice(dependencies.database, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
}
