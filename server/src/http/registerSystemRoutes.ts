import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { HttpError } from './errors.ts';
import type { Server } from './server.ts';

export function registerSystemRoutes(server: Server, { database }: Dependencies): void {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async (request) => {
      try {
        await sql`select 1`.execute(database);
      } catch (error) {
        request.log.error({ err: error }, 'Health check failed');
        throw new HttpError(503, 'service_unavailable', 'The database is unreachable');
      }
      return { status: 'ok' as const };
    },
  );

  server.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => server.swagger());
}
