import { auditPageSchema, auditQuerySchema } from '@gym/contract/audit';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getAuditPage } from './getAuditPage.ts';

export function registerAuditRoutes(server: Server, { database }: Dependencies): void {
  server.get(
    '/audit-entries',
    { config: { access: 'owner' }, schema: { querystring: auditQuerySchema, response: { 200: auditPageSchema } } },
    (request) => getAuditPage(database, request.query),
  );
}
