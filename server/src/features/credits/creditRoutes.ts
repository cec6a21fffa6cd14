import { pageQuerySchema } from '@gym/contract/common';
import { creditLedgerPageSchema } from '@gym/contract/memberships';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getCreditLedgerPage } from './getCreditLedgerPage.ts';

export function registerCreditRoutes(server: Server, { database }: Dependencies): void {
  server.get(
    '/me/credits',
    { schema: { querystring: pageQuerySchema, response: { 200: creditLedgerPageSchema } } },
    (request) => getCreditLedgerPage(database, request.actor.id, request.query.cursor),
  );
}
