import { GYM_TIME_HEADER } from '@gym/contract/common';
import { buildServer } from '@gym/server/buildServer';
import type { Server } from '@gym/server/http/server';
import { connectFakePayments } from './connectFakePayments.ts';
import type { FakeDependencies } from './createFakeDependencies.ts';

/** The production server plus the fakes' routes, and CORS for the browser preview at `previewOrigin`. */
export async function buildDevelopmentServer(dependencies: FakeDependencies, previewOrigin: string): Promise<Server> {
  const server = await buildServer(dependencies);
  connectFakePayments(server, dependencies.paymentGateway);

  // Set on the raw response, so that refusals by the authentication hook carry the headers too.
  server.server.prependListener('request', (_request, response) => {
    response.setHeader('access-control-allow-origin', previewOrigin);
    response.setHeader('access-control-allow-methods', '*');
    response.setHeader('access-control-allow-headers', 'authorization, *');
    response.setHeader('access-control-expose-headers', `${GYM_TIME_HEADER}, *`);
    response.setHeader('access-control-max-age', '7200');
  });
  server.options('*', { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
    reply.status(204).send(),
  );
  return server;
}
