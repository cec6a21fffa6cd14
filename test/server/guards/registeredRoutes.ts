import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildServer } from '@gym/server/buildServer';
import { createLogger } from '@gym/server/logger';

/** Builds a server that serves no request, because `test.each` needs the routes before any test server starts. */
async function getRegisteredRoutes() {
  const schemasByRoute = new Map();
  function recordRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ method, url, schema = {} }) => {
      // A HEAD route shares the options of its GET route.
      if (method !== 'HEAD') {
        schemasByRoute.set(`${method} ${url}`, schema);
      }
    });
  }

  subscribe('fastify.initialization', recordRoutes);
  const server = await buildServer({ logger: createLogger('silent') });
  unsubscribe('fastify.initialization', recordRoutes);
  await server.ready();
  await server.close();
  return schemasByRoute;
}

/** The schema of each route, keyed as `routeExamples` is. */
export const registeredRoutes = await getRegisteredRoutes();

export function findRoutes(isMatchingSchema) {
  return [...registeredRoutes].filter(([, schema]) => isMatchingSchema(schema)).map(([route]) => route);
}
