import type { ErrorResponse } from '@gym/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import pg from 'pg';
import type { Dependencies } from '../dependencies.ts';
import { BadRequestError, ConflictError, HttpError, NotFoundError } from './errors.ts';
import type { Server } from './server.ts';

const UNIQUE_VIOLATION = '23505';

/** Resolves an error that the client caused, or null for a server fault. */
function getClientError(error: FastifyError): HttpError | null {
  if (error instanceof HttpError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const field = error.validation[0]?.instancePath.slice(1).replaceAll('/', '.') || 'body';
    return new BadRequestError('invalid_request', error.message, { field });
  }
  // Clients generate the ids of what they create, so they can send one that belongs to another row.
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint?.endsWith('_pkey')) {
    return new ConflictError('id_conflict', `id is already used in ${error.table}`);
  }
  if (error.statusCode === 413) {
    return new HttpError(413, 'payload_too_large', error.message, { field: 'body' });
  }
  if (error.statusCode && error.statusCode < 500 && error.code?.startsWith('FST_')) {
    return new HttpError(error.statusCode, 'invalid_request', error.message, { field: 'body' });
  }
  return null;
}

function sendError(reply: FastifyReply, { statusCode, code, message, details }: HttpError): FastifyReply {
  return reply.status(statusCode).send({ code, message, details } satisfies ErrorResponse);
}

/** The router refuses a URL that it cannot decode before any route or error handler runs. */
export function rejectInvalidUrl(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, new BadRequestError('invalid_request', error.message, { field: 'url' }));
}

export function registerErrorHandler(server: Server, { errorReporter }: Dependencies): void {
  server.setNotFoundHandler((request) => {
    throw new NotFoundError('route', `${request.method} ${request.url.split('?')[0]}`);
  });

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const clientError = getClientError(error);
    if (!clientError) {
      request.log.error({ err: error }, 'Request failed');
      errorReporter.reportError(error, {
        source: `${request.method} ${request.routeOptions.url}`,
        role: request.actor?.role ?? null,
      });
    }

    return sendError(
      reply,
      clientError ?? new HttpError(500, 'internal_error', `Request ${request.id} failed; see the server log`),
    );
  });
}
