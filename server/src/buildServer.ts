import { maxHeaderSize } from 'node:http';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import fastify, { type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies.ts';
import { registerAuthentication } from './features/auth/registerAuthentication.ts';
import { registerErrorHandler, rejectInvalidUrl } from './http/registerErrorHandler.ts';
import { registerRateLimit } from './http/registerRateLimit.ts';
import { registerTextGuard } from './http/registerTextGuard.ts';
import type { Server } from './http/server.ts';
import { registerRoutes } from './registerRoutes.ts';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4096;

export async function buildServer(dependencies: Dependencies): Promise<Server> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = fastify({
    loggerInstance,
    bodyLimit: MAX_JSON_BODY_BYTES,
    // A parameter of any length reaches the route's schema, whose error names it.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: rejectInvalidUrl,
    trustProxy: (_address, hopIndex) => hopIndex < dependencies.trustedProxyCount,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);

  await server.register(swagger, {
    openapi: {
      info: { title: 'Gym API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
      security: [{ accessToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await server.register(multipart);
  await server.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  registerErrorHandler(server, dependencies);
  registerAuthentication(server, dependencies);
  registerTextGuard(server);
  await registerRateLimit(server);
  registerRoutes(server, dependencies);
  return server;
}
