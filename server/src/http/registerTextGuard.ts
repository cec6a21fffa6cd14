import { BadRequestError } from './errors.ts';
import type { Server } from './server.ts';

const MAX_DEPTH = 16;

function assertStorableText(value: unknown, path: string[]): void {
  const field = path.join('.');
  if (path.length > MAX_DEPTH) {
    throw new BadRequestError('invalid_request', `${field} is nested deeper than ${MAX_DEPTH} levels`, { field });
  }
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new BadRequestError('invalid_request', `${field} contains a NUL character or a lone surrogate`, { field });
  }
  if (typeof value === 'object' && value !== null && !Buffer.isBuffer(value)) {
    for (const [key, child] of Object.entries(value)) {
      assertStorableText(child, [...path, key]);
    }
  }
}

/** PostgreSQL rejects NUL characters and lone surrogates, so no route accepts them in any field. */
export function registerTextGuard(server: Server): void {
  server.addHook('preValidation', async (request) => {
    assertStorableText(request.params, []);
    assertStorableText(request.query, []);
    assertStorableText(request.body, []);
  });
}
